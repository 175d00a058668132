import { setTimeout as delay } from 'node:timers/promises'

const POLL_INTERVAL_MS = 250
const TIMEOUT_MS = 120_000

export async function waitUntilServing(url: string): Promise<void> {
	const signal = AbortSignal.timeout(TIMEOUT_MS)
	while (!signal.aborted) {
		const response = await fetch(url, { signal }).catch(() => null)
		if (response?.ok) return
		await delay(POLL_INTERVAL_MS)
	}
	throw new Error(`${url} did not respond within ${TIMEOUT_MS} ms`)
}
