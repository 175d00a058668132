import type { Formatters } from '../i18n/format'
import { SEOUL_TIME_ZONE } from '../time/seoul-date'
import { type EventPeriod, listEventDates } from './event'

export const SEOUL_SHORT_FORMAT = { style: 'short', timeZone: SEOUL_TIME_ZONE } as const

/** "09:00–18:00", or "15 Jan, 09:00 – 16 Jan, 18:00" for an event that spans days. Always Seoul time. */
export function formatEventTime(
	{ formatTime, formatDateTime }: Formatters,
	period: EventPeriod
): string {
	const times = [period.startsAt, period.endsAt]
	return listEventDates(period).length === 1
		? times.map(time => formatTime(time, SEOUL_SHORT_FORMAT)).join('–')
		: times.map(time => formatDateTime(time, SEOUL_SHORT_FORMAT)).join(' – ')
}
