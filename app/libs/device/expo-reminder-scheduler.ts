import * as Notifications from 'expo-notifications'

import { type PushPayload, getNotificationId } from '@core/notifications/notification'

import { NOTIFICATION_CHANNEL_ID, requestNotificationPermission } from './expo-push-gateway'
import type { ReminderScheduler } from './reminder-scheduler'

export const expoReminderScheduler: ReminderScheduler = {
	requestPermission: requestNotificationPermission,
	async scheduleNotification({ eventId, title, body, notifyAt }) {
		const payload: PushPayload = {
			kind: 'eventReminder',
			targetId: eventId,
			createdAt: notifyAt
		}
		await Notifications.scheduleNotificationAsync({
			identifier: getNotificationId(payload),
			content: { title, body, data: payload, sound: true },
			trigger: {
				type: Notifications.SchedulableTriggerInputTypes.DATE,
				date: notifyAt,
				channelId: NOTIFICATION_CHANNEL_ID
			}
		})
	},
	cancelNotification: eventId =>
		Notifications.cancelScheduledNotificationAsync(
			getNotificationId({ kind: 'eventReminder', targetId: eventId })
		)
}
