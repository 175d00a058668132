import { ApiError } from '@core/api/api-error'
import { MINUTE_MS } from '@core/time/durations'

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS

/** Rejects with `not-found` for a deleted object. After `unavailable`, retry with a newly signed `url`. */
export async function downloadBytes(url: string): Promise<Uint8Array> {
	const controller = new AbortController()
	const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS)
	let response: Response
	try {
		response = await fetch(url, { signal: controller.signal })
		if (response.ok) return new Uint8Array(await response.arrayBuffer())
	} catch (error) {
		throw new ApiError('unavailable', `The download did not complete: ${String(error)}`)
	} finally {
		clearTimeout(timer)
	}
	throw new ApiError(
		response.status === 404 ? 'not-found' : 'unavailable',
		`The download got status=${response.status}`
	)
}
