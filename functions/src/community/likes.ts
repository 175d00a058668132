import { type DocumentReference, FieldValue } from 'firebase-admin/firestore'

import type { ApiInput } from '@core/api/operations'

import type { ReadContext, RequestContext } from '../platform/context'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { getPostReference, getVisiblePost, syncHotScore } from './post-record'

export function getLikeReference(
	{ caller, firestore }: ReadContext,
	postId: string
): DocumentReference {
	return getPostReference(firestore, postId).collection('likes').doc(caller.id)
}

export async function setPostLiked(
	context: RequestContext,
	{ postId, isLiked }: ApiInput<'setPostLiked'>
): Promise<void> {
	const { caller, firestore } = context
	await retryOnConflict(async () => {
		const [like] = await Promise.all([
			getLikeReference(context, postId).get(),
			getVisiblePost(firestore, postId)
		])
		if (like.exists === isLiked) return

		// Only the caller's own like has a precondition, so different members never conflict.
		const batch = firestore.batch().update(getPostReference(firestore, postId), {
			likeCount: FieldValue.increment(isLiked ? 1 : -1)
		})
		if (isLiked) batch.create(like.ref, { userId: caller.id })
		else batch.delete(like.ref, { exists: true })
		await batch.commit()
	})
	await syncHotScore(firestore, postId)
}
