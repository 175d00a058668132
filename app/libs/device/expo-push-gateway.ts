import * as Notifications from 'expo-notifications'

import { getNotificationId, pushPayloadSchema } from '@core/notifications/notification'

import type { FirebaseClients } from '../firebase/firebase-clients'
import { observePushes } from '../firebase/notification-listener'
import type { PushGateway, PushListener } from './push-gateway'

export const NOTIFICATION_CHANNEL_ID = 'default'

/** Resolves to whether notifications are allowed. The system prompts only if it still may. */
export async function requestNotificationPermission(): Promise<boolean> {
	// Android 13 shows the permission prompt only once a channel exists.
	await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
		name: 'Wardroom',
		importance: Notifications.AndroidImportance.HIGH
	})
	// The status cannot gate the request: Android 13 reports `denied` before the first prompt.
	return (await Notifications.requestPermissionsAsync()).granted
}

function observeOpenedNotifications(listener: PushListener): () => void {
	function handleResponse(response: Notifications.NotificationResponse | null): void {
		const payload = pushPayloadSchema.safeParse(response?.notification.request.content.data)
		if (!payload.success) return
		// Otherwise the next subscriber would open the same notification again.
		Notifications.clearLastNotificationResponse()
		listener(payload.data)
	}

	handleResponse(Notifications.getLastNotificationResponse())
	const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
	return () => subscription.remove()
}

/** With no push vendor, pushes arrive over Firestore while the app runs, and the token is the user's id. */
export function createExpoPushGateway(firebase: FirebaseClients): PushGateway {
	// Android allows a second prompt, and closing the first one makes the app register again.
	let permissionRequest: Promise<boolean> | undefined

	return {
		async register() {
			Notifications.setNotificationHandler({
				handleNotification: () =>
					Promise.resolve({
						shouldShowBanner: true,
						shouldShowList: true,
						shouldPlaySound: true,
						shouldSetBadge: false
					})
			})
			permissionRequest ??= requestNotificationPermission()
			await Promise.all([permissionRequest, firebase.auth.authStateReady()])
			const { granted } = await Notifications.getPermissionsAsync()
			return granted ? (firebase.auth.currentUser?.uid ?? null) : null
		},
		onReceive: listener => observePushes(firebase, listener),
		async presentNotification(payload, title) {
			await Notifications.scheduleNotificationAsync({
				identifier: getNotificationId(payload),
				content: { title, data: payload, sound: true },
				trigger: { channelId: NOTIFICATION_CHANNEL_ID }
			})
		},
		onOpen: observeOpenedNotifications,
		async unregister() {
			await Promise.all([
				Notifications.dismissAllNotificationsAsync(),
				Notifications.cancelAllScheduledNotificationsAsync()
			])
		}
	}
}
