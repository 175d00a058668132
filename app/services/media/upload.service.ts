import { z } from 'zod'

import { ApiError } from '@core/api/api-error'
import { createId } from '@core/id'
import { getMediaPath, mediaPathSchema, uploadIdSchema } from '@core/media/media-path'
import {
	UPLOAD_PURPOSES,
	type UploadPurpose,
	createImageTooLargeError,
	getUploadConstraints
} from '@core/media/upload-policy'

import type { FileUploadRequest } from '@/libs/device/file-store'
import { type PickedImage, getImageBytes } from '@/libs/image/picked-image'

import type { AppServices } from '../app-services'
import { sendFile } from './send-file'

type UploadServices = Pick<AppServices, 'callApi' | 'fileStore'>

export type UploadOptions = Pick<FileUploadRequest, 'onProgress' | 'signal'>

export const stagedUploadSchema = z.object({
	uploadId: uploadIdSchema,
	purpose: z.enum(UPLOAD_PURPOSES),
	path: mediaPathSchema
})

/** A file that waits on this device for its upload. A queue can store this value. */
export type StagedUpload = z.infer<typeof stagedUploadSchema>

function getFileName({ uploadId }: StagedUpload): string {
	return `upload-${uploadId}`
}

export async function stageUpload(
	{ fileStore }: UploadServices,
	purpose: UploadPurpose,
	bytes: Uint8Array,
	uploadId = createId()
): Promise<StagedUpload> {
	const { maxByteLength } = getUploadConstraints(purpose)
	if (bytes.length > maxByteLength) throw createImageTooLargeError(bytes.length, maxByteLength)

	const upload = { uploadId, purpose, path: getMediaPath(purpose, uploadId) }
	await fileStore.writeFile(getFileName(upload), bytes)
	return upload
}

export function createMissingFileError(uploadId: string, cause: unknown): ApiError {
	return new ApiError(
		'staged-file-missing',
		`The file of uploadId=${uploadId} is unreadable: ${String(cause)}`
	)
}

/** Rejects with `staged-file-missing` when the system has removed the file to free storage. */
export async function readStagedFile(
	{ fileStore }: UploadServices,
	upload: StagedUpload
): Promise<Uint8Array> {
	try {
		return await fileStore.readFile(getFileName(upload))
	} catch (error) {
		throw createMissingFileError(upload.uploadId, error)
	}
}

export function discardStagedUpload(
	{ fileStore }: UploadServices,
	upload: StagedUpload
): Promise<void> {
	return fileStore.deleteFile(getFileName(upload))
}

/**
 * Makes one attempt and resolves to the stored path. Repeating it is safe, and restores an upload
 * that the server's cleanup deleted while its record waited in a queue.
 */
export async function uploadStagedFile(
	services: UploadServices,
	upload: StagedUpload,
	{ onProgress, signal }: UploadOptions = {}
): Promise<string> {
	const { uploadId, purpose } = upload
	const { path, request } = await services.callApi('createUpload', { uploadId, purpose })
	if (!request) return path

	try {
		await sendFile(services.fileStore, getFileName(upload), { ...request, onProgress, signal })
		return path
	} catch (error) {
		// A missing file fails like a lost connection, which a queue would retry forever.
		await readStagedFile(services, upload)
		throw error
	}
}

/** Makes one attempt. The native uploader needs a file, which exists only until the attempt ends. */
export async function uploadBytes(
	services: UploadServices,
	purpose: UploadPurpose,
	{ uploadId, bytes }: { uploadId: string; bytes: Uint8Array },
	options?: UploadOptions
): Promise<string> {
	const upload = await stageUpload(services, purpose, bytes, uploadId)
	try {
		return await uploadStagedFile(services, upload, options)
	} finally {
		await discardStagedUpload(services, upload)
	}
}

/** Makes one attempt for a form that holds `image` in memory. */
export function uploadImage(
	services: UploadServices,
	purpose: UploadPurpose,
	image: PickedImage,
	options?: UploadOptions
): Promise<string> {
	return uploadBytes(
		services,
		purpose,
		{ uploadId: image.id, bytes: getImageBytes(image) },
		options
	)
}
