import type { KeyValueStore } from '@/libs/device/key-value-store'
import type { ReminderNotification, ReminderScheduler } from '@/libs/device/reminder-scheduler'

/** The permission is refused while this holds `denied`. */
export const FAKE_REMINDER_PERMISSION_KEY = 'fakeReminderPermission'

export interface FakeReminderScheduler extends ReminderScheduler {
	listNotifications(): ReminderNotification[]
}

/** Records what is scheduled, and shows nothing. */
export function createFakeReminderScheduler(keyValueStore: KeyValueStore): FakeReminderScheduler {
	const notificationsByEventId = new Map<string, ReminderNotification>()
	return {
		requestPermission: async () =>
			(await keyValueStore.getItem(FAKE_REMINDER_PERMISSION_KEY)) !== 'denied',
		async scheduleNotification(notification) {
			notificationsByEventId.set(notification.eventId, notification)
		},
		async cancelNotification(eventId) {
			notificationsByEventId.delete(eventId)
		},
		listNotifications: () => [...notificationsByEventId.values()]
	}
}
