import { Directory, File, Paths } from 'expo-file-system'

import type { FileStore } from './file-store'

/** iOS backs up the document directory, and expo-file-system cannot exclude a file from that. */
function getDirectory(): Directory {
	return new Directory(Paths.cache, 'private-files')
}

function getFile(fileName: string): File {
	return new File(getDirectory(), fileName)
}

/** Turns the exception of a synchronous file operation into a rejection. */
function runOperation(operation: () => void): Promise<void> {
	return Promise.resolve().then(operation)
}

function deleteIfPresent(entry: File | Directory): void {
	if (entry.exists) entry.delete()
}

export const expoFileStore: FileStore = {
	writeFile: (fileName, bytes) =>
		runOperation(() => {
			const file = getFile(fileName)
			file.create({ intermediates: true, overwrite: true })
			file.write(bytes)
		}),
	readFile: fileName => getFile(fileName).bytes(),
	deleteFile: fileName => runOperation(() => deleteIfPresent(getFile(fileName))),
	deleteAllFiles: () => runOperation(() => deleteIfPresent(getDirectory())),
	uploadFile: (fileName, { url, headers, onProgress, signal }) =>
		getFile(fileName).upload(url, {
			httpMethod: 'PUT',
			// A background session waits for connectivity without failing, which hides an outage.
			sessionType: 'foreground',
			headers,
			signal,
			onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes)
		}),
	deleteTemporaryFile: uri => runOperation(() => deleteIfPresent(new File(uri)))
}
