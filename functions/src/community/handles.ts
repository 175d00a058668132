import { FieldValue, type Firestore } from 'firebase-admin/firestore'

import { retryOnConflict } from '../platform/retry-on-conflict'
import { type StoredPost, findPost, getPostReference, getVisiblePost } from './post-record'

export function findHandle({ handleOwnerIds }: StoredPost, userId: string): number | null {
	const index = handleOwnerIds.indexOf(userId)
	return index === -1 ? null : index + 1
}

/** `arrayUnion` appends atomically and at most once, so concurrent callers need no lock or retry. */
export async function ensureHandle(
	firestore: Firestore,
	post: StoredPost,
	userId: string
): Promise<number> {
	const anonHandle = findHandle(post, userId)
	if (anonHandle !== null) return anonHandle

	await getPostReference(firestore, post.id).update({
		handleOwnerIds: FieldValue.arrayUnion(userId)
	})
	return ensureHandle(firestore, await getVisiblePost(firestore, post.id), userId)
}

/** Keeps the element's position, so that no handle is renumbered or given to another member. */
export function unlinkHandle(firestore: Firestore, postId: string, userId: string): Promise<void> {
	return retryOnConflict(async () => {
		const post = await findPost(firestore, postId)
		if (!post) return
		const handleOwnerIds = post.handleOwnerIds.map(id => (id === userId ? null : id))
		await getPostReference(firestore, postId).update({ handleOwnerIds }, post.precondition)
	})
}
