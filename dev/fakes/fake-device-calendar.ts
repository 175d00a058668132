import type { EventDetails } from '@core/calendar/event'
import { createId } from '@core/id'

import type { DeviceCalendar } from '@/libs/device/device-calendar'
import type { KeyValueStore } from '@/libs/device/key-value-store'

/** The permission is refused while this holds `denied`. */
export const FAKE_CALENDAR_PERMISSION_KEY = 'fakeCalendarPermission'

const ENTRY_ID_PREFIX = 'fakeCalendarEntry/'

export interface FakeDeviceCalendar extends DeviceCalendar {
	listEntries(): Promise<(EventDetails & { entryId: string })[]>
}

export function createFakeDeviceCalendar(keyValueStore: KeyValueStore): FakeDeviceCalendar {
	function writeEntry(entryId: string, event: EventDetails): Promise<void> {
		return keyValueStore.setItem(entryId, JSON.stringify({ ...event, entryId }))
	}

	return {
		requestPermission: async () =>
			(await keyValueStore.getItem(FAKE_CALENDAR_PERMISSION_KEY)) !== 'denied',
		async addEntry(event) {
			const entryId = ENTRY_ID_PREFIX + createId()
			await writeEntry(entryId, event)
			return entryId
		},
		hasEntry: async entryId => (await keyValueStore.getItem(entryId)) !== null,
		updateEntry: writeEntry,
		removeEntry: entryId => keyValueStore.removeItem(entryId),
		async listEntries() {
			const keys = await keyValueStore.getAllKeys()
			const entries = await Promise.all(
				keys
					.filter(key => key.startsWith(ENTRY_ID_PREFIX))
					.map(key => keyValueStore.getItem(key))
			)
			return entries.flatMap(entry => (entry ? JSON.parse(entry) : []))
		}
	}
}
