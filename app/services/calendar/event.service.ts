import { collection, doc, query, where } from 'firebase/firestore'

import type { Cursor, Page } from '@core/api/page'
import {
	type CalendarMonth,
	type EventCounts,
	getCalendarMonthPath
} from '@core/calendar/calendar-month'
import { type CalendarEvent, type EventType, getEventPath } from '@core/calendar/event'

import { fetchPage, fetchRecord } from '../firestore/documents'
import type { Session } from '../session/session'

export interface DayFilter {
	/** `YYYY-MM-DD` in Seoul. */
	date: string
	type: EventType | null
}

export async function fetchEventCounts(
	{ firestore }: Session,
	month: string
): Promise<EventCounts> {
	const calendarMonth = await fetchRecord<CalendarMonth>(
		doc(firestore, getCalendarMonthPath(month))
	)
	return calendarMonth?.eventCounts ?? {}
}

/** Conferences and talks by their start, and then job deadlines. */
export function fetchDayEvents(
	{ firestore }: Session,
	{ date, type }: DayFilter,
	cursor: Cursor | null
): Promise<Page<CalendarEvent>> {
	return fetchPage(
		query(
			collection(firestore, 'events'),
			where('dates', 'array-contains', date),
			...(type ? [where('type', '==', type)] : [])
		),
		{ orderBy: { sortGroup: 'asc', startsAt: 'asc' }, cursor }
	)
}

export function fetchEvent({ firestore }: Session, eventId: string): Promise<CalendarEvent | null> {
	return fetchRecord(doc(firestore, getEventPath(eventId)))
}
