import type { Storage } from 'firebase-admin/storage'

import type { MediaStore } from '../platform/context'
import {
	DOWNLOAD_URL_LIFETIME_MS,
	UPLOAD_URL_LIFETIME_MS,
	buildUploadHeaders
} from './signed-request'

type Bucket = ReturnType<Storage['bucket']>

export function createBucketMediaStore(bucket: Bucket): MediaStore {
	return {
		async createUploadUrl(path, constraints) {
			const headers = buildUploadHeaders(constraints)
			const [url] = await bucket.file(path).getSignedUrl({
				version: 'v4',
				action: 'write',
				expires: Date.now() + UPLOAD_URL_LIFETIME_MS,
				extensionHeaders: headers
			})
			return { url, headers }
		},
		async createDownloadUrl(path) {
			const [url] = await bucket.file(path).getSignedUrl({
				version: 'v4',
				action: 'read',
				expires: Date.now() + DOWNLOAD_URL_LIFETIME_MS
			})
			return url
		},
		async hasObject(path) {
			const [exists] = await bucket.file(path).exists()
			return exists
		},
		async readObject(path) {
			const [bytes] = await bucket.file(path).download()
			return bytes
		},
		async copyObject(sourcePath, destinationPath) {
			await bucket.file(sourcePath).copy(bucket.file(destinationPath))
		},
		async deleteObject(path) {
			await bucket.file(path).delete({ ignoreNotFound: true })
		}
	}
}
