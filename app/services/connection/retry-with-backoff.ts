import { isConnectionError } from '@core/api/api-error'
import { getBackoffDelayMs } from '@core/async/timers'

import { type Connection, subscribeToReconnect } from './connection.service'

export interface RetryOptions {
	connection: Connection
	signal: AbortSignal
	/** The default retries connection errors only. */
	shouldRetry?: (error: unknown) => boolean
	/** Called with each error that will be retried, before the delay. */
	onRetry?: (error: unknown) => void
}

/** Resolves after `delayMs`, or earlier on a reconnect or an abort. */
function waitForRetry(delayMs: number, { connection, signal }: RetryOptions): Promise<void> {
	return new Promise(resolve => {
		const timer = setTimeout(endWait, delayMs)
		const unsubscribe = subscribeToReconnect(connection, endWait)
		signal.addEventListener('abort', endWait)

		function endWait(): void {
			clearTimeout(timer)
			unsubscribe()
			signal.removeEventListener('abort', endWait)
			resolve()
		}
	})
}

/**
 * Runs `runAttempt` until it succeeds, waiting 2, 4, 8 s and so on up to 60 s between attempts,
 * and not at all after a reconnect. Once `signal` aborts, it rejects with the last error.
 */
export async function retryWithBackoff<Result>(
	runAttempt: () => Promise<Result>,
	options: RetryOptions
): Promise<Result> {
	const { connection, signal, shouldRetry = isConnectionError, onRetry } = options

	for (let attemptCount = 1; ; attemptCount++) {
		let delayMs = getBackoffDelayMs(attemptCount)
		// An attempt that began before a reconnect can fail after it.
		const unsubscribe = subscribeToReconnect(connection, () => {
			delayMs = 0
		})
		try {
			return await runAttempt()
		} catch (error) {
			if (signal.aborted || !shouldRetry(error)) throw error
			onRetry?.(error)
			await waitForRetry(delayMs, options)
			if (options.signal.aborted) throw error
		} finally {
			unsubscribe()
		}
	}
}
