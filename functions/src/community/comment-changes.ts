import { FieldValue, type Firestore } from 'firebase-admin/firestore'

import type { ApiInput } from '@core/api/operations'

import { assertNotBanned } from '../moderation/posting-ban'
import type { RequestContext } from '../platform/context'
import { retryOnConflict } from '../platform/retry-on-conflict'
import {
	type CommentKey,
	findComment,
	getCommentReference,
	getVisibleComment
} from './comment-record'
import { assertIsAuthor, getPostReference, syncHotScore } from './post-record'

export function updateComment(
	context: RequestContext,
	{ body, ...key }: ApiInput<'updateComment'>
): Promise<void> {
	const { firestore } = context
	return retryOnConflict(async () => {
		const [comment] = await Promise.all([
			getVisibleComment(firestore, key),
			assertNotBanned(context)
		])
		assertIsAuthor(context, comment)
		await getCommentReference(firestore, key).update(
			{ body, isEdited: true },
			comment.precondition
		)
	})
}

/** An empty record stays: it holds the position of its replies, and stops a late `createComment`. */
export async function removeComment(firestore: Firestore, key: CommentKey): Promise<void> {
	await retryOnConflict(async () => {
		const comment = await findComment(firestore, key)
		if (comment?.status !== 'visible') return
		await firestore
			.batch()
			.update(getPostReference(firestore, key.postId), {
				commentCount: FieldValue.increment(-1)
			})
			.update(
				getCommentReference(firestore, key),
				{ status: 'deleted', body: '' },
				comment.precondition
			)
			.commit()
	})
	await syncHotScore(firestore, key.postId)
}

export async function deleteComment(
	context: RequestContext,
	key: ApiInput<'deleteComment'>
): Promise<void> {
	const comment = await findComment(context.firestore, key)
	if (!comment) return
	assertIsAuthor(context, comment)
	await removeComment(context.firestore, key)
}
