import { getBackoffDelayMs } from '@core/async/timers'

export interface ValueObserver<Value> {
	onValue(value: Value): void
	onError(error: unknown): void
	/** Called in place of `onValue` for a snapshot from the SDK's cache, which may be incomplete. */
	onCachedSnapshot?(): void
}

export type Subscribe<Value> = (observer: ValueObserver<Value>) => () => void

/** Firestore ends a listener at its first error. This subscribes again, with backoff, until `signal` aborts. */
export function maintainListener<Value>(
	signal: AbortSignal,
	subscribe: Subscribe<Value>,
	observer: ValueObserver<Value>
): void {
	let failureCount = 0
	let retryTimer: ReturnType<typeof setTimeout> | undefined
	let unsubscribe: () => void

	function startListener(): void {
		unsubscribe = subscribe({
			...observer,
			onValue(value) {
				failureCount = 0
				observer.onValue(value)
			},
			onError(error) {
				retryTimer = setTimeout(startListener, getBackoffDelayMs(++failureCount))
				observer.onError(error)
			}
		})
	}

	if (signal.aborted) return
	startListener()
	signal.addEventListener('abort', () => {
		clearTimeout(retryTimer)
		unsubscribe()
	})
}
