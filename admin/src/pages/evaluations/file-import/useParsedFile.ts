import { type UseMutationResult, useMutation } from '@tanstack/react-query'

import type { ParseRequest, ParsedFile } from './parse-evaluation-file'

async function parseInWorker(request: ParseRequest): Promise<ParsedFile> {
	const worker = new Worker(new URL('./parser.worker.ts', import.meta.url), { type: 'module' })
	try {
		return await new Promise((resolve, reject) => {
			worker.onmessage = ({ data }: MessageEvent<ParsedFile>) => resolve(data)
			worker.onerror = ({ message }) =>
				reject(new Error(`The parser failed on fileName=${request.file.name}: ${message}`))
			worker.postMessage(request)
		})
	} finally {
		worker.terminate()
	}
}

/** Parses off the main thread, so that the page stays responsive with the largest file. */
export function useParsedFile(): UseMutationResult<ParsedFile, Error, ParseRequest> {
	return useMutation({ mutationFn: parseInWorker, gcTime: 0 })
}
