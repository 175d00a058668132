import { ApiError } from '../api/api-error'
import { MINUTE_MS, SECOND_MS } from '../time/durations'

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS

/** Returns 2, 4, 8 s and so on, capped at 60 s. `failureCount` starts at 1. */
export function getBackoffDelayMs(failureCount: number): number {
	return Math.min(2 ** failureCount * SECOND_MS, MINUTE_MS)
}

export function waitForDelay(delayMs: number): Promise<void> {
	return new Promise(resolve => setTimeout(resolve, delayMs))
}

/** Rejects with `unavailable` after `timeoutMs`. The underlying operation is not cancelled. */
export function applyTimeout<Result>(
	operation: Promise<Result>,
	timeoutMs = REQUEST_TIMEOUT_MS
): Promise<Result> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(
			() => reject(new ApiError('unavailable', `No response within timeoutMs=${timeoutMs}`)),
			timeoutMs
		)
		void operation.then(resolve, reject).finally(() => clearTimeout(timer))
	})
}
