import { fromByteArray, toByteArray } from 'base64-js'

import type { FileStore } from '@/libs/device/file-store'
import type { KeyValueStore } from '@/libs/device/key-value-store'

const KEY_PREFIX = 'fake-file/'

/** Keeps files in `keyValueStore`, so that they survive a restart whenever its other values do. */
export function createFakeFileStore(keyValueStore: KeyValueStore): FileStore {
	async function readFile(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
		const base64 = await keyValueStore.getItem(KEY_PREFIX + fileName)
		if (base64 === null) throw new Error(`No file exists with fileName=${fileName}`)
		return new Uint8Array(toByteArray(base64))
	}

	return {
		readFile,
		writeFile: (fileName, bytes) =>
			keyValueStore.setItem(KEY_PREFIX + fileName, fromByteArray(bytes)),
		deleteFile: fileName => keyValueStore.removeItem(KEY_PREFIX + fileName),
		async deleteAllFiles() {
			const keys = await keyValueStore.getAllKeys()
			await keyValueStore.multiRemove(keys.filter(key => key.startsWith(KEY_PREFIX)))
		},
		async uploadFile(fileName, { url, headers, onProgress, signal }) {
			const response = await fetch(url, {
				method: 'PUT',
				headers,
				body: await readFile(fileName),
				signal
			})
			await response.arrayBuffer()
			onProgress?.(1)
			return { status: response.status }
		},
		deleteTemporaryFile(uri) {
			// A browser's picker and manipulator return object URLs instead of files.
			if (uri.startsWith('blob:')) URL.revokeObjectURL(uri)
			return Promise.resolve()
		}
	}
}
