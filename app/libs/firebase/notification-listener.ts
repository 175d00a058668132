import { onAuthStateChanged } from 'firebase/auth'
import {
	type Firestore,
	type Query,
	collection,
	limit,
	onSnapshot,
	orderBy,
	query
} from 'firebase/firestore'

import { LIMITS } from '@core/limits'
import { type PushPayload, pushPayloadSchema } from '@core/notifications/notification'

import type { PushListener } from '../device/push-gateway'
import type { FirebaseClients } from './firebase-clients'
import { type ValueObserver, maintainListener } from './maintain-listener'

/** The bell and the push gateway listen to this same query, so the SDK reads it once for both. */
export function createRecentNotificationsQuery(firestore: Firestore, userId: string): Query {
	return query(
		collection(firestore, 'users', userId, 'notifications'),
		orderBy('createdAt', 'desc'),
		limit(LIMITS.pageSize)
	)
}

function observeUserPushes(
	firestore: Firestore,
	userId: string,
	observer: ValueObserver<PushPayload>
): () => void {
	let hasServerSnapshot = false

	return onSnapshot(
		createRecentNotificationsQuery(firestore, userId),
		{ includeMetadataChanges: true },
		{
			next(snapshot) {
				// The first server snapshot is history, not new pushes.
				const changes = hasServerSnapshot ? snapshot.docChanges() : []
				hasServerSnapshot ||= !snapshot.metadata.fromCache
				for (const change of changes) {
					const payload = pushPayloadSchema.safeParse(change.doc.data())
					if (change.type !== 'removed' && payload.success) observer.onValue(payload.data)
				}
			},
			error: observer.onError
		}
	)
}

/** Reports each notification that the server writes for the signed-in user from now on. */
export function observePushes(
	{ auth, firestore }: FirebaseClients,
	listener: PushListener
): () => void {
	let controller = new AbortController()
	const stopObservingAuth = onAuthStateChanged(auth, authUser => {
		controller.abort()
		if (!authUser) return
		controller = new AbortController()
		maintainListener<PushPayload>(
			controller.signal,
			observer => observeUserPushes(firestore, authUser.uid, observer),
			// The notification list shows the errors of this query.
			{ onValue: listener, onError: () => undefined }
		)
	})

	return () => {
		stopObservingAuth()
		controller.abort()
	}
}
