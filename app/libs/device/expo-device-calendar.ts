import * as Calendar from 'expo-calendar'
import { Platform } from 'react-native'

import type { EventDetails } from '@core/calendar/event'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import type { DeviceCalendar } from './device-calendar'

async function findWritableCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
	if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync()

	// Android has no default calendar, only a primary one for each account.
	const calendars = (await Calendar.getCalendars()).filter(
		calendar => calendar.allowsModifications && calendar.isVisible
	)
	return calendars.find(calendar => calendar.isPrimary) ?? calendars[0]
}

/** The module rejects for an absent entry, with a different error on each platform. */
function findEntry(entryId: string): Promise<Calendar.ExpoCalendarEvent | null> {
	return Calendar.ExpoCalendarEvent.get(entryId).catch(() => null)
}

function toEntryFields(event: EventDetails): Partial<Calendar.ModifiableEventProperties> {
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
	// Write-only access would not allow an entry to be updated or removed.
	requestPermission: async () => (await Calendar.requestCalendarPermissions()).granted,
	async addEntry(event) {
		const calendar = await findWritableCalendar()
		return calendar ? (await calendar.createEvent(toEntryFields(event))).id : null
	},
	hasEntry: async entryId => (await findEntry(entryId)) !== null,
	async updateEntry(entryId, event) {
		const entry = await findEntry(entryId)
		await entry?.update(toEntryFields(event))
	},
	async removeEntry(entryId) {
		const entry = await findEntry(entryId)
		await entry?.delete()
	}
}
