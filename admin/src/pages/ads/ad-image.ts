import { AD_IMAGE_SIZE } from '@core/ads/ad'
import type { CallApi } from '@core/api/api-client'
import { ApiError } from '@core/api/api-error'
import { REQUEST_TIMEOUT_MS } from '@core/async/timers'
import { createId } from '@core/id'
import { ALREADY_STORED_STATUS } from '@core/media/upload-policy'

const JPEG_QUALITY = 0.9

export interface AdImage {
	uploadId: string
	jpeg: Blob
	/** An object URL, which its user revokes. */
	previewUrl: string
}

/** Crops `file` to the ad's size from its centre. Encoding it again also drops its metadata. */
export async function prepareAdImage(file: File): Promise<AdImage> {
	const { width, height } = AD_IMAGE_SIZE
	const canvas = new OffscreenCanvas(width, height)
	const context = canvas.getContext('2d')
	const bitmap = await createImageBitmap(file).catch(() => null)
	if (!context || !bitmap)
		throw new ApiError('image-unreadable', `fileName=${file.name} does not decode`)

	// JPEG would show a transparent background as black.
	context.fillStyle = 'white'
	context.fillRect(0, 0, width, height)

	const scale = Math.max(width / bitmap.width, height / bitmap.height)
	context.imageSmoothingQuality = 'high'
	context.translate(width / 2, height / 2)
	context.scale(scale, scale)
	context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2)
	bitmap.close()

	const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
	return { uploadId: createId(), jpeg, previewUrl: URL.createObjectURL(jpeg) }
}

/** Safe to repeat for the same image. */
export async function uploadAdImage(callApi: CallApi, { uploadId, jpeg }: AdImage): Promise<void> {
	const { request } = await callApi('createUpload', { uploadId, purpose: 'ad' })
	if (!request) return

	const { ok, status } = await fetch(request.url, {
		method: 'PUT',
		headers: request.headers,
		body: jpeg,
		signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
	}).catch(error => {
		throw new ApiError('unavailable', `uploadId=${uploadId} got no response: ${String(error)}`)
	})
	if (!ok && status !== ALREADY_STORED_STATUS) {
		throw new ApiError('upload-refused', `uploadId=${uploadId} got status=${status}`)
	}
}
