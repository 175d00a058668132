import { getClubBoardId } from '@core/community/board'

import { createDoctors, createModerator } from '@tests/support/accounts'
import {
	createClub,
	createComment,
	createCommunity,
	createPost,
	editPost,
	getFirstOpenCaseId,
	hidePost,
	listComments,
	listPostIds,
	reportPost
} from '@tests/support/community'
import { createStoredUpload } from '@tests/support/uploads'

async function createModeratedPost() {
	const community = await createCommunity()
	const moderator = await createModerator(community.context)
	async function callOnFirstCase(operation) {
		return moderator.callApi(operation, { caseId: await getFirstOpenCaseId(moderator) })
	}
	return { ...community, moderator, callOnFirstCase, postId: await createPost(community.author) }
}

describe('hiding', () => {
	it('hides nothing when one member reports five times', async () => {
		const { reader, postId, callOnFirstCase } = await createModeratedPost()

		for (const reason of ['spam', 'privacy', 'harassment', 'other', 'misinformation'])
			await reportPost(reader, postId, { reason })

		expect(await listPostIds(reader)).toEqual([postId])
		expect(await callOnFirstCase('getReportCase')).toMatchObject({ reportCount: 1 })
	})

	it('hides a post at the fifth distinct reporter, and not before', async () => {
		const { context, reader, postId } = await createModeratedPost()
		for (const reporter of await createDoctors(context, 4)) await reportPost(reporter, postId)
		expect(await listPostIds(reader)).toEqual([postId])

		await reportPost(reader, postId)

		expect(await listPostIds(reader)).toEqual([])
	})

	it('tells the author once, also when the reports are concurrent', async () => {
		const { context, author, postId } = await createModeratedPost()
		const reporters = await createDoctors(context, 5)

		await Promise.all(reporters.map(reporter => reportPost(reporter, postId)))

		expect(context.sentPushes).toMatchObject([
			{ userId: author.id, payload: { kind: 'postHidden', targetId: postId } }
		])
	})

	it('closes a hidden post to every other member', async () => {
		const { context, reader, postId } = await createModeratedPost()
		const input = { postId, commentId: 'late', body: 'Late', isAnonymous: false, isLiked: true }

		await hidePost(context, postId)

		expect(
			(await reader.callApi('searchPosts', { boardId: null, phrase: 'handover' })).items
		).toEqual([])
		for (const operation of ['getPost', 'listComments', 'createComment', 'setPostLiked'])
			await expect(reader.callApi(operation, input)).rejects.toMatchObject({
				code: 'not-found'
			})
	})

	it('shows a hidden post to its author, and an edit does not restore it', async () => {
		const { context, author, postId } = await createModeratedPost()
		await hidePost(context, postId)

		await editPost(author, postId)

		expect((await author.callApi('listMyPosts', {})).items).toMatchObject([
			{ title: 'Edited title', isHidden: true }
		])
	})
})

describe('review', () => {
	it('keeps the snapshot through an edit and a deletion', async () => {
		const { context, author, reader, callOnFirstCase } = await createModeratedPost()
		const imagePaths = [await createStoredUpload(author.id, 'post', { context })]
		const postId = await createPost(author, {
			title: 'Original',
			body: 'As reported',
			imagePaths
		})
		await reportPost(reader, postId, { reason: 'privacy' })

		await editPost(author, postId)
		await author.callApi('deletePost', { postId })

		const { versions } = await callOnFirstCase('getReportCase')
		expect(versions).toMatchObject([
			{ title: 'Original', text: 'As reported', reports: [{ reason: 'privacy' }] }
		])
		expect((await fetch(versions[0].imageUrls[0])).status).toBe(200)
	})

	it('lists privacy reports first', async () => {
		const { author, reader, postId, callOnFirstCase } = await createModeratedPost()
		const laterPostId = await createPost(author)

		await reportPost(reader, postId)
		await reportPost(reader, laterPostId, { reason: 'privacy' })

		expect(await callOnFirstCase('getReportCase')).toMatchObject({
			target: { id: laterPostId }
		})
	})

	it('restores a hidden post when its reports are dismissed', async () => {
		const { context, reader, postId, callOnFirstCase } = await createModeratedPost()
		await hidePost(context, postId)

		await callOnFirstCase('dismissReports')

		expect(await listPostIds(reader)).toEqual([postId])
	})

	it('never counts dismissed reports again, even when they are filed again', async () => {
		const { context, reader, postId, callOnFirstCase } = await createModeratedPost()
		const reporters = await hidePost(context, postId)
		await callOnFirstCase('dismissReports')

		for (const reporter of [...reporters, reader]) await reportPost(reporter, postId)

		expect(await listPostIds(reader)).toEqual([postId])
		expect(await callOnFirstCase('getReportCase')).toMatchObject({ reportCount: 1 })
	})

	it('does not restore a hidden post that its author has deleted', async () => {
		const { context, author, postId, callOnFirstCase } = await createModeratedPost()
		await hidePost(context, postId)
		await author.callApi('deletePost', { postId })

		await callOnFirstCase('dismissReports')

		expect(await listPostIds(author)).toEqual([])
	})

	it('removes a reported post', async () => {
		const { author, reader, postId, callOnFirstCase } = await createModeratedPost()
		await reportPost(reader, postId)

		await callOnFirstCase('removeReportedContent')

		await expect(author.callApi('getPost', { postId })).rejects.toMatchObject({
			code: 'not-found'
		})
	})

	it('removes a reported comment', async () => {
		const { author, reader, postId, callOnFirstCase } = await createModeratedPost()
		const { id } = await createComment(author, postId)
		await reader.callApi('createReport', {
			target: { type: 'comment', id, parentId: postId },
			reason: 'spam',
			note: ''
		})

		await callOnFirstCase('removeReportedContent')

		expect(await listComments(reader, postId)).toMatchObject([{ status: 'deleted' }])
	})

	it('removes a reported club with its members and posts', async () => {
		const { author, reader, callOnFirstCase } = await createModeratedPost()
		const clubId = await createClub(author)
		const boardId = getClubBoardId(clubId)
		await createPost(author, { boardId })
		await reader.callApi('createReport', {
			target: { type: 'club', id: clubId, parentId: null },
			reason: 'spam',
			note: ''
		})

		await callOnFirstCase('removeReportedContent')

		expect((await author.callApi('listMyClubs', {})).items).toEqual([])
		expect(await listPostIds(author, { boardId })).toEqual([])
	})
})
