import { applyTimeout, getBackoffDelayMs } from './timers'

it('backs off by 2, 4 and 8 seconds, up to 60', () => {
	expect([1, 2, 3, 5, 6, 5000].map(getBackoffDelayMs)).toEqual([
		2000, 4000, 8000, 32_000, 60_000, 60_000
	])
})

describe('applyTimeout', () => {
	beforeEach(() => jest.useFakeTimers())

	it('rejects as unavailable when the operation does not settle', async () => {
		const result = applyTimeout(new Promise(() => {}), 1000)

		jest.advanceTimersByTime(1000)

		await expect(result).rejects.toMatchObject({ code: 'unavailable' })
	})

	it('leaves no timer after the operation settles', async () => {
		await applyTimeout(Promise.resolve())
		await jest.advanceTimersByTimeAsync(0)

		expect(jest.getTimerCount()).toBe(0)
	})
})
