import type { EventType } from './event'

/** By `YYYY-MM-DD` date. A count stays as 0 after its last event is removed. */
export type EventCounts = Record<string, Partial<Record<EventType, number>>>

/** `calendarMonths/{YYYY-MM}`: the one document behind a month's dots, however many events it has. */
export interface CalendarMonth {
	eventCounts: EventCounts
}

export function getCalendarMonthPath(month: string): string {
	return `calendarMonths/${month}`
}

/** Returns the `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonth(date: string): string {
	return date.slice(0, 7)
}
