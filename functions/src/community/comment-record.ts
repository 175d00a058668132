import type { DocumentReference, Firestore } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import { toRecord } from '@core/api/page'
import type { CommentPosition } from '@core/community/comment'

import { type Authorship, type StoredPost, getPostReference } from './post-record'

/** `posts/{postId}/comments/{id}`. */
export interface CommentRecord extends Authorship, CommentPosition {
	postId: string
	/** Stored, since a badge that vanished with `authorId` would date the author's account deletion. */
	isPostAuthor: boolean
	body: string
	status: 'visible' | 'deleted'
	isEdited: boolean
	createdAt: number
}

type StoredComment = CommentRecord & Pick<StoredPost, 'precondition'>

export interface CommentKey {
	postId: string
	commentId: string
}

export function getCommentReference(
	firestore: Firestore,
	{ postId, commentId }: CommentKey
): DocumentReference {
	return getPostReference(firestore, postId).collection('comments').doc(commentId)
}

export async function findComment(
	firestore: Firestore,
	key: CommentKey
): Promise<StoredComment | null> {
	const snapshot = await getCommentReference(firestore, key).get()
	if (!snapshot.updateTime) return null
	return {
		...toRecord<CommentRecord>(snapshot),
		precondition: { lastUpdateTime: snapshot.updateTime }
	}
}

export async function getVisibleComment(
	firestore: Firestore,
	key: CommentKey
): Promise<StoredComment> {
	const comment = await findComment(firestore, key)
	if (comment?.status !== 'visible')
		throw new ApiError('not-found', `No comment is available with commentId=${key.commentId}`)
	return comment
}
