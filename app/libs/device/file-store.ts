export interface FileUploadRequest {
	url: string
	headers: Record<string, string>
	/** Receives the uploaded fraction, from 0 to 1. */
	onProgress?: (fraction: number) => void
	signal?: AbortSignal
}

/** Private files that survive a restart. A file is addressed by name, since the container's URI can change. */
export interface FileStore {
	writeFile(fileName: string, bytes: Uint8Array): Promise<void>
	readFile(fileName: string): Promise<Uint8Array>
	/** Succeeds when the file is already absent. */
	deleteFile(fileName: string): Promise<void>
	deleteAllFiles(): Promise<void>
	/** Sends the file as the body of a PUT request. Rejects only when no response arrives. */
	uploadFile(fileName: string, request: FileUploadRequest): Promise<{ status: number }>
	/** Deletes a file that the image picker or the image manipulator created. */
	deleteTemporaryFile(uri: string): Promise<void>
}
