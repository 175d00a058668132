import type { Firestore, Query } from 'firebase-admin/firestore'

import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { PostDetail, PostSummary } from '@core/community/post'

import type { ReadContext } from '../platform/context'
import { readPage } from '../platform/documents'
import { findHandle } from './handles'
import { getLikeReference } from './likes'
import { LISTED_POST_FIELDS, type ListedPost, getReadablePost } from './post-record'
import { loadPostRelations, toPostSummary, toSummaryPage } from './post-views'
import { readSearchPage } from './text-search'

const SORT_ORDERS = { newest: { createdAt: 'desc' }, hot: { hotScore: 'desc' } } as const

/** A null `boardId` selects every board. */
export function queryVisiblePosts(firestore: Firestore, boardId: string | null): Query {
	const posts = firestore.collection('posts').where('status', '==', 'visible')
	return boardId === null ? posts : posts.where('boardId', '==', boardId)
}

export async function listPosts(
	context: ReadContext,
	{ boardId, sort, ...request }: ApiInput<'listPosts'> & { pageSize?: number }
): Promise<Page<PostSummary>> {
	const page = await readPage<ListedPost>(
		queryVisiblePosts(context.firestore, boardId).select(...LISTED_POST_FIELDS),
		{ ...request, orderBy: SORT_ORDERS[sort] }
	)
	return toSummaryPage(context, page)
}

export async function searchPosts(
	context: ReadContext,
	{ boardId, phrase, cursor }: ApiInput<'searchPosts'>
): Promise<Page<PostSummary>> {
	const page = await readSearchPage<ListedPost & { body: string }>(
		queryVisiblePosts(context.firestore, boardId).select(...LISTED_POST_FIELDS, 'body'),
		{ phrase, getTexts: post => [post.title, post.body], orderBy: SORT_ORDERS.newest, cursor }
	)
	return toSummaryPage(context, page)
}

export async function listMyPosts(
	context: ReadContext,
	{ cursor }: ApiInput<'listMyPosts'>
): Promise<Page<PostSummary>> {
	const page = await readPage<ListedPost>(
		context.firestore
			.collection('posts')
			.where('authorId', '==', context.caller.id)
			.where('status', 'in', ['visible', 'hidden'])
			.select(...LISTED_POST_FIELDS),
		{ orderBy: SORT_ORDERS.newest, cursor }
	)
	return toSummaryPage(context, page)
}

export async function getPost(
	context: ReadContext,
	{ postId }: ApiInput<'getPost'>
): Promise<PostDetail> {
	const [post, like] = await Promise.all([
		getReadablePost(context, postId),
		getLikeReference(context, postId).get()
	])
	const relations = await loadPostRelations(context, [post], post.imagePaths)
	return {
		...toPostSummary(post, relations),
		body: post.body,
		images: relations.images,
		isLiked: like.exists,
		ownAnonHandle: findHandle(post, context.caller.id)
	}
}
