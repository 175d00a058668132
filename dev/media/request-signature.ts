import { createHmac } from 'node:crypto'
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http'

const SIGNING_KEY = 'wardroom-dev-media-signing-key'

/** Covers the method, the path, the expiry time and the headers that `url` lists. */
function computeSignature(
	method: string | undefined,
	url: URL,
	headers: IncomingHttpHeaders
): string {
	const signedHeaders = url.searchParams.getAll('header').map(name => [name, headers[name]])
	return createHmac('sha256', SIGNING_KEY)
		.update(
			JSON.stringify([method, url.pathname, url.searchParams.get('expiresAt'), signedHeaders])
		)
		.digest('hex')
}

export function signUrl(
	unsignedUrl: string,
	request: { method: 'GET' | 'PUT'; headers: Record<string, string>; lifetimeMs: number }
): string {
	const url = new URL(unsignedUrl)
	url.searchParams.set('expiresAt', String(Date.now() + request.lifetimeMs))
	for (const name of Object.keys(request.headers)) url.searchParams.append('header', name)
	url.searchParams.set('signature', computeSignature(request.method, url, request.headers))
	return url.href
}

export function hasValidSignature({ method, headers }: IncomingMessage, url: URL): boolean {
	return url.searchParams.get('signature') === computeSignature(method, url, headers)
}

export function hasExpired(url: URL): boolean {
	return Number(url.searchParams.get('expiresAt')) <= Date.now()
}
