import { createStore } from 'zustand/vanilla'

import { HOUR_MS } from '@core/time/durations'

import { startWhisperCountdown } from './whisper-countdown'

beforeEach(() => jest.useFakeTimers())

async function openTenSecondWhisper(clockOffsetMs) {
	const callApi = jest.fn(async () => ({
		serverTime: Date.now() + clockOffsetMs,
		expiresAt: Date.now() + clockOffsetMs + 10_000
	}))
	const session = {
		callApi,
		connection: createStore(() => ({})),
		signal: new AbortController().signal
	}
	await startWhisperCountdown(session, 'conversation', jest.fn()).openWhisper('message')
	callApi.mockClear()
	return callApi
}

it.each([HOUR_MS, -HOUR_MS])(
	'purges 10 s after opening when the server clock differs by %i ms',
	async clockOffsetMs => {
		const callApi = await openTenSecondWhisper(clockOffsetMs)

		await jest.advanceTimersByTimeAsync(9999)
		expect(callApi).not.toHaveBeenCalled()
		await jest.advanceTimersByTimeAsync(1)

		expect(callApi.mock.calls).toEqual([['purgeWhispers', { conversationId: 'conversation' }]])
	}
)

it('purges within a second of waking from a sleep past the expiry', async () => {
	const callApi = await openTenSecondWhisper(0)

	jest.setSystemTime(Date.now() + HOUR_MS)
	await jest.advanceTimersByTimeAsync(1000)

	expect(callApi).toHaveBeenCalledWith('purgeWhispers', { conversationId: 'conversation' })
})
