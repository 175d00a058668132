import type { PushPayload } from '@core/notifications/notification'

export type PushListener = (payload: PushPayload) => void

export interface PushGateway {
	/** Requests the permission on the first call. Resolves to null when it is denied. */
	register(): Promise<string | null>
	/** Reports each push to the signed-in account until the returned function is called. */
	onReceive(listener: PushListener): () => void
	/** Shows a received push in the system's notification area. */
	presentNotification(payload: PushPayload, title: string): Promise<void>
	/** Reports each tapped notification, including the one that launched the app. */
	onOpen(listener: PushListener): () => void
	/** Removes the notifications that this device shows or has scheduled. */
	unregister(): Promise<void>
}
