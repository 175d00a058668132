import { eraseCommunityData } from '@functions/community/erase-community-data'

import {
	createClub,
	createComment,
	createCommunity,
	createPost,
	listComments,
	listPostIds
} from '@tests/support/community'
import { readAllDocuments } from '@tests/support/stored-documents'

/** `author` has used every community feature. */
async function createActiveMember() {
	const { context, author, reader } = await createCommunity()
	const postId = await createPost(reader, { isAnonymous: true })
	const clubId = await createClub(author)
	await reader.callApi('joinClub', { clubId })
	for (const isAnonymous of [true, false]) {
		await createPost(author, { isAnonymous })
		await createComment(author, postId, { isAnonymous })
	}
	await author.callApi('deletePost', { postId: await createPost(author) })
	await author.callApi('setPostLiked', { postId, isLiked: true })
	await author.callApi('blockAnonymousAuthor', { postId, anonHandle: 1 })
	return { context, author, reader, postId, clubId }
}

it.each([true, false])(
	"leaves the member's id in no document with shouldEraseContent=%s",
	async shouldEraseContent => {
		const { context, author } = await createActiveMember()

		await eraseCommunityData(context, author.id, { shouldEraseContent })

		const documents = Object.entries(await readAllDocuments(context.firestore)).filter(
			([path]) => /^(posts|clubs)\//.test(path)
		)
		expect(documents).not.toHaveLength(0)
		expect(JSON.stringify(documents)).not.toContain(author.id)
	}
)

it('keeps the posts and comments by default', async () => {
	const { context, author, reader, postId } = await createActiveMember()

	await eraseCommunityData(context, author.id, { shouldEraseContent: false })

	expect(await listPostIds(reader)).toHaveLength(3)
	expect(await listComments(reader, postId)).toMatchObject([
		{ author: { anonHandle: 2 } },
		{ author: { kind: 'deleted' } }
	])
})

it('deletes the posts and comments on request, with the same result when run twice', async () => {
	const { context, author, reader, postId } = await createActiveMember()

	await Promise.all(
		[1, 2].map(() => eraseCommunityData(context, author.id, { shouldEraseContent: true }))
	)

	expect(await listPostIds(reader)).toEqual([postId])
	expect(await reader.callApi('getPost', { postId })).toMatchObject({ commentCount: 0 })
})

it("passes on the member's clubs", async () => {
	const { context, author, reader, clubId } = await createActiveMember()

	await eraseCommunityData(context, author.id, { shouldEraseContent: false })

	expect(await reader.callApi('getClub', { clubId })).toMatchObject({
		isOwner: true,
		memberCount: 1
	})
})
