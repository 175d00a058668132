import { DAY_MS, HOUR_MS } from './durations'

export const SEOUL_TIME_ZONE = 'Asia/Seoul'

// Korea has no daylight saving time, so a fixed offset is exact.
const SEOUL_OFFSET_MS = 9 * HOUR_MS

/** Returns the `YYYY-MM-DD` date in Seoul at `time`, whatever the device's zone. */
export function getSeoulDate(time: number): string {
	return new Date(time + SEOUL_OFFSET_MS).toISOString().slice(0, 10)
}

/** Returns the first millisecond of the `YYYY-MM-DD` date in Seoul. */
export function getSeoulDayStart(date: string): number {
	return Date.parse(`${date}T00:00:00Z`) - SEOUL_OFFSET_MS
}

/** Returns the last millisecond of the `YYYY-MM-DD` date in Seoul. */
export function getSeoulDayEnd(date: string): number {
	return getSeoulDayStart(date) + DAY_MS - 1
}

export function addDays(date: string, dayCount: number): string {
	return getSeoulDate(getSeoulDayStart(date) + dayCount * DAY_MS)
}
