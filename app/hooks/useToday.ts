import { useSyncExternalStore } from 'react'

import { toCalendarDate } from '@core/i18n/format'
import { MINUTE_MS } from '@core/time/durations'

const POLL_INTERVAL_MS = MINUTE_MS

function subscribeToClock(onTick: () => void): () => void {
	const timer = setInterval(onTick, POLL_INTERVAL_MS)
	return () => clearInterval(timer)
}

/** Today as `YYYY-MM-DD` in `timeZone` (the device's by default). It follows midnight within a minute. */
export function useToday(timeZone?: string): string {
	return useSyncExternalStore(subscribeToClock, () => toCalendarDate(Date.now(), timeZone))
}
