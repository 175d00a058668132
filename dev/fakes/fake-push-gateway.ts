import type { PushPayload } from '@core/notifications/notification'

import type { PushGateway, PushListener } from '@/libs/device/push-gateway'
import type { FirebaseClients } from '@/libs/firebase/firebase-clients'
import { observePushes } from '@/libs/firebase/notification-listener'

export interface FakePushGateway extends PushGateway {
	/** Every push that reached a listener, oldest first. */
	receivedPushes: PushPayload[]
	/** What the notification area shows, oldest first. */
	presentedNotifications: { payload: PushPayload; title: string }[]
	/** True from a granted `register` until `unregister`. */
	isRegistered(): boolean
	setPermissionGranted(isGranted: boolean): void
	emitReceive(payload: PushPayload): void
	/** Taps a notification. Before the app listens, this is the tap that launches it. */
	emitOpen(payload: PushPayload): void
}

/** Delivers the server's pushes as the Expo gateway does, without showing a notification. */
export function createFakePushGateway(firebase: FirebaseClients): FakePushGateway {
	const receivedPushes: PushPayload[] = []
	const presentedNotifications: FakePushGateway['presentedNotifications'] = []
	const receiveListeners = new Set<PushListener>()
	const openListeners = new Set<PushListener>()
	let launchPayload: PushPayload | null = null
	let stopObserving: () => void
	let isPermissionGranted = true
	let isRegistered = false

	function emitReceive(payload: PushPayload): void {
		if (receiveListeners.size > 0) receivedPushes.push(payload)
		for (const listener of receiveListeners) listener(payload)
	}

	function emitOpen(payload: PushPayload): void {
		launchPayload = openListeners.size === 0 ? payload : null
		for (const listener of openListeners) listener(payload)
	}

	return {
		receivedPushes,
		presentedNotifications,
		emitReceive,
		emitOpen,
		isRegistered: () => isRegistered,
		setPermissionGranted(isGranted) {
			isPermissionGranted = isGranted
		},
		async register() {
			isRegistered = isPermissionGranted
			return isRegistered ? 'fake-push-token' : null
		},
		async unregister() {
			isRegistered = false
			presentedNotifications.length = 0
		},
		async presentNotification(payload, title) {
			presentedNotifications.push({ payload, title })
		},
		onReceive(listener) {
			if (receiveListeners.size === 0) stopObserving = observePushes(firebase, emitReceive)
			receiveListeners.add(listener)
			return () => {
				receiveListeners.delete(listener)
				if (receiveListeners.size === 0) stopObserving()
			}
		},
		onOpen(listener) {
			openListeners.add(listener)
			if (launchPayload) emitOpen(launchPayload)
			return () => openListeners.delete(listener)
		}
	}
}
