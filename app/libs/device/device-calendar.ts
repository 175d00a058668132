import type { EventDetails } from '@core/calendar/event'

/** The phone's own calendar. An entry is its copy of one of our events. */
export interface DeviceCalendar {
	/** Resolves to whether access is allowed. */
	requestPermission(): Promise<boolean>
	/** Resolves to the entry's id, or to null when the phone has no writable calendar. */
	addEntry(event: EventDetails): Promise<string | null>
	/** False once the user has deleted the entry or withdrawn the permission. It never prompts. */
	hasEntry(entryId: string): Promise<boolean>
	updateEntry(entryId: string, event: EventDetails): Promise<void>
	/** Succeeds when the entry is already absent. */
	removeEntry(entryId: string): Promise<void>
}
