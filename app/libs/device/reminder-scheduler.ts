export interface ReminderNotification {
	eventId: string
	title: string
	body: string
	notifyAt: number
}

/** Local notifications, which the phone shows even while the app is closed. */
export interface ReminderScheduler {
	/** Resolves to whether notifications are allowed. */
	requestPermission(): Promise<boolean>
	/** Replaces the event's earlier notification. */
	scheduleNotification(notification: ReminderNotification): Promise<void>
	cancelNotification(eventId: string): Promise<void>
}
