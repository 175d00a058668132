import {
	type Firestore,
	type Query,
	type QuerySnapshot,
	disableNetwork,
	enableNetwork,
	onSnapshot
} from 'firebase/firestore'

import { ApiError, toApiError } from '@core/api/api-error'
import { REQUEST_TIMEOUT_MS, applyTimeout } from '@core/async/timers'

export const STREAM_RESTART_INTERVAL_MS = 1.5 * REQUEST_TIMEOUT_MS

// Without metadata changes, a server snapshot equal to the cached one would not be reported.
export const LISTEN_OPTIONS = { includeMetadataChanges: true }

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

/** Like `onSnapshot`, but restarts the streams for as long as the server does not confirm the result. */
export function observeQuery(
	observedQuery: Query,
	onNext: (snapshot: QuerySnapshot) => void,
	onError: (error: unknown) => void
): () => void {
	let restartTimer: ReturnType<typeof setInterval> | undefined

	function startTimer(): void {
		restartTimer ??= setInterval(
			() => streamRestarters.get(observedQuery.firestore)?.(),
			STREAM_RESTART_INTERVAL_MS
		)
	}

	function stopTimer(): void {
		clearInterval(restartTimer)
		restartTimer = undefined
	}

	const unsubscribe = onSnapshot(observedQuery, LISTEN_OPTIONS, {
		next(snapshot) {
			if (snapshot.metadata.fromCache) startTimer()
			else stopTimer()
			onNext(snapshot)
		},
		error(error) {
			stopTimer()
			onError(error)
		}
	})
	startTimer()

	return () => {
		stopTimer()
		unsubscribe()
	}
}
