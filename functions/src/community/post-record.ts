import type { DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import { toRecord } from '@core/api/page'
import { computeHotScore } from '@core/community/hot-score'
import { normalizeLine, truncateText } from '@core/text/text'

import type { ReadContext, RequestContext } from '../platform/context'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { getSearchTerms } from './text-search'

const EXCERPT_LENGTH = 160

/** The author fields of a post or a comment. */
export interface Authorship {
	/** Null once the account is deleted. */
	authorId: string | null
	isAnonymous: boolean
	/** Null for named content. */
	anonHandle: number | null
}

/** The fields that a list reads. */
export interface ListedPost extends Authorship {
	id: string
	boardId: string
	title: string
	excerpt: string
	imagePaths: string[]
	likeCount: number
	commentCount: number
	hotScore: number
	status: 'visible' | 'hidden' | 'deleted'
	isEdited: boolean
	anonymousBlocks: { blockerId: string; anonHandle: number }[]
	createdAt: number
}

/** `posts/{id}`. No client reads it, and no response is built by spreading it. */
export interface PostRecord extends ListedPost {
	body: string
	/** Element 0 is the user behind "Anon 1". Null once that account is deleted. */
	handleOwnerIds: (string | null)[]
	/** Each `blockerId` of `anonymousBlocks`, for the query that lists a member's blocks. */
	blockerIds: string[]
	searchTerms: string[]
}

export interface StoredPost extends Omit<PostRecord, 'blockerIds' | 'searchTerms'> {
	/** Makes a write fail if the post has changed since this read. */
	precondition: { lastUpdateTime: Timestamp }
}

export const LISTED_POST_FIELDS: (keyof ListedPost)[] = [
	'boardId',
	'authorId',
	'isAnonymous',
	'anonHandle',
	'title',
	'excerpt',
	'imagePaths',
	'likeCount',
	'commentCount',
	'hotScore',
	'status',
	'isEdited',
	'anonymousBlocks',
	'createdAt'
]

type PostContent = Pick<PostRecord, 'title' | 'body' | 'imagePaths'>

export function buildContentFields({
	title,
	body,
	imagePaths
}: PostContent): PostContent & Pick<PostRecord, 'excerpt' | 'searchTerms'> {
	return {
		title,
		body,
		imagePaths,
		excerpt: truncateText(normalizeLine(body), EXCERPT_LENGTH),
		searchTerms: getSearchTerms(title, body)
	}
}

type NewPost = PostContent &
	Pick<PostRecord, 'id' | 'boardId' | 'authorId' | 'isAnonymous' | 'createdAt'>

export function buildPostRecord(post: NewPost): PostRecord {
	const counts = { likeCount: 0, commentCount: 0 }
	return {
		...post,
		...buildContentFields(post),
		...counts,
		anonHandle: post.isAnonymous ? 1 : null,
		handleOwnerIds: post.isAnonymous ? [post.authorId] : [],
		hotScore: computeHotScore({ ...counts, createdAt: post.createdAt }),
		status: 'visible',
		isEdited: false,
		anonymousBlocks: [],
		blockerIds: []
	}
}

export function getPostReference(firestore: Firestore, postId: string): DocumentReference {
	return firestore.doc(`posts/${postId}`)
}

/** Leaves out `searchTerms`, which is several times the size of the body. */
export async function findPost(firestore: Firestore, postId: string): Promise<StoredPost | null> {
	const [snapshot] = await firestore.getAll(getPostReference(firestore, postId), {
		fieldMask: [...LISTED_POST_FIELDS, 'body', 'handleOwnerIds']
	})
	if (!snapshot?.updateTime) return null
	return {
		...toRecord<PostRecord>(snapshot),
		precondition: { lastUpdateTime: snapshot.updateTime }
	}
}

/** One error for absent, deleted and hidden posts, so that a caller cannot tell them apart. */
function createPostNotFoundError(postId: string): ApiError {
	return new ApiError('not-found', `No post is available with postId=${postId}`)
}

export async function getVisiblePost(firestore: Firestore, postId: string): Promise<StoredPost> {
	const post = await findPost(firestore, postId)
	if (post?.status !== 'visible') throw createPostNotFoundError(postId)
	return post
}

/** Like `getVisiblePost`, but an author can also read their own hidden post. */
export async function getReadablePost(
	{ caller, firestore }: ReadContext,
	postId: string
): Promise<StoredPost> {
	const post = await findPost(firestore, postId)
	const isOwnHiddenPost = post?.status === 'hidden' && post.authorId === caller.id
	if (post?.status !== 'visible' && !isOwnHiddenPost) throw createPostNotFoundError(postId)
	return post
}

export function assertIsAuthor(
	{ caller }: RequestContext,
	content: Authorship & { id: string }
): void {
	if (content.authorId !== caller.id)
		throw new ApiError('permission-denied', `The caller is not the author of id=${content.id}`)
}

/**
 * Follows each change of a counter, since an increment cannot take a logarithm. Of several
 * concurrent callers one writes, and the others then find the score up to date.
 */
export function syncHotScore(firestore: Firestore, postId: string): Promise<void> {
	return retryOnConflict(async () => {
		const post = await findPost(firestore, postId)
		if (!post) return
		const hotScore = computeHotScore(post)
		if (hotScore !== post.hotScore)
			await getPostReference(firestore, postId).update({ hotScore }, post.precondition)
	})
}
