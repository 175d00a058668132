import { Firestore, Query } from 'firebase-admin/firestore'

import { buildPostRecord } from '@functions/community/post-record'

import { FIELD_BOARD_ID, createCommunity } from '@tests/support/community'

const BATCH_SIZE = 500

/** Every post has the same time, so only the id orders them. */
async function storePosts({ context, id: authorId }, startIndex, endIndex) {
	const { firestore } = context
	const post = buildPostRecord({
		id: '',
		boardId: FIELD_BOARD_ID,
		authorId,
		isAnonymous: false,
		title: 'a',
		body: 'a',
		imagePaths: [],
		createdAt: 0
	})
	for (let batchStart = startIndex; batchStart < endIndex; batchStart += BATCH_SIZE) {
		const batch = firestore.batch()
		for (let index = batchStart; index < Math.min(batchStart + BATCH_SIZE, endIndex); index++)
			batch.create(firestore.doc(`posts/post-${index}`), post)
		await batch.commit()
	}
}

/** `DocumentReference.get` goes through `getAll`, so these two methods see every read. */
async function countDocumentReads(runRequest) {
	const spies = [jest.spyOn(Query.prototype, 'get'), jest.spyOn(Firestore.prototype, 'getAll')]
	await runRequest()
	const results = await Promise.all(
		spies.flatMap(spy => spy.mock.results.map(({ value }) => value))
	)
	spies.forEach(spy => spy.mockRestore())
	return results.reduce((sum, result) => sum + (result.size ?? result.length), 0)
}

it('reads as many documents for a board page at 10,000 posts as at 1,000', async () => {
	const { author, reader } = await createCommunity()
	async function countPageReads() {
		const listPage = sort => reader.callApi('listPosts', { boardId: FIELD_BOARD_ID, sort })
		return [
			await countDocumentReads(() => listPage('newest')),
			await countDocumentReads(() => listPage('hot'))
		]
	}
	// The caller, 21 posts, and the one author's profile and block.
	const expectedCounts = [24, 24]

	await storePosts(author, 0, 1000)
	expect(await countPageReads()).toEqual(expectedCounts)

	await storePosts(author, 1000, 10_000)
	expect(await countPageReads()).toEqual(expectedCounts)
}, 180_000)

it.each(['newest', 'hot'])('pages through %s posts without a gap or a repeat', async sort => {
	const { author, reader } = await createCommunity()
	await storePosts(author, 0, 25)

	const firstPage = await reader.callApi('listPosts', { boardId: FIELD_BOARD_ID, sort })
	const secondPage = await reader.callApi('listPosts', {
		boardId: FIELD_BOARD_ID,
		sort,
		cursor: firstPage.nextCursor
	})

	expect(new Set([...firstPage.items, ...secondPage.items].map(post => post.id)).size).toBe(25)
	expect(secondPage).toMatchObject({ items: { length: 5 }, nextCursor: null })
})
