import { readFile } from 'node:fs/promises'
import type { IncomingMessage, OutgoingHttpHeaders } from 'node:http'

import { hasPurpose } from '@core/media/media-path'
import { UPLOAD_PURPOSES, getUploadConstraints } from '@core/media/upload-policy'

import { startHttpServer } from '../runner/http-server'
import type { Service } from '../runner/service-group'
import { getObjectFilePath, writeObjectFile } from './object-files'
import { hasExpired, hasValidSignature } from './request-signature'

const COMMON_HEADERS = {
	'access-control-allow-origin': '*',
	'access-control-allow-methods': 'GET, PUT',
	'access-control-allow-headers': '*',
	'cache-control': 'private, no-store'
}

const STATUSES_BY_FILE_ERROR: Record<string, number> = { ENOENT: 404, EEXIST: 412 }

interface MediaResponse {
	status: number
	headers?: OutgoingHttpHeaders
	body?: Buffer
}

async function storeObject(request: IncomingMessage, filePath: string): Promise<MediaResponse> {
	const [minByteLength = 0, maxByteLength = 0] = String(
		request.headers['x-goog-content-length-range']
	)
		.split(',')
		.map(Number)
	const chunks: Buffer[] = []
	let byteLength = 0
	for await (const chunk of request as AsyncIterable<Buffer>) {
		byteLength += chunk.length
		if (byteLength <= maxByteLength) chunks.push(chunk)
	}
	if (byteLength < minByteLength || byteLength > maxByteLength) return { status: 400 }

	await writeObjectFile(filePath, Buffer.concat(chunks), 'wx')
	return { status: 200 }
}

async function handleRequest(request: IncomingMessage, directory: string): Promise<MediaResponse> {
	if (request.method === 'OPTIONS') return { status: 204 }

	const url = new URL(request.url ?? '/', 'http://localhost')
	if (!hasValidSignature(request, url)) return { status: 403 }
	if (hasExpired(url)) return { status: 400 }

	const path = url.pathname.slice(1)
	const filePath = getObjectFilePath(directory, path)
	if (request.method === 'PUT') return storeObject(request, filePath)

	const purpose = UPLOAD_PURPOSES.find(candidate => hasPurpose(path, candidate))
	const contentType = purpose
		? getUploadConstraints(purpose).contentType
		: 'application/octet-stream'
	return {
		status: 200,
		headers: { 'content-type': contentType },
		body: await readFile(filePath)
	}
}

function toErrorResponse({ code = '', message }: NodeJS.ErrnoException): MediaResponse {
	return { status: STATUSES_BY_FILE_ERROR[code] ?? 500, body: Buffer.from(message) }
}

/** Stands in for the private bucket, and answers signed requests with Cloud Storage's status codes. */
export function startMediaServer({
	host,
	port,
	directory
}: {
	host: string
	port: number
	directory: string
}): Promise<Service> {
	return startHttpServer(
		(request, response) => {
			void handleRequest(request, directory)
				.catch(toErrorResponse)
				.then(({ status, headers, body }) =>
					response.writeHead(status, { ...COMMON_HEADERS, ...headers }).end(body)
				)
		},
		{ host, port }
	)
}
