import type { DocumentReference, Query, Unsubscribe } from 'firebase/firestore'

import { toRecord } from '@core/api/page'

import type { ValueObserver } from '@/libs/firebase/maintain-listener'

import { observeDocument, observeQuery } from '../connection/firestore-streams'

export function observeRecord<Item>(
	reference: DocumentReference,
	observer: ValueObserver<Item | null>
): Unsubscribe {
	return observeDocument(reference, {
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
	return observeQuery(observedQuery, {
		next(snapshot) {
			if (snapshot.metadata.fromCache) observer.onCachedSnapshot?.()
			else observer.onValue(snapshot.docs.map(toRecord<Item>))
		},
		error: observer.onError
	})
}
