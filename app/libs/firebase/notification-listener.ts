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
import { pushPayloadSchema } from '@core/notifications/notification'

import type { PushListener } from '../device/push-gateway'
import type { FirebaseClients } from './firebase-clients'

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
	listener: PushListener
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
					if (change.type !== 'removed' && payload.success) listener(payload.data)
				}
			},
			// Rules refuse this query only for a revoked sign-in, which the session handles.
			error: () => undefined
		}
	)
}

/** Reports each notification that the server writes for the signed-in user from now on. */
export function observePushes(
	{ auth, firestore }: FirebaseClients,
	listener: PushListener
): () => void {
	let stopObservingUser: (() => void) | undefined
	const stopObservingAuth = onAuthStateChanged(auth, authUser => {
		stopObservingUser?.()
		stopObservingUser = authUser
			? observeUserPushes(firestore, authUser.uid, listener)
			: undefined
	})

	return () => {
		stopObservingAuth()
		stopObservingUser?.()
	}
}
