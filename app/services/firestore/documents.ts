import {
	type DocumentReference,
	type Firestore,
	type Query,
	documentId,
	getCountFromServer,
	getDocFromServer,
	getDocsFromServer,
	limit,
	orderBy,
	query,
	startAfter
} from 'firebase/firestore'

import { ApiError } from '@core/api/api-error'
import { type Page, type PageRequest, getTieBreakDirection, toPage, toRecord } from '@core/api/page'
import { LIMITS } from '@core/limits'

import { type Connection, isOffline } from '../connection/connection.service'
import { awaitResponse } from '../connection/firestore-streams'

// Reads use the `FromServer` forms: offline, the plain forms resolve empty instead of failing.

export async function fetchRecord<Item>(reference: DocumentReference): Promise<Item | null> {
	const snapshot = await awaitResponse(reference.firestore, getDocFromServer(reference))
	return snapshot.exists() ? toRecord<Item>(snapshot) : null
}

export async function fetchRecords<Item>(boundedQuery: Query): Promise<Item[]> {
	const snapshot = await awaitResponse(boundedQuery.firestore, getDocsFromServer(boundedQuery))
	return snapshot.docs.map(toRecord<Item>)
}

export async function fetchCount(countedQuery: Query): Promise<number> {
	const snapshot = await awaitResponse(countedQuery.firestore, getCountFromServer(countedQuery))
	return snapshot.data().count
}

export async function fetchPage<Item>(
	filteredQuery: Query,
	request: PageRequest
): Promise<Page<Item>> {
	const { cursor, pageSize = LIMITS.pageSize } = request
	const pageQuery = query(
		filteredQuery,
		...Object.entries(request.orderBy).map(([field, direction]) => orderBy(field, direction)),
		orderBy(documentId(), getTieBreakDirection(request)),
		...(cursor ? [startAfter(...cursor)] : []),
		limit(pageSize + 1)
	)
	const snapshot = await awaitResponse(pageQuery.firestore, getDocsFromServer(pageQuery))
	return toPage<Item>(snapshot.docs, request, pageSize)
}

/** Fails at once when offline: the SDK would hold the write in memory and lose it at a restart. */
export async function commitWrite(
	{ connection, firestore }: { connection: Connection; firestore: Firestore },
	startWrite: () => Promise<void>
): Promise<void> {
	if (isOffline(connection.getState())) throw new ApiError('offline', 'Firestore is unreachable')
	await awaitResponse(firestore, startWrite())
}
