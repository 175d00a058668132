import type { EventDetails } from '@core/calendar/event'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@core/time/durations'

import type { Session } from '../session/session'
import { fetchEvent } from './event.service'

export const LEAD_TIMES_MS = {
	tenMinutes: 10 * MINUTE_MS,
	oneHour: HOUR_MS,
	oneDay: DAY_MS,
	oneWeek: 7 * DAY_MS
}
export type LeadTime = keyof typeof LEAD_TIMES_MS

const STORAGE_KEY_PREFIX = 'eventReminder/'
const COPIED_FIELDS = ['title', 'startsAt', 'endsAt', 'place', 'description', 'url'] as const

/** The system drops a notification whose time has passed. */
const MIN_NOTIFICATION_DELAY_MS = 5 * SECOND_MS

/** What this phone holds for one event. It never leaves the device. */
export interface Reminder {
	/** The event as it was when the notification and the calendar entry were written. */
	event: EventDetails
	notification: { leadTime: LeadTime; notifyAt: number } | null
	calendarEntryId: string | null
}

/** Returns a notification's body in the user's language. */
export type DescribeEvent = (event: EventDetails) => string

/** The lead times that are still ahead for `event`. */
export function listLeadTimes({ startsAt }: EventDetails): LeadTime[] {
	const leadTimes = Object.keys(LEAD_TIMES_MS) as LeadTime[]
	return leadTimes.filter(leadTime => startsAt - LEAD_TIMES_MS[leadTime] > Date.now())
}

function readReminder({ storage }: Session, eventId: string): Promise<Reminder | null> {
	return storage.readValue(STORAGE_KEY_PREFIX + eventId)
}

async function updateReminder(
	session: Session,
	event: EventDetails,
	changes: Partial<Reminder>
): Promise<void> {
	const key = STORAGE_KEY_PREFIX + event.id
	const stored = await readReminder(session, event.id)
	const reminder: Reminder = {
		event,
		notification: null,
		calendarEntryId: null,
		...stored,
		...changes
	}
	if (reminder.notification || reminder.calendarEntryId)
		await session.storage.writeValue(key, reminder)
	else await session.storage.removeValue(key)
}

export async function listReminders({ storage }: Session): Promise<Reminder[]> {
	const keys = await storage.listKeys(STORAGE_KEY_PREFIX)
	const reminders = await Promise.all(keys.map(key => storage.readValue<Reminder>(key)))
	return reminders.filter(reminder => reminder !== null)
}

export async function setNotification(
	session: Session,
	event: EventDetails,
	{ leadTime, body }: { leadTime: LeadTime; body: string }
): Promise<void> {
	const notifyAt = Math.max(
		event.startsAt - LEAD_TIMES_MS[leadTime],
		Date.now() + MIN_NOTIFICATION_DELAY_MS
	)
	await session.reminderScheduler.scheduleNotification({
		eventId: event.id,
		title: event.title,
		body,
		notifyAt
	})
	await updateReminder(session, event, { notification: { leadTime, notifyAt } })
}

export async function removeNotification(session: Session, event: EventDetails): Promise<void> {
	await session.reminderScheduler.cancelNotification(event.id)
	await updateReminder(session, event, { notification: null })
}

/** Resolves to false when the phone has no writable calendar. */
export async function addCalendarEntry(session: Session, event: EventDetails): Promise<boolean> {
	const calendarEntryId = await session.deviceCalendar.addEntry(event)
	await updateReminder(session, event, { calendarEntryId })
	return calendarEntryId !== null
}

export async function removeCalendarEntry(session: Session, event: EventDetails): Promise<void> {
	const entryId = (await readReminder(session, event.id))?.calendarEntryId
	if (entryId) await session.deviceCalendar.removeEntry(entryId)
	await updateReminder(session, event, { calendarEntryId: null })
}

async function applyEventChange(
	session: Session,
	reminder: Reminder,
	event: EventDetails,
	body: string
): Promise<void> {
	const { notification, calendarEntryId } = reminder
	if (calendarEntryId) await session.deviceCalendar.updateEntry(calendarEntryId, event)
	if (notification && event.startsAt > Date.now()) {
		await setNotification(session, event, { leadTime: notification.leadTime, body })
	} else {
		await removeNotification(session, event)
	}
	await updateReminder(session, event, { event })
}

async function syncReminder(
	session: Session,
	eventId: string,
	describeEvent: DescribeEvent
): Promise<void> {
	const event = await fetchEvent(session, eventId)
	// Read after the request, since the user may have changed the reminder meanwhile.
	const reminder = await readReminder(session, eventId)
	if (!reminder) return

	if (!event) {
		await removeNotification(session, reminder.event)
		return removeCalendarEntry(session, reminder.event)
	}
	if (COPIED_FIELDS.some(field => event[field] !== reminder.event[field])) {
		await applyEventChange(session, reminder, event, describeEvent(event))
	}
	// The entry of a past event stays in the phone's calendar, as the user's own history.
	if (event.endsAt < Date.now()) return session.storage.removeValue(STORAGE_KEY_PREFIX + eventId)

	const { calendarEntryId } = reminder
	if (calendarEntryId && !(await session.deviceCalendar.hasEntry(calendarEntryId))) {
		await updateReminder(session, event, { calendarEntryId: null })
	}
}

/** Follows events that were edited, cancelled or have ended, and entries deleted in the calendar app. */
export async function syncReminders(session: Session, describeEvent: DescribeEvent): Promise<void> {
	const reminders = await listReminders(session)
	await Promise.all(reminders.map(({ event }) => syncReminder(session, event.id, describeEvent)))
}
