import { existsSync } from 'node:fs'
import { readFile, rm } from 'node:fs/promises'

import {
	DOWNLOAD_URL_LIFETIME_MS,
	UPLOAD_URL_LIFETIME_MS,
	buildUploadHeaders
} from '@functions/media/signed-request'
import type { MediaStore } from '@functions/platform/context'

import { getObjectFilePath, writeObjectFile } from './object-files'
import { signUrl } from './request-signature'

/** Signs URLs for the media server at `baseUrl`, which serves the same `directory`. */
export function createLocalMediaStore({
	baseUrl,
	directory
}: {
	baseUrl: string
	directory: string
}): MediaStore {
	return {
		createUploadUrl(path, constraints) {
			const headers = buildUploadHeaders(constraints)
			const url = signUrl(`${baseUrl}/${path}`, {
				method: 'PUT',
				headers,
				lifetimeMs: UPLOAD_URL_LIFETIME_MS
			})
			return Promise.resolve({ url, headers })
		},
		createDownloadUrl(path) {
			return Promise.resolve(
				signUrl(`${baseUrl}/${path}`, {
					method: 'GET',
					headers: {},
					lifetimeMs: DOWNLOAD_URL_LIFETIME_MS
				})
			)
		},
		hasObject(path) {
			return Promise.resolve(existsSync(getObjectFilePath(directory, path)))
		},
		readObject(path) {
			return readFile(getObjectFilePath(directory, path))
		},
		async copyObject(sourcePath, destinationPath) {
			const bytes = await readFile(getObjectFilePath(directory, sourcePath))
			await writeObjectFile(getObjectFilePath(directory, destinationPath), bytes)
		},
		deleteObject(path) {
			return rm(getObjectFilePath(directory, path), { force: true })
		}
	}
}
