import {
	type DocumentReference,
	type DocumentSnapshot,
	type Firestore,
	type Query,
	type QuerySnapshot,
	type SnapshotMetadata,
	type Unsubscribe,
	disableNetwork,
	enableNetwork,
	onSnapshot
} from 'firebase/firestore'

import { ApiError, toApiError } from '@core/api/api-error'
import { REQUEST_TIMEOUT_MS, applyTimeout } from '@core/async/timers'

const STREAM_RESTART_INTERVAL_MS = 1.5 * REQUEST_TIMEOUT_MS

// Without metadata changes, a server snapshot equal to the cached one would not be reported.
const LISTEN_OPTIONS = { includeMetadataChanges: true }

const streamRestarters = new WeakMap<Firestore, () => void>()

/**
 * The SDK can wait for minutes on a stream that died silently, and queues every retry behind it.
 * The functions below then restart the streams. Requests that time out together cause one restart.
 */
export function registerStreamRestarter(firestore: Firestore, canRestart: () => boolean): void {
	let lastRestartTime = -Infinity

	function restartStreams(): void {
		if (!canRestart() || performance.now() - lastRestartTime < REQUEST_TIMEOUT_MS) return
		lastRestartTime = performance.now()
		void disableNetwork(firestore)
		void enableNetwork(firestore)
	}

	streamRestarters.set(firestore, restartStreams)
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

interface SnapshotObserver<Snapshot> {
	next(snapshot: Snapshot): void
	error(error: unknown): void
}

/** Restarts the streams for as long as the server does not confirm the listener's result. */
function superviseListener<Snapshot extends { metadata: SnapshotMetadata }>(
	firestore: Firestore,
	startListener: (observer: SnapshotObserver<Snapshot>) => Unsubscribe,
	observer: SnapshotObserver<Snapshot>
): Unsubscribe {
	let restartTimer: ReturnType<typeof setInterval> | undefined

	function startTimer(): void {
		restartTimer ??= setInterval(
			() => streamRestarters.get(firestore)?.(),
			STREAM_RESTART_INTERVAL_MS
		)
	}

	function stopTimer(): void {
		clearInterval(restartTimer)
		restartTimer = undefined
	}

	const unsubscribe = startListener({
		next(snapshot) {
			if (snapshot.metadata.fromCache) startTimer()
			else stopTimer()
			observer.next(snapshot)
		},
		error(error) {
			stopTimer()
			observer.error(error)
		}
	})
	startTimer()

	return () => {
		stopTimer()
		unsubscribe()
	}
}

export function observeQuery(
	observedQuery: Query,
	observer: SnapshotObserver<QuerySnapshot>
): Unsubscribe {
	return superviseListener(
		observedQuery.firestore,
		supervisor => onSnapshot(observedQuery, LISTEN_OPTIONS, supervisor),
		observer
	)
}

export function observeDocument(
	reference: DocumentReference,
	observer: SnapshotObserver<DocumentSnapshot>
): Unsubscribe {
	return superviseListener(
		reference.firestore,
		supervisor => onSnapshot(reference, LISTEN_OPTIONS, supervisor),
		observer
	)
}
