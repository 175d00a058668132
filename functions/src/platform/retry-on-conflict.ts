import { GrpcStatus } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import { waitForDelay } from '@core/async/timers'

import { hasErrorCode } from './has-error-code'

const MAX_ATTEMPT_COUNT = 30
const JITTER_STEP_MS = 20

const CONFLICT_STATUSES: unknown[] = [
	GrpcStatus.ABORTED,
	GrpcStatus.ALREADY_EXISTS,
	GrpcStatus.FAILED_PRECONDITION,
	GrpcStatus.NOT_FOUND
]

/**
 * Optimistic concurrency for contended documents, where transactions wait on each other's locks.
 * `attemptWrite` reads, then commits with `create` or a `lastUpdateTime` precondition, and runs
 * again when another writer committed first.
 */
export async function retryOnConflict<Result>(
	attemptWrite: () => Promise<Result>
): Promise<Result> {
	for (let attemptCount = 1; ; attemptCount++) {
		try {
			return await attemptWrite()
		} catch (error) {
			if (!hasErrorCode(error, CONFLICT_STATUSES)) throw error
			if (attemptCount === MAX_ATTEMPT_COUNT) {
				console.error(`Write conflict after attemptCount=${attemptCount}`, error)
				throw new ApiError(
					'unavailable',
					`Write conflict after attemptCount=${attemptCount}`
				)
			}
			await waitForDelay(Math.random() * JITTER_STEP_MS * attemptCount)
		}
	}
}
