import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore'

import { getCalendarMonthPath, getMonth } from '@core/calendar/calendar-month'
import { type CalendarEvent, getEventPath } from '@core/calendar/event'

/** Adds `delta` to the counts of the dates that `event` covers and `counterpart` does not. */
function adjustEventCounts(
	firestore: Firestore,
	transaction: Transaction,
	event: CalendarEvent,
	{ counterpart, delta }: { counterpart: CalendarEvent | null; delta: 1 | -1 }
): void {
	const sharedDates = counterpart?.type === event.type ? counterpart.dates : []
	const changedDates = event.dates.filter(date => !sharedDates.includes(date))

	for (const month of new Set(changedDates.map(getMonth))) {
		const eventCounts = Object.fromEntries(
			changedDates
				.filter(date => getMonth(date) === month)
				.map(date => [date, { [event.type]: FieldValue.increment(delta) }])
		)
		const reference = firestore.doc(getCalendarMonthPath(month))
		transaction.set(reference, { eventCounts }, { merge: true })
	}
}

/**
 * Replaces `previous` with `next`, where null means absent, and keeps the month summaries in step.
 * It reads nothing, so concurrent writers do not contend for a month's document.
 */
export function writeEvent(
	firestore: Firestore,
	transaction: Transaction,
	previous: CalendarEvent | null,
	next: CalendarEvent | null
): void {
	if (previous) {
		adjustEventCounts(firestore, transaction, previous, { counterpart: next, delta: -1 })
		if (!next) transaction.delete(firestore.doc(getEventPath(previous.id)))
	}
	if (next) {
		adjustEventCounts(firestore, transaction, next, { counterpart: previous, delta: 1 })
		transaction.set(firestore.doc(getEventPath(next.id)), next)
	}
}
