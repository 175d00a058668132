import { ApiError } from '@core/api/api-error'
import { ALREADY_STORED_STATUS } from '@core/media/upload-policy'
import { SECOND_MS } from '@core/time/durations'

import type { FileStore, FileUploadRequest } from '@/libs/device/file-store'

export const STALL_TIMEOUT_MS = 30 * SECOND_MS

/** A slow upload may take any time. One that reports no progress for `STALL_TIMEOUT_MS` is cancelled. */
async function uploadWithStallTimeout(
	fileStore: FileStore,
	fileName: string,
	request: FileUploadRequest
): Promise<{ status: number }> {
	const controller = new AbortController()
	const abortUpload = (): void => controller.abort()
	let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS)
	if (request.signal?.aborted) abortUpload()
	request.signal?.addEventListener('abort', abortUpload)

	function reportProgress(fraction: number): void {
		clearTimeout(stallTimer)
		stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS)
		request.onProgress?.(fraction)
	}

	try {
		return await fileStore.uploadFile(fileName, {
			...request,
			signal: controller.signal,
			onProgress: reportProgress
		})
	} catch (error) {
		throw new ApiError(
			'unavailable',
			`The upload of fileName=${fileName} got no response: ${String(error)}`
		)
	} finally {
		clearTimeout(stallTimer)
		request.signal?.removeEventListener('abort', abortUpload)
	}
}

function isTransientStatus(status: number): boolean {
	return status === 408 || status === 429 || status >= 500
}

/** Rejects with `unavailable` when a retry may succeed, and with `upload-refused` otherwise. */
export async function sendFile(
	fileStore: FileStore,
	fileName: string,
	request: FileUploadRequest
): Promise<void> {
	const { status } = await uploadWithStallTimeout(fileStore, fileName, request)
	if (status === 200 || status === ALREADY_STORED_STATUS) return
	throw new ApiError(
		isTransientStatus(status) ? 'unavailable' : 'upload-refused',
		`The upload of fileName=${fileName} got status=${status}`
	)
}
