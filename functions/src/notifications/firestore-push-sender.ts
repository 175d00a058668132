import type { Firestore } from 'firebase-admin/firestore'

import { getNotificationId } from '@core/notifications/notification'

import type { PushSender } from '../platform/context'
import { retryOnConflict } from '../platform/retry-on-conflict'

/** Delivers a push as a document, which the running app observes and the notification list shows. */
export function createFirestorePushSender(firestore: Firestore): PushSender {
	return {
		send(userId, payload) {
			const reference = firestore.doc(
				`users/${userId}/notifications/${getNotificationId(payload)}`
			)

			return retryOnConflict(async () => {
				const snapshot = await reference.get()
				if (!snapshot.exists) await reference.create(payload)
				else if (snapshot.get('createdAt') < payload.createdAt) {
					await reference.update(payload, { lastUpdateTime: snapshot.updateTime })
				}
			})
		}
	}
}
