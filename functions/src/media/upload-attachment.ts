import type { DocumentReference, DocumentSnapshot, Precondition } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import { hasPurpose } from '@core/media/media-path'
import type { UploadPurpose } from '@core/media/upload-policy'

import type { RequestContext, ServerContext } from '../platform/context'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { REFERENCED_FIELDS, getUploadReference, toUploadRecord } from './upload-record'

/** A `Transaction` or a `WriteBatch`. */
interface UpdateWriter {
	update(
		reference: DocumentReference,
		fields: typeof REFERENCED_FIELDS,
		precondition: Precondition
	): unknown
}

async function getAttachableUpload(
	context: RequestContext,
	purpose: UploadPurpose,
	path: string
): Promise<DocumentSnapshot> {
	if (!hasPurpose(path, purpose))
		throw new ApiError('invalid-input', `path=${path} does not have purpose=${purpose}`)

	const [snapshot, isStored] = await Promise.all([
		getUploadReference(context, path).get(),
		context.mediaStore.hasObject(path)
	])
	const upload = toUploadRecord(snapshot)
	if (!isStored || upload?.ownerId !== context.caller.id) {
		throw new ApiError('upload-missing', `The caller has no stored upload at path=${path}`)
	}
	if (upload.status !== 'pending')
		throw new ApiError('conflict', `Another record uses the upload at path=${path}`)
	return snapshot
}

/**
 * Checks that each path is the caller's own stored, unattached upload of `purpose`. The returned
 * function marks them referenced; the commit fails if one was attached or released in between.
 */
export async function prepareUploadAttachment(
	context: RequestContext,
	purpose: UploadPurpose,
	paths: string[]
): Promise<(writer: UpdateWriter) => void> {
	if (new Set(paths).size < paths.length) {
		throw new ApiError('invalid-input', `paths=${paths.join(',')} has a duplicate`)
	}
	const snapshots = await Promise.all(
		paths.map(path => getAttachableUpload(context, purpose, path))
	)

	return writer => {
		for (const { ref, updateTime } of snapshots)
			writer.update(ref, REFERENCED_FIELDS, { lastUpdateTime: updateTime })
	}
}

/**
 * The form for a trigger, whose record is already committed. It is safe to repeat. Resolves to
 * false, and changes nothing, when `path` is not an upload of `ownerId`.
 */
export function attachUserUpload(
	context: ServerContext,
	ownerId: string,
	path: string
): Promise<boolean> {
	return retryOnConflict(async () => {
		const snapshot = await getUploadReference(context, path).get()
		const upload = toUploadRecord(snapshot)
		if (upload?.ownerId !== ownerId) return false
		if (upload.status === 'pending')
			await snapshot.ref.update(REFERENCED_FIELDS, { lastUpdateTime: snapshot.updateTime })
		return true
	})
}
