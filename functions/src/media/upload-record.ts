import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore'

import { DAY_MS } from '@core/time/durations'

import type { ServerContext } from '../platform/context'

export const PENDING_UPLOAD_LIFETIME_MS = DAY_MS

/** Tracks one object of the media store, so that no object outlives the record that uses it. */
export interface UploadRecord {
	path: string
	/** Null after release, and after the uploader's account is deleted. */
	ownerId: string | null
	/** `released` is final: the object is being deleted. */
	status: 'pending' | 'referenced' | 'released'
	/** When the scheduled cleanup may delete the upload. Null while it is referenced. */
	expiresAt: number | null
}

export const REFERENCED_FIELDS = { status: 'referenced', expiresAt: null } as const

export function getUploadReference({ firestore }: ServerContext, path: string): DocumentReference {
	return firestore.collection('uploads').doc(path.replace('/', '_'))
}

export function toUploadRecord(snapshot: DocumentSnapshot): UploadRecord | null {
	return (snapshot.data() as UploadRecord | undefined) ?? null
}

export function buildPendingUpload(
	context: ServerContext,
	path: string,
	ownerId: string | null
): UploadRecord {
	return {
		path,
		ownerId,
		status: 'pending',
		expiresAt: context.getTime() + PENDING_UPLOAD_LIFETIME_MS
	}
}
