import { SECOND_MS } from '@core/time/durations'

import { retryWithBackoff } from '../connection/retry-with-backoff'
import type { Session } from '../session/session'

/** Times one conversation's whispers by the server's clock, whatever the device's clock says. */
export interface WhisperCountdown {
	/** Converts a server time to this device's clock. Null until the server has told its time. */
	toDeviceTime(serverTime: number): number | null
	/** Starts the countdown and resolves to `expiresAt`. */
	openWhisper(messageId: string): Promise<number>
	/** Replaces the server times at which to purge. They stay scheduled after the timeline closes. */
	setExpiryTimes(expiryTimes: number[]): void
}

/** `onTick` runs at each expiry, and when the server's time becomes known. */
export function startWhisperCountdown(
	session: Session,
	conversationId: string,
	onTick: () => void
): WhisperCountdown {
	let clockOffsetMs: number | null = null
	let expiryTimes: number[] = []
	let lastPurgedTime = 0
	let timer: ReturnType<typeof setTimeout> | undefined

	function toDeviceTime(serverTime: number): number | null {
		return clockOffsetMs === null ? null : serverTime - clockOffsetMs
	}

	function scheduleNextExpiry(): void {
		clearTimeout(timer)
		const nextExpiryTime = Math.min(...expiryTimes.filter(time => time > lastPurgedTime))
		const deviceTime = toDeviceTime(nextExpiryTime)
		if (deviceTime === null || nextExpiryTime === Infinity || session.signal.aborted) return

		// Android's timers stop while the phone sleeps, so the clock is read every second.
		const delayMs = Math.min(deviceTime - Date.now(), SECOND_MS)
		timer = setTimeout(() => {
			if (Date.now() >= deviceTime) {
				lastPurgedTime = nextExpiryTime
				onTick()
				requestPurge()
			}
			scheduleNextExpiry()
		}, delayMs)
	}

	/** The response is already a little old, so a purge never reaches the server before its expiry. */
	function setServerTime(serverTime: number): void {
		clockOffsetMs = serverTime - Date.now()
		onTick()
		scheduleNextExpiry()
	}

	function requestPurge(): void {
		retryWithBackoff(() => session.callApi('purgeWhispers', { conversationId }), session).then(
			({ serverTime }) => {
				if (clockOffsetMs === null) setServerTime(serverTime)
			},
			// The server's scheduled purge removes whatever this request could not.
			() => undefined
		)
	}

	requestPurge()
	session.signal.addEventListener('abort', () => clearTimeout(timer))

	return {
		// A later, slower response must not bring back a whisper that has already expired here.
		toDeviceTime: serverTime => (serverTime <= lastPurgedTime ? 0 : toDeviceTime(serverTime)),
		async openWhisper(messageId) {
			const { expiresAt, serverTime } = await session.callApi('openWhisper', {
				conversationId,
				messageId
			})
			expiryTimes = [...expiryTimes, expiresAt]
			setServerTime(serverTime)
			return expiresAt
		},
		setExpiryTimes(times) {
			expiryTimes = times
			scheduleNextExpiry()
		}
	}
}
