import { type Firestore, disableNetwork, enableNetwork } from 'firebase/firestore'

import { ApiError, toApiError } from '@core/api/api-error'
import { REQUEST_TIMEOUT_MS, applyTimeout } from '@core/async/timers'

const streamRestarters = new WeakMap<Firestore, () => void>()

/**
 * The SDK can wait for minutes on a stream that died silently, and queues every retry behind it.
 * The returned function restarts the streams. Requests that time out together cause one restart.
 */
export function registerStreamRestarter(
	firestore: Firestore,
	canRestart: () => boolean
): () => void {
	let lastRestartTime = -Infinity

	function restartStreams(): void {
		if (!canRestart() || performance.now() - lastRestartTime < REQUEST_TIMEOUT_MS) return
		lastRestartTime = performance.now()
		void disableNetwork(firestore)
		void enableNetwork(firestore)
	}

	streamRestarters.set(firestore, restartStreams)
	return restartStreams
}

/** Rejects with an `ApiError`. A timeout also restarts the streams, so that a retry can succeed. */
export async function awaitResponse<Result>(
	firestore: Firestore,
	request: Promise<Result>
): Promise<Result> {
	try {
		return await applyTimeout(request)
	} catch (error) {
		// The SDK's own failures are not `ApiError`s.
		if (error instanceof ApiError) streamRestarters.get(firestore)?.()
		throw toApiError(error)
	}
}
