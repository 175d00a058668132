import type { UploadConstraints } from '@core/media/upload-policy'
import { HOUR_MS, MINUTE_MS } from '@core/time/durations'

export const UPLOAD_URL_LIFETIME_MS = 15 * MINUTE_MS
export const DOWNLOAD_URL_LIFETIME_MS = HOUR_MS

/** The signed headers with which Cloud Storage limits the size and refuses to overwrite an object. */
export function buildUploadHeaders({
	contentType,
	maxByteLength
}: UploadConstraints): Record<string, string> {
	return {
		'content-type': contentType,
		'x-goog-content-length-range': `1,${maxByteLength}`,
		'x-goog-if-generation-match': '0',
		// Stored with the object. It keeps a credential photo out of the HTTP cache of a device.
		'cache-control': 'private, no-store'
	}
}
