import { getFieldBoardId } from '@core/community/board'
import { createId } from '@core/id'

import type { ServerContext } from '@functions/platform/context'

import { type TestAccount, createDoctors, createVerifiedDoctor } from './accounts'
import { createServerContext } from './server-context'

/** The field board of `createVerifiedDoctor`'s default specialty. */
export const FIELD_BOARD_ID = getFieldBoardId('internalMedicine')

/** An empty project with two internists. */
export async function createCommunity() {
	const context = createServerContext()
	const [author, reader] = await Promise.all([
		createVerifiedDoctor(context, { name: 'Seo Haneul' }),
		createVerifiedDoctor(context, { name: 'Do Yeonwoo' })
	])
	return { context, author, reader }
}

/** Resolves to the id of a named post on `FIELD_BOARD_ID`, unless `overrides` says otherwise. */
export async function createPost(account: TestAccount, overrides = {}) {
	const input = {
		postId: createId(),
		boardId: FIELD_BOARD_ID,
		title: 'Night shift handover',
		body: 'What does your team write down?',
		imagePaths: [],
		isAnonymous: false,
		...overrides
	}
	await account.callApi('createPost', input)
	return input.postId
}

export function createComment(account: TestAccount, postId: string, overrides = {}) {
	return account.callApi('createComment', {
		postId,
		commentId: createId(),
		body: 'We use one page.',
		isAnonymous: false,
		...overrides
	})
}

export async function createClub(account: TestAccount, overrides = {}) {
	const input = {
		clubId: createId(),
		name: 'Weekend hikers',
		description: 'One mountain a month.',
		topic: 'outdoors',
		isStudentClub: false,
		...overrides
	} as const
	await account.callApi('createClub', input)
	return input.clubId
}

export async function listPostIds(account: TestAccount, overrides = {}) {
	const page = await account.callApi('listPosts', {
		boardId: FIELD_BOARD_ID,
		sort: 'newest',
		...overrides
	})
	return page.items.map(post => post.id)
}

export async function listComments(account: TestAccount, postId: string) {
	return (await account.callApi('listComments', { postId })).items
}

export function editPost(account: TestAccount, postId: string, overrides = {}) {
	return account.callApi('updatePost', {
		postId,
		title: 'Edited title',
		body: 'Edited body',
		imagePaths: [],
		...overrides
	})
}

export function reportPost(account: TestAccount, postId: string, overrides = {}) {
	return account.callApi('createReport', {
		target: { type: 'post', id: postId, parentId: null },
		reason: 'spam',
		note: '',
		...overrides
	})
}

/** Has five new members report the post, and resolves to them. */
export async function hidePost(context: ServerContext, postId: string) {
	const reporters = await createDoctors(context, 5)
	for (const reporter of reporters) await reportPost(reporter, postId)
	return reporters
}

export async function getFirstOpenCaseId(moderator: TestAccount) {
	return (await moderator.callApi('listReportCases', { status: 'open' })).items[0].id
}
