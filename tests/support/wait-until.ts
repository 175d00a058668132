import { setTimeout as waitForDelay } from 'node:timers/promises'

/** Only a failing test waits this long, so it allows for a loaded machine and a cold function. */
export const WAIT_TIMEOUT_MS = 60_000

const MIN_POLL_INTERVAL_MS = 10
/** A check often queries the emulator, so fast polling would slow what it waits for. */
const MAX_POLL_INTERVAL_MS = 100

/**
 * Polls until `checkCondition` neither throws nor returns false or null, and returns its result.
 * A callback that only asserts returns undefined, which counts as met.
 */
export async function waitUntil<Result>(
	checkCondition: () => Result | false | null | Promise<Result | false | null>,
	timeoutMs = WAIT_TIMEOUT_MS
): Promise<Result> {
	// Created here, so that its stack names the caller.
	const timeoutError = new Error(`Not met within timeoutMs=${timeoutMs}: ${checkCondition}`)
	const deadline = Date.now() + timeoutMs

	for (let attemptCount = 1; ; attemptCount++) {
		try {
			const result = await checkCondition()
			if (result === false || result === null) throw timeoutError
			return result
		} catch (error) {
			if (Date.now() >= deadline) throw error
		}
		await waitForDelay(Math.min(attemptCount * MIN_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS))
	}
}
