import { ANONYMOUS_BOARD_ID, getClubBoardId } from '@core/community/board'
import { communityContract } from '@core/community/community.contract'

import { eraseCommunityData } from '@functions/community/erase-community-data'

import { createDoctors, createModerator, storeBlock } from '@tests/support/accounts'
import {
	FIELD_BOARD_ID,
	createClub,
	createComment,
	createCommunity,
	createPost,
	editPost,
	hidePost,
	listComments,
	listPostIds
} from '@tests/support/community'
import { readAllDocuments } from '@tests/support/stored-documents'
import { createStoredUpload } from '@tests/support/uploads'

const ANONYMOUS = { isAnonymous: true }

function buildHandle(anonHandle) {
	return { kind: 'anonymous', anonHandle }
}

it("anonymity: no response, error, image URL or notification holds the author's uid, name or e-mail", async () => {
	const { context, author, reader } = await createCommunity()
	const clubId = await createClub(reader)
	const imagePaths = [await createStoredUpload(author.id, 'post', { context })]
	const postId = await createPost(author, { boardId: ANONYMOUS_BOARD_ID, imagePaths })
	const { id: commentId } = await createComment(author, postId)
	const { id: repliedCommentId } = await createComment(reader, postId)
	await createComment(author, postId, { repliedCommentId })
	await createComment(author, await createPost(reader), ANONYMOUS)
	await createPost(author, ANONYMOUS)
	await author.callApi('joinClub', { clubId })
	await createPost(author, { ...ANONYMOUS, boardId: getClubBoardId(clubId) })
	await author.callApi('leaveClub', { clubId })
	await author.callApi('setPostLiked', { postId, isLiked: true })
	// One input serves every operation, since a schema ignores the fields that it does not declare.
	const input = {
		...{
			postId,
			commentId,
			clubId,
			imagePaths,
			anonHandle: 1,
			isLiked: true,
			isAnonymous: true
		},
		...{ sort: 'hot', phrase: 'handover', title: 'Title', body: 'Body' },
		...{ name: 'Name', description: 'Description', topic: 'social', isStudentClub: false }
	}

	const results = []
	for (const boardId of [ANONYMOUS_BOARD_ID, FIELD_BOARD_ID, getClubBoardId(clubId)]) {
		for (const operation of Object.keys(communityContract)) {
			results.push(
				await reader
					.callApi(operation, { ...input, boardId })
					.catch(error => ({ ...error, message: error.message }))
			)
		}
	}
	await reader.callApi('blockAnonymousAuthor', input)
	results.push(await reader.callApi('listAnonymousBlocks', {}))
	results.push(await readAllDocuments(context.firestore.doc(`users/${reader.id}`)))

	const receivedText = JSON.stringify(results)
	for (const expectedText of [
		'"anonHandle":1',
		'"url":"http',
		'"kind":"reply"',
		'"kind":"comment"',
		'permission-denied',
		'"postTitle":"Night'
	])
		expect(receivedText).toContain(expectedText)
	for (const secret of [author.id, author.name, author.email, 'authorId'])
		expect(receivedText).not.toContain(secret)
})

describe('handles', () => {
	it('anonymity: handles count from Anon 1 within each thread', async () => {
		const { author, reader } = await createCommunity()
		const anonymousPostId = await createPost(author, ANONYMOUS)
		const namedPostId = await createPost(author)

		const post = await reader.callApi('getPost', { postId: anonymousPostId })
		const firstComment = await createComment(reader, anonymousPostId, ANONYMOUS)
		const secondComment = await createComment(reader, namedPostId, ANONYMOUS)

		expect([post.author, firstComment.author, secondComment.author]).toEqual(
			[1, 2, 1].map(buildHandle)
		)
	})

	it('gives concurrent first comments distinct handles that stay the same', async () => {
		const { context, author } = await createCommunity()
		const postId = await createPost(author, ANONYMOUS)
		const commenters = await createDoctors(context, 12)
		async function commentConcurrently() {
			const comments = await Promise.all(
				commenters.map(commenter => createComment(commenter, postId, ANONYMOUS))
			)
			return comments.map(comment => comment.author.anonHandle)
		}

		const firstHandles = await commentConcurrently()

		expect(new Set(firstHandles)).toEqual(new Set(commenters.map((_, index) => index + 2)))
		expect(await commentConcurrently()).toEqual(firstHandles)
	})

	it("gives one member's concurrent first comments one handle", async () => {
		const { author, reader } = await createCommunity()
		const postId = await createPost(author, ANONYMOUS)

		const comments = await Promise.all(
			[1, 2, 3].map(() => createComment(reader, postId, ANONYMOUS))
		)

		expect(comments.map(comment => comment.author)).toEqual([2, 2, 2].map(buildHandle))
	})

	it.each([
		{ isPostAnonymous: true, isCommentAnonymous: true, hasBadge: true },
		{ isPostAnonymous: false, isCommentAnonymous: false, hasBadge: true },
		{ isPostAnonymous: true, isCommentAnonymous: false, hasBadge: false },
		{ isPostAnonymous: false, isCommentAnonymous: true, hasBadge: false }
	])(
		'anonymity: the Author badge never joins a name to a handle: %j',
		async ({ isPostAnonymous, isCommentAnonymous, hasBadge }) => {
			const { author, reader } = await createCommunity()
			const postId = await createPost(author, { isAnonymous: isPostAnonymous })

			await createComment(author, postId, { isAnonymous: isCommentAnonymous })

			expect(await listComments(reader, postId)).toMatchObject([{ isPostAuthor: hasBadge }])
		}
	)

	it('anonymity: everything on the anonymous board is anonymous, whatever the client asks for', async () => {
		const { author, reader } = await createCommunity()

		const postId = await createPost(author, { boardId: ANONYMOUS_BOARD_ID, isAnonymous: false })
		const comment = await createComment(reader, postId, { isAnonymous: false })

		expect((await reader.callApi('getPost', { postId })).author).toEqual(buildHandle(1))
		expect(comment.author).toEqual(buildHandle(2))
	})

	it('anonymity: an edit cannot change the choice', async () => {
		const { author, reader } = await createCommunity()
		const postId = await createPost(author, ANONYMOUS)

		await editPost(author, postId, { isAnonymous: false, anonHandle: null })

		expect((await reader.callApi('getPost', { postId })).author).toEqual(buildHandle(1))
	})
})

describe('a named block', () => {
	it("anonymity: hides the member's named posts and leaves their anonymous ones", async () => {
		const { author, reader } = await createCommunity()
		await createPost(author)
		const anonymousPostId = await createPost(author, ANONYMOUS)

		await storeBlock(reader, author)

		expect(await listPostIds(reader)).toEqual([anonymousPostId])
	})

	it.each([
		{ isAnonymous: false, status: 'blocked', pushCount: 0 },
		{ isAnonymous: true, status: 'visible', pushCount: 1 }
	])(
		'anonymity: affects a comment and its notification only when it is named: %j',
		async ({ isAnonymous, status, pushCount }) => {
			const { context, author, reader } = await createCommunity()
			const postId = await createPost(author)
			await storeBlock(author, reader)

			await createComment(reader, postId, { isAnonymous })

			expect(await listComments(author, postId)).toMatchObject([{ status }])
			expect(context.sentPushes).toHaveLength(pushCount)
		}
	)

	it("anonymity: does not stop the blocked member from commenting on the blocker's anonymous post", async () => {
		const { author, reader } = await createCommunity()
		const postId = await createPost(author, ANONYMOUS)

		await storeBlock(author, reader)

		expect(await createComment(reader, postId)).toMatchObject({ status: 'visible' })
	})
})

describe('an anonymous block', () => {
	async function createBlockedThread() {
		const community = await createCommunity()
		const postId = await createPost(community.author, ANONYMOUS)
		await community.reader.callApi('blockAnonymousAuthor', { postId, anonHandle: 1 })
		return { ...community, postId }
	}

	it('anonymity: applies to that thread only', async () => {
		const { author, reader } = await createBlockedThread()

		const otherPostIds = [await createPost(author, ANONYMOUS), await createPost(author)]

		expect(await listPostIds(reader)).toEqual(otherPostIds.reverse())
	})

	it("anonymity: leaves the same member's named comments in that thread", async () => {
		const { author, reader, postId } = await createBlockedThread()

		await createComment(author, postId, ANONYMOUS)
		await createComment(author, postId)

		expect(await listComments(reader, postId)).toMatchObject([
			{ status: 'blocked' },
			{ status: 'visible' }
		])
	})

	it('anonymity: is stored nowhere that the blocker can read', async () => {
		const { context, reader } = await createBlockedThread()

		expect(await readAllDocuments(context.firestore.doc(`users/${reader.id}`))).toEqual({})
	})

	it("silences the handle's replies", async () => {
		const { context, author, reader, postId } = await createBlockedThread()
		const { id: repliedCommentId } = await createComment(reader, postId)

		await createComment(author, postId, { ...ANONYMOUS, repliedCommentId })

		expect(context.sentPushes.map(push => push.userId)).toEqual([author.id])
	})

	it('is listed by its thread and handle', async () => {
		const { reader, postId } = await createBlockedThread()

		const { items } = await reader.callApi('listAnonymousBlocks', {})

		expect(items).toEqual([
			{ id: `${postId}_1`, postId, postTitle: 'Night shift handover', anonHandle: 1 }
		])
	})

	it('does not list the title of a hidden post', async () => {
		const { context, reader, postId } = await createBlockedThread()

		await hidePost(context, postId)

		expect((await reader.callApi('listAnonymousBlocks', {})).items).toMatchObject([
			{ postTitle: null }
		])
	})

	it('is lifted for one handle at a time', async () => {
		const { context, reader, postId } = await createBlockedThread()
		const [commenter] = await createDoctors(context, 1)
		await createComment(commenter, postId, ANONYMOUS)
		await reader.callApi('blockAnonymousAuthor', { postId, anonHandle: 2 })

		await reader.callApi('unblockAnonymousAuthor', { postId, anonHandle: 1 })

		expect(await listPostIds(reader)).toEqual([postId])
		expect((await reader.callApi('listAnonymousBlocks', {})).items).toMatchObject([
			{ anonHandle: 2 }
		])
	})
})

describe("the author's account", () => {
	it('anonymity: after a deletion, named posts read "deleted member"', async () => {
		const { context, author, reader } = await createCommunity()
		const postId = await createPost(author)

		await eraseCommunityData(context, author.id, { shouldEraseContent: false })

		expect((await reader.callApi('getPost', { postId })).author).toEqual({ kind: 'deleted' })
	})

	it('does not call a suspended author deleted', async () => {
		const { context, author, reader } = await createCommunity()
		const postId = await createPost(author)
		const moderator = await createModerator(context)

		await moderator.callApi('suspendMember', { userId: author.id, reason: 'Harassment' })

		expect((await reader.callApi('getPost', { postId })).author).toEqual({
			kind: 'unavailable'
		})
	})

	it('anonymity: an anonymous thread looks the same before and after a deletion', async () => {
		const { context, author, reader } = await createCommunity()
		const postId = await createPost(author, ANONYMOUS)
		await createComment(author, postId, ANONYMOUS)
		await author.callApi('setPostLiked', { postId, isLiked: true })
		const readThread = () =>
			Promise.all([reader.callApi('getPost', { postId }), listComments(reader, postId)])
		const threadBefore = await readThread()

		await context.firestore.doc(`profiles/${author.id}`).delete()
		await eraseCommunityData(context, author.id, { shouldEraseContent: false })

		expect(await readThread()).toEqual(threadBefore)
	})

	it("anonymity: deleted members' handles are not given to anyone else", async () => {
		const { context, author, reader } = await createCommunity()
		const [newcomer] = await createDoctors(context, 1)
		const postId = await createPost(author, ANONYMOUS)
		await createComment(reader, postId, ANONYMOUS)

		for (const { id } of [author, reader])
			await eraseCommunityData(context, id, { shouldEraseContent: false })

		expect((await createComment(newcomer, postId, ANONYMOUS)).author).toEqual(buildHandle(3))
	})
})
