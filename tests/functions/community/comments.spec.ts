import { createDoctors } from '@tests/support/accounts'
import { createComment, createCommunity, createPost, listComments } from '@tests/support/community'

async function createThread() {
	const community = await createCommunity()
	return { ...community, postId: await createPost(community.author) }
}

describe('createComment', () => {
	it('lists replies under their comment, one level deep', async () => {
		const { author, reader, postId } = await createThread()
		await createComment(reader, postId, { commentId: 'first' })
		await createComment(reader, postId, { commentId: 'second' })
		await createComment(author, postId, { commentId: 'reply', repliedCommentId: 'first' })
		await createComment(reader, postId, { commentId: 'nested', repliedCommentId: 'reply' })

		expect(await listComments(reader, postId)).toMatchObject([
			{ id: 'first', parentId: null },
			{ id: 'reply', parentId: 'first' },
			{ id: 'nested', parentId: 'first' },
			{ id: 'second', parentId: null }
		])
	})

	it('counts and notifies once when the request is repeated', async () => {
		const { context, reader, postId } = await createThread()

		await Promise.all(
			[1, 2, 3].map(() => createComment(reader, postId, { commentId: 'repeated' }))
		)

		expect(await reader.callApi('getPost', { postId })).toMatchObject({ commentCount: 1 })
		expect(context.sentPushes).toHaveLength(1)
	})

	it('refuses 1,001 characters', async () => {
		const { reader, postId } = await createThread()

		await expect(
			createComment(reader, postId, { body: '가'.repeat(1001) })
		).rejects.toMatchObject({ message: 'body.length is 1001; the maximum is 1000' })
	})

	it('refuses the 31st comment in ten minutes, even under an id from another thread', async () => {
		const { author, reader, postId } = await createThread()
		for (let index = 0; index < 30; index++)
			await createComment(reader, postId, { commentId: `comment-${index}` })

		const result = createComment(reader, await createPost(author), { commentId: 'comment-0' })

		await expect(result).rejects.toMatchObject({ code: 'rate-limited' })
	})

	it('pages a long thread', async () => {
		const { context, reader, postId } = await createThread()
		const commenters = await createDoctors(context, 21)
		await Promise.all(commenters.map(commenter => createComment(commenter, postId)))

		const firstPage = await reader.callApi('listComments', { postId })
		const secondPage = await reader.callApi('listComments', {
			postId,
			cursor: firstPage.nextCursor
		})

		expect([firstPage.items.length, secondPage.items.length]).toEqual([20, 1])
	})
})

describe('notifications', () => {
	function listPushes(context) {
		return context.sentPushes.map(({ userId, payload }) => [
			userId,
			payload.kind,
			payload.targetId
		])
	}

	it("tells the post's author of a comment, and the comment's author of a reply", async () => {
		const { context, author, reader, postId } = await createThread()

		const { id: repliedCommentId } = await createComment(reader, postId)
		await createComment(author, postId, { repliedCommentId })

		expect(listPushes(context)).toEqual([
			[author.id, 'comment', postId],
			[reader.id, 'reply', postId]
		])
	})

	it("sends one push for a reply to the post's author", async () => {
		const { context, author, reader, postId } = await createThread()

		const { id: repliedCommentId } = await createComment(author, postId)
		await createComment(reader, postId, { repliedCommentId })

		expect(listPushes(context)).toEqual([[author.id, 'reply', postId]])
	})
})

describe('editing and deleting', () => {
	it.each(['updateComment', 'deleteComment'])(
		"refuses %s on another member's comment",
		async operation => {
			const { author, reader, postId } = await createThread()
			const { id: commentId } = await createComment(reader, postId)

			await expect(
				author.callApi(operation, { postId, commentId, body: 'Changed' })
			).rejects.toMatchObject({ code: 'permission-denied' })
		}
	)

	it('marks an edited comment', async () => {
		const { reader, postId } = await createThread()
		const { id: commentId } = await createComment(reader, postId)

		await reader.callApi('updateComment', { postId, commentId, body: 'Changed' })

		expect(await listComments(reader, postId)).toMatchObject([
			{ body: 'Changed', isEdited: true }
		])
	})

	it('keeps the replies of a deleted comment under a placeholder with no author', async () => {
		const { author, reader, postId } = await createThread()
		const { id, sortKey } = await createComment(reader, postId)
		const reply = await createComment(author, postId, { repliedCommentId: id })

		await reader.callApi('deleteComment', { postId, commentId: id })

		expect(await listComments(author, postId)).toEqual([
			{ id, sortKey, parentId: null, status: 'deleted' },
			reply
		])
	})

	it('lowers the count once when the deletion is repeated', async () => {
		const { reader, postId } = await createThread()
		const { id: commentId } = await createComment(reader, postId)

		await Promise.all(
			[1, 2, 3].map(() => reader.callApi('deleteComment', { postId, commentId }))
		)

		expect(await reader.callApi('getPost', { postId })).toMatchObject({ commentCount: 0 })
	})
})
