import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import { getMediaPath } from '@core/media/media-path'
import type { UploadTarget } from '@core/media/media.contract'
import { canUpload, getUploadConstraints } from '@core/media/upload-policy'

import type { RequestContext } from '../platform/context'
import { retryOnConflict } from '../platform/retry-on-conflict'
import {
	type UploadRecord,
	buildPendingUpload,
	getUploadReference,
	toUploadRecord
} from './upload-record'

/** Records `path` as the caller's. A repeated call postpones the cleanup of a pending upload. */
function reservePath(context: RequestContext, path: string): Promise<UploadRecord> {
	const reference = getUploadReference(context, path)

	return retryOnConflict(async () => {
		const snapshot = await reference.get()
		const existingUpload = toUploadRecord(snapshot)
		if (existingUpload?.status === 'released') {
			throw new ApiError('unavailable', `The upload at path=${path} is being deleted`)
		}
		if (existingUpload && existingUpload.ownerId !== context.caller.id) {
			throw new ApiError('conflict', `path=${path} is in use`)
		}
		if (existingUpload?.status === 'referenced') return existingUpload

		const upload = buildPendingUpload(context, path, context.caller.id)
		if (existingUpload)
			await reference.update({ ...upload }, { lastUpdateTime: snapshot.updateTime })
		else await reference.create(upload)
		return upload
	})
}

export async function createUpload(
	context: RequestContext,
	{ uploadId, purpose }: ApiInput<'createUpload'>
): Promise<UploadTarget> {
	if (!canUpload(context.caller, purpose)) {
		throw new ApiError('permission-denied', `The caller may not upload with purpose=${purpose}`)
	}
	const path = getMediaPath(purpose, uploadId)
	const upload = await reservePath(context, path)
	if (upload.status === 'referenced') return { path, request: null }
	return {
		path,
		request: await context.mediaStore.createUploadUrl(path, getUploadConstraints(purpose))
	}
}

/** Makes `destinationPath` a pending upload of the caller. The caller's right to `sourcePath` is not checked. */
export async function copyUpload(
	context: RequestContext,
	sourcePath: string,
	destinationPath: string
): Promise<void> {
	const upload = await reservePath(context, destinationPath)
	if (upload.status === 'pending')
		await context.mediaStore.copyObject(sourcePath, destinationPath)
}
