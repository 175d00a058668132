import { ANONYMOUS_BOARD_ID, getFieldBoardId } from '@core/community/board'
import { computeHotScore } from '@core/community/hot-score'
import { DAY_MS, HOUR_MS } from '@core/time/durations'

import { createDoctors, createVerifiedDoctor, createVerifiedStudent } from '@tests/support/accounts'
import {
	FIELD_BOARD_ID,
	createComment,
	createCommunity,
	createPost,
	editPost,
	listPostIds
} from '@tests/support/community'
import { readAllDocuments } from '@tests/support/stored-documents'
import { createStoredUpload } from '@tests/support/uploads'

describe('createPost', () => {
	it("shows a named post with its author's name and its images", async () => {
		const { context, author, reader } = await createCommunity()
		const path = await createStoredUpload(author.id, 'post', { context })

		const post = await reader.callApi('getPost', {
			postId: await createPost(author, { imagePaths: [path] })
		})

		expect(post).toMatchObject({
			author: { kind: 'named', name: author.name },
			images: [{ path }],
			isOwn: false
		})
		expect((await fetch(post.images[0].url)).status).toBe(200)
	})

	it('stores one post when the request is repeated', async () => {
		const { context, author } = await createCommunity()
		const input = {
			postId: 'repeated',
			imagePaths: [await createStoredUpload(author.id, 'post', { context })]
		}

		await Promise.all([1, 2, 3, 4].map(() => createPost(author, input)))

		expect(await listPostIds(author)).toEqual(['repeated'])
	})

	it('refuses an anonymous retry of a post that is published under its name', async () => {
		const { author } = await createCommunity()
		const postId = await createPost(author)

		await expect(createPost(author, { postId, isAnonymous: true })).rejects.toMatchObject({
			code: 'already-saved'
		})
	})

	it.each([
		[{ title: '가'.repeat(101) }, 'title.length is 101; the maximum is 100'],
		[{ body: 'a'.repeat(5001) }, 'body.length is 5001; the maximum is 5000'],
		[
			{ imagePaths: [...'abcdef'].map(id => `post/${id}`) },
			'imagePaths.length is 6; the maximum is 5'
		]
	])('names the limit that the input exceeds (%#)', async (overrides, message) => {
		const { author } = await createCommunity()

		await expect(createPost(author, overrides)).rejects.toMatchObject({
			code: 'invalid-input',
			message
		})
	})

	it("refuses another member's upload", async () => {
		const { context, author, reader } = await createCommunity()
		const imagePaths = [await createStoredUpload(reader.id, 'post', { context })]

		await expect(createPost(author, { imagePaths })).rejects.toMatchObject({
			code: 'upload-missing'
		})
	})

	it('refuses the eleventh post in ten minutes', async () => {
		const { author } = await createCommunity()
		for (let index = 0; index < 10; index++) await createPost(author)

		await expect(createPost(author)).rejects.toMatchObject({ code: 'rate-limited' })
	})
})

describe('gates', () => {
	it.each([
		[
			'a surgeon',
			context => createVerifiedDoctor(context, { specialty: 'surgery' }),
			'specialty-required'
		],
		['a student', createVerifiedStudent, 'doctors-only']
	])(
		'lets %s read the internal medicine board, but not post or comment',
		async (_, createReader, code) => {
			const { context, author } = await createCommunity()
			const reader = await createReader(context)
			const postId = await createPost(author)

			expect(await listPostIds(reader)).toEqual([postId])
			await expect(createPost(reader)).rejects.toMatchObject({ code })
			await expect(createComment(reader, postId)).rejects.toMatchObject({ code })
		}
	)

	it('lets a student post to the anonymous board of a project with no seed', async () => {
		const { context } = await createCommunity()
		const student = await createVerifiedStudent(context)

		const postId = await createPost(student, { boardId: ANONYMOUS_BOARD_ID })

		expect(await listPostIds(student, { boardId: ANONYMOUS_BOARD_ID })).toEqual([postId])
	})
})

describe('editing and deleting', () => {
	it('is refused for anyone but the author', async () => {
		const { author, reader } = await createCommunity()
		const postId = await createPost(author)

		await expect(editPost(reader, postId)).rejects.toMatchObject({ code: 'permission-denied' })
		await expect(reader.callApi('deletePost', { postId })).rejects.toMatchObject({
			code: 'permission-denied'
		})
	})

	it('marks an edited post', async () => {
		const { author, reader } = await createCommunity()
		const postId = await createPost(author)

		await editPost(author, postId)

		expect(await reader.callApi('getPost', { postId })).toMatchObject({
			title: 'Edited title',
			excerpt: 'Edited body',
			isEdited: true
		})
	})

	it('deletes the image that an edit removes, and keeps the others', async () => {
		const { context, author } = await createCommunity()
		const paths = await Promise.all(
			[1, 2, 3].map(() => createStoredUpload(author.id, 'post', { context }))
		)
		const postId = await createPost(author, { imagePaths: paths.slice(0, 2) })

		await editPost(author, postId, { imagePaths: paths.slice(1) })

		expect(await Promise.all(paths.map(context.mediaStore.hasObject))).toEqual([
			false,
			true,
			true
		])
	})

	it('leaves no text, comment or image of a deleted post', async () => {
		const { context, author, reader } = await createCommunity()
		const path = await createStoredUpload(author.id, 'post', { context })
		const postId = await createPost(author, {
			title: 'Secret',
			body: 'Secret',
			imagePaths: [path]
		})
		await createComment(reader, postId, { body: 'Secret' })

		await author.callApi('deletePost', { postId })

		await expect(author.callApi('getPost', { postId })).rejects.toMatchObject({
			code: 'not-found'
		})
		expect(JSON.stringify(await readAllDocuments(context.firestore))).not.toContain('Secret')
		expect(await context.mediaStore.hasObject(path)).toBe(false)
	})

	it('does not restore a deleted post on a late retry of its creation', async () => {
		const { author } = await createCommunity()
		const postId = await createPost(author)
		await author.callApi('deletePost', { postId })

		await createPost(author, { postId })

		expect(await listPostIds(author)).toEqual([])
	})

	it('does not publish a post whose deletion arrived before its creation', async () => {
		const { author } = await createCommunity()
		await author.callApi('deletePost', { postId: 'queued' })

		await createPost(author, { postId: 'queued' })

		expect(await listPostIds(author)).toEqual([])
	})
})

describe('likes', () => {
	it('counts 50 concurrent likes as 50, and stores their score', async () => {
		const { context, author } = await createCommunity()
		const postId = await createPost(author)
		const members = await createDoctors(context, 50)

		await Promise.all(
			members.map(member => member.callApi('setPostLiked', { postId, isLiked: true }))
		)

		const post = await author.callApi('getPost', { postId })
		expect(post.likeCount).toBe(50)
		expect((await context.firestore.doc(`posts/${postId}`).get()).get('hotScore')).toBe(
			computeHotScore(post)
		)
	})

	it("counts one member's repeated like, and its removal, once", async () => {
		const { author, reader } = await createCommunity()
		const postId = await createPost(author)
		async function setLikedConcurrently(isLiked) {
			await Promise.all(
				[1, 2, 3].map(() => reader.callApi('setPostLiked', { postId, isLiked }))
			)
			return reader.callApi('getPost', { postId })
		}

		expect(await setLikedConcurrently(true)).toMatchObject({ likeCount: 1, isLiked: true })
		expect(await setLikedConcurrently(false)).toMatchObject({ likeCount: 0, isLiked: false })
	})
})

describe('lists', () => {
	it.each([
		['an hour', HOUR_MS, ['discussed', 'quiet']],
		['a week', 7 * DAY_MS, ['quiet', 'discussed']]
	])(
		'ranks by engagement and age when a quiet post is %s newer',
		async (_, ageMs, expectedIds) => {
			const { context, author, reader } = await createCommunity()
			const postId = await createPost(author, { postId: 'discussed' })
			await createComment(reader, postId)
			context.advanceTime(ageMs)
			await createPost(author, { postId: 'quiet' })

			expect(await listPostIds(reader, { sort: 'hot' })).toEqual(expectedIds)
		}
	)

	it("lists the caller's own named and anonymous posts, and nobody else's", async () => {
		const { author, reader } = await createCommunity()
		const postIds = [
			await createPost(author),
			await createPost(author, { boardId: ANONYMOUS_BOARD_ID })
		]
		await createPost(reader)

		const { items } = await author.callApi('listMyPosts', {})

		expect(items.map(post => post.id)).toEqual(postIds.reverse())
	})

	it("counts the posts since midnight in Seoul, with the caller's field first", async () => {
		const { context } = await createCommunity()
		const surgeon = await createVerifiedDoctor(context, { specialty: 'surgery' })
		for (const time of ['2027-03-01T14:59:59Z', '2027-03-01T15:00:00Z']) {
			context.setTime(time)
			await createPost(surgeon, { boardId: getFieldBoardId('surgery') })
		}

		const { fieldBoards } = await surgeon.callApi('getCommunityHome', {})

		expect(fieldBoards[0]).toEqual({ specialty: 'surgery', todayPostCount: 1 })
	})
})

describe('searchPosts', () => {
	let reader

	beforeAll(async () => {
		const { author, ...community } = await createCommunity()
		reader = community.reader
		await createPost(author, { postId: 'roster', title: '야간당직표 공유', body: 'Night ROTA' })
		await createPost(author, {
			postId: 'oncology',
			title: '위암 증례',
			body: '당직 중에 직표를 봤어요'
		})
		await createPost(author, {
			postId: 'elsewhere',
			boardId: ANONYMOUS_BOARD_ID,
			title: '당직표',
			body: '질문'
		})
	})

	async function searchPostIds(phrase, boardId = FIELD_BOARD_ID) {
		return (await reader.callApi('searchPosts', { boardId, phrase })).items.map(post => post.id)
	}

	it.each([
		['당직', ['oncology', 'roster']],
		['당직표', ['roster']],
		['야간 당직', ['roster']],
		['당직표'.normalize('NFD'), ['roster']],
		['암', ['oncology']],
		['night rota', ['roster']],
		['없는말', []]
	])('finds %s in %j', async (phrase, expectedIds) => {
		expect(await searchPostIds(phrase)).toEqual(expectedIds)
	})

	it('searches every board when boardId is null', async () => {
		expect(await searchPostIds('당직표', null)).toEqual(['elsewhere', 'roster'])
	})
})
