import type { ApiInput } from '@core/api/operations'
import { ANONYMOUS_BOARD_ID } from '@core/community/board'

import { deleteUploads, releaseUploads } from '../media/upload-removal'
import type { RequestContext, ServerContext } from '../platform/context'
import { deleteMatches } from '../platform/documents'
import { consumeRateLimit } from '../platform/rate-limit'
import { retryOnConflict } from '../platform/retry-on-conflict'
import {
	type PostRecord,
	type StoredPost,
	assertIsAuthor,
	buildContentFields,
	buildPostRecord,
	findPost,
	getPostReference
} from './post-record'

const EMPTY_CONTENT = { title: '', body: '', imagePaths: [] }

async function eraseContent(context: ServerContext, post: StoredPost): Promise<void> {
	const { firestore } = context
	const erasedFields: Partial<PostRecord> = {
		...buildContentFields(EMPTY_CONTENT),
		status: 'deleted',
		handleOwnerIds: [],
		anonymousBlocks: [],
		blockerIds: []
	}
	const batch = firestore
		.batch()
		.update(getPostReference(firestore, post.id), erasedFields, post.precondition)
	releaseUploads(context, batch, post.imagePaths)
	await batch.commit()
	await deleteUploads(context, post.imagePaths)
}

async function removeStoredPost(context: ServerContext, post: StoredPost): Promise<void> {
	const reference = getPostReference(context.firestore, post.id)
	if (post.status !== 'deleted') await eraseContent(context, post)
	await Promise.all([
		deleteMatches(reference.collection('comments')),
		deleteMatches(reference.collection('likes'))
	])
}

/**
 * Erases the post's content, comments and likes. An empty record stays, so that a late retry of
 * `createPost` cannot restore it. Repeating it completes an interrupted run.
 */
export function removePost(context: ServerContext, postId: string): Promise<void> {
	return retryOnConflict(async () => {
		const post = await findPost(context.firestore, postId)
		if (post) await removeStoredPost(context, post)
	})
}

/** Takes an unused id, so that a `createPost` that is still in flight publishes nothing. */
async function createDeletedPost(context: RequestContext, postId: string): Promise<void> {
	const { caller, firestore } = context
	await consumeRateLimit(context, { limitName: 'posts', subject: caller.id, requestId: postId })
	const post = buildPostRecord({
		...EMPTY_CONTENT,
		id: postId,
		boardId: ANONYMOUS_BOARD_ID,
		authorId: caller.id,
		isAnonymous: false,
		createdAt: context.getTime()
	})
	await getPostReference(firestore, postId).create({ ...post, status: 'deleted' })
}

export function deletePost(
	context: RequestContext,
	{ postId }: ApiInput<'deletePost'>
): Promise<void> {
	return retryOnConflict(async () => {
		const post = await findPost(context.firestore, postId)
		if (!post) return createDeletedPost(context, postId)
		assertIsAuthor(context, post)
		await removeStoredPost(context, post)
	})
}
