// On iOS the module's newer API returns a `calendarItemIdentifier` as an event's id, but looks
// events up by `eventIdentifier`, so it cannot be relied on to find an entry again.
import * as Calendar from 'expo-calendar/legacy'
import { Platform } from 'react-native'

import type { EventDetails } from '@core/calendar/event'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import type { DeviceCalendar } from './device-calendar'

async function findWritableCalendar(): Promise<Calendar.Calendar | null> {
	// The module rejects when the phone has no calendar that accepts new events.
	if (Platform.OS === 'ios') return Calendar.getDefaultCalendarAsync().catch(() => null)

	// Android has no default calendar, only a primary one for each account.
	const calendars = (await Calendar.getCalendarsAsync()).filter(
		calendar => calendar.allowsModifications && calendar.isVisible
	)
	return calendars.find(calendar => calendar.isPrimary) ?? calendars[0] ?? null
}

/** The module rejects for an absent entry, with a different error on each platform. */
function findEntry(entryId: string): Promise<Calendar.Event | null> {
	return Calendar.getEventAsync(entryId).catch(() => null)
}

function toEntryFields(event: EventDetails): Partial<Calendar.Event> {
	return {
		title: event.title,
		location: event.place,
		notes: `${event.description}\n\n${event.url}`.trim(),
		startDate: new Date(event.startsAt),
		endDate: new Date(event.endsAt),
		timeZone: SEOUL_TIME_ZONE
	}
}

export const expoDeviceCalendar: DeviceCalendar = {
	requestPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,
	async addEntry(event) {
		const calendar = await findWritableCalendar()
		return calendar && Calendar.createEventAsync(calendar.id, toEntryFields(event))
	},
	hasEntry: async entryId => (await findEntry(entryId)) !== null,
	async updateEntry(entryId, event) {
		const entry = await findEntry(entryId)
		if (!entry) return
		// An update without `alarms` removes those that the user added in the calendar app.
		await Calendar.updateEventAsync(entryId, {
			...toEntryFields(event),
			alarms: entry.alarms ?? []
		})
	},
	async removeEntry(entryId) {
		if (await findEntry(entryId)) await Calendar.deleteEventAsync(entryId)
	}
}
