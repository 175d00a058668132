import { FieldValue } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import { getBoard } from '@core/community/board'
import { type PostComment, getCommentPosition } from '@core/community/comment'
import { isAnonymityRequired } from '@core/community/posting-policy'

import type { RequestContext } from '../platform/context'
import { consumeRateLimit } from '../platform/rate-limit'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { loadAttributions } from './authors'
import { sendCommentPushes } from './comment-notifications'
import {
	type CommentRecord,
	findComment,
	getCommentReference,
	getVisibleComment
} from './comment-record'
import { ensureHandle } from './handles'
import { toPostComment } from './list-comments'
import { type StoredPost, getPostReference, getVisiblePost, syncHotScore } from './post-record'
import { assertCanPost } from './posting-access'

async function addComment(
	context: RequestContext,
	post: StoredPost,
	input: ApiInput<'createComment'>
): Promise<CommentRecord> {
	const { caller, firestore } = context
	const { postId, commentId, repliedCommentId, body } = input
	const board = getBoard(post.boardId)
	const [repliedComment] = await Promise.all([
		repliedCommentId === null
			? null
			: getVisibleComment(firestore, { postId, commentId: repliedCommentId }),
		assertCanPost(context, board),
		consumeRateLimit(context, {
			limitName: 'comments',
			subject: caller.id,
			requestId: `${postId}:${commentId}`
		})
	])

	const isAnonymous = input.isAnonymous || isAnonymityRequired(board)
	const anonHandle = isAnonymous ? await ensureHandle(firestore, post, caller.id) : null
	const createdAt = context.getTime()
	const comment = {
		...getCommentPosition(commentId, createdAt, repliedComment),
		postId,
		authorId: caller.id,
		isAnonymous,
		anonHandle,
		// The badge would otherwise join a name to a handle.
		isPostAuthor: post.authorId === caller.id && post.isAnonymous === isAnonymous,
		body,
		status: 'visible',
		isEdited: false,
		createdAt
	} satisfies CommentRecord

	await firestore
		.batch()
		.update(getPostReference(firestore, postId), { commentCount: FieldValue.increment(1) })
		.create(getCommentReference(firestore, input), comment)
		.commit()
	await Promise.all([
		syncHotScore(firestore, postId),
		sendCommentPushes(context, { post, comment, repliedComment })
	])
	return comment
}

export function createComment(
	context: RequestContext,
	input: ApiInput<'createComment'>
): Promise<PostComment> {
	const { caller, firestore } = context

	return retryOnConflict(async () => {
		const [post, storedComment] = await Promise.all([
			getVisiblePost(firestore, input.postId),
			findComment(firestore, input)
		])
		if (storedComment && storedComment.authorId !== caller.id)
			throw new ApiError('conflict', `commentId=${input.commentId} is in use`)

		const comment = storedComment ?? (await addComment(context, post, input))
		return toPostComment(comment, post, await loadAttributions(context, [comment]))
	})
}
