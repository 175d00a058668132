import { randomUUID } from 'node:crypto'

import { getMediaPath } from '@core/media/media-path'
import type { UploadPurpose } from '@core/media/upload-policy'

import {
	REFERENCED_FIELDS,
	buildPendingUpload,
	getUploadReference
} from '@functions/media/upload-record'
import type { ServerContext } from '@functions/platform/context'

import { getMediaDirectory } from '../runtime-directory'
import { getObjectFilePath, writeObjectFile } from './object-files'

export interface UploadIdentity {
	purpose: UploadPurpose
	ownerId: string
	uploadId?: string
}

/** Writes an object and its record without a client, and resolves to its path. */
export async function storeUpload(
	context: ServerContext,
	{
		purpose,
		ownerId,
		uploadId = randomUUID(),
		bytes,
		isReferenced
	}: UploadIdentity & { bytes: Uint8Array; isReferenced: boolean }
): Promise<string> {
	const path = getMediaPath(purpose, uploadId)
	const pendingUpload = buildPendingUpload(context, path, ownerId)
	await Promise.all([
		writeObjectFile(getObjectFilePath(getMediaDirectory(), path), bytes),
		getUploadReference(context, path).set(
			isReferenced ? { ...pendingUpload, ...REFERENCED_FIELDS } : pendingUpload
		)
	])
	return path
}
