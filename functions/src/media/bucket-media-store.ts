import type { Storage } from 'firebase-admin/storage'

import { ApiError } from '@core/api/api-error'

import type { MediaStore } from '../platform/context'
import { hasErrorCode } from '../platform/has-error-code'
import {
	DOWNLOAD_URL_LIFETIME_MS,
	UPLOAD_URL_LIFETIME_MS,
	buildUploadHeaders
} from './signed-request'

type Bucket = ReturnType<Storage['bucket']>

/** Any failure but a missing object is `unavailable`, so that a queued upload waits for the store. */
function throwStoreError(error: unknown): never {
	if (hasErrorCode(error, [404])) throw error
	console.error('A media store request failed', error)
	throw new ApiError('unavailable', 'The media store failed; the server log has the cause')
}

export function createBucketMediaStore(bucket: Bucket): MediaStore {
	return {
		async createUploadUrl(path, constraints) {
			const headers = buildUploadHeaders(constraints)
			const [url] = await bucket
				.file(path)
				.getSignedUrl({
					version: 'v4',
					action: 'write',
					expires: Date.now() + UPLOAD_URL_LIFETIME_MS,
					extensionHeaders: headers
				})
				.catch(throwStoreError)
			return { url, headers }
		},
		async createDownloadUrl(path) {
			const [url] = await bucket
				.file(path)
				.getSignedUrl({
					version: 'v4',
					action: 'read',
					expires: Date.now() + DOWNLOAD_URL_LIFETIME_MS
				})
				.catch(throwStoreError)
			return url
		},
		async hasObject(path) {
			const [exists] = await bucket.file(path).exists().catch(throwStoreError)
			return exists
		},
		async readObject(path) {
			const [bytes] = await bucket.file(path).download().catch(throwStoreError)
			return bytes
		},
		async copyObject(sourcePath, destinationPath) {
			await bucket.file(sourcePath).copy(bucket.file(destinationPath)).catch(throwStoreError)
		},
		async deleteObject(path) {
			await bucket.file(path).delete({ ignoreNotFound: true }).catch(throwStoreError)
		}
	}
}
