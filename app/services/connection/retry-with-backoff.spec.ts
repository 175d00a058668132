import { createStore } from 'zustand/vanilla'

import { ApiError } from '@core/api/api-error'
import { waitForDelay } from '@core/async/timers'

import { retryWithBackoff } from './retry-with-backoff'

function startFailingOperation({ code = 'unavailable', attemptDurationMs = 0 } = {}) {
	const connection = createStore(() => ({ isNetworkConnected: false, isServerReachable: true }))
	const controller = new AbortController()
	const attemptTimes = []
	async function runAttempt() {
		attemptTimes.push(Date.now())
		if (attemptDurationMs > 0) await waitForDelay(attemptDurationMs)
		throw new ApiError(code, 'The attempt failed')
	}
	const failure = retryWithBackoff(runAttempt, { connection, signal: controller.signal }).catch(
		error => error
	)
	return { connection, controller, attemptTimes, failure }
}

describe('retryWithBackoff', () => {
	beforeEach(() => jest.useFakeTimers({ now: 0 }))
	afterEach(() => jest.useRealTimers())

	it('waits 2, 4, 8 s and so on, capped at 60 s', async () => {
		const { attemptTimes } = startFailingOperation()

		await jest.advanceTimersByTimeAsync(182_000)

		expect(attemptTimes).toEqual([0, 2000, 6000, 14_000, 30_000, 62_000, 122_000, 182_000])
	})

	it('retries at once on reconnect', async () => {
		const { attemptTimes, connection } = startFailingOperation()
		await jest.advanceTimersByTimeAsync(500)

		connection.setState({ isNetworkConnected: true })
		await jest.advanceTimersByTimeAsync(0)

		expect(attemptTimes).toEqual([0, 500])
	})

	it('retries at once when the reconnect came during the failed attempt', async () => {
		const { attemptTimes, connection } = startFailingOperation({ attemptDurationMs: 500 })

		connection.setState({ isNetworkConnected: true })
		await jest.advanceTimersByTimeAsync(510)

		expect(attemptTimes).toHaveLength(2)
	})

	it('does not retry a refusal', async () => {
		const { failure } = startFailingOperation({ code: 'permission-denied' })

		expect(await failure).toMatchObject({ code: 'permission-denied' })
	})

	it('rejects with the last error and leaves no timer when aborted', async () => {
		const { controller, failure } = startFailingOperation()
		await jest.advanceTimersByTimeAsync(500)

		controller.abort()

		expect(await failure).toMatchObject({ code: 'unavailable' })
		expect(jest.getTimerCount()).toBe(0)
	})
})
