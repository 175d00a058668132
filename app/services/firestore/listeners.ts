import {
	type DocumentReference,
	type Query,
	type Unsubscribe,
	onSnapshot
} from 'firebase/firestore'

import { toRecord } from '@core/api/page'

export interface ValueObserver<Value> {
	onValue(value: Value): void
	onError(error: unknown): void
	/** Called in place of `onValue` for a snapshot from the SDK's cache, which may be incomplete. */
	onCachedSnapshot?(): void
}

// Without metadata changes, a server snapshot equal to the cached one would not be reported.
const LISTEN_OPTIONS = { includeMetadataChanges: true }

export function observeRecord<Item>(
	reference: DocumentReference,
	observer: ValueObserver<Item | null>
): Unsubscribe {
	return onSnapshot(reference, LISTEN_OPTIONS, {
		next(snapshot) {
			if (snapshot.metadata.fromCache) observer.onCachedSnapshot?.()
			else observer.onValue(snapshot.exists() ? toRecord<Item>(snapshot) : null)
		},
		error: observer.onError
	})
}

export function observeRecords<Item>(
	observedQuery: Query,
	observer: ValueObserver<Item[]>
): Unsubscribe {
	return onSnapshot(observedQuery, LISTEN_OPTIONS, {
		next(snapshot) {
			if (snapshot.metadata.fromCache) observer.onCachedSnapshot?.()
			else observer.onValue(snapshot.docs.map(toRecord<Item>))
		},
		error: observer.onError
	})
}
