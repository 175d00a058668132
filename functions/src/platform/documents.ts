import {
	type DocumentData,
	type DocumentReference,
	FieldPath,
	type Firestore,
	type Query,
	type QueryDocumentSnapshot,
	type Transaction,
	type UpdateData
} from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import { type Page, type PageRequest, getTieBreakDirection, toPage, toRecord } from '@core/api/page'
import { idSchema } from '@core/id'
import { LIMITS } from '@core/limits'

import { retryOnConflict } from './retry-on-conflict'

const BATCH_SIZE = 200

export async function findRecord<Item>(
	reference: DocumentReference,
	transaction?: Transaction
): Promise<Item | null> {
	const snapshot = await (transaction ? transaction.get(reference) : reference.get())
	return snapshot.exists ? toRecord<Item>(snapshot) : null
}

/** Throws `not-found` when the document does not exist. */
export async function getRecord<Item>(
	reference: DocumentReference,
	transaction?: Transaction
): Promise<Item> {
	const record = await findRecord<Item>(reference, transaction)
	if (!record) throw new ApiError('not-found', `No document exists at path=${reference.path}`)
	return record
}

/**
 * Reads `paths` in one round trip. The result has the same order, with null for an absent document.
 * Pass `fieldMask` for users and profiles, whose search terms are most of their size.
 */
export async function findRecords<Item>(
	firestore: Firestore,
	paths: string[],
	fieldMask?: (keyof Item & string)[]
): Promise<(Item | null)[]> {
	if (paths.length === 0) return []
	const snapshots = await firestore.getAll(...paths.map(path => firestore.doc(path)), {
		fieldMask
	})
	return snapshots.map(snapshot => (snapshot.exists ? toRecord<Item>(snapshot) : null))
}

export async function listRecords<Item>(query: Query, transaction?: Transaction): Promise<Item[]> {
	const snapshot = await (transaction ? transaction.get(query) : query.get())
	return snapshot.docs.map(toRecord<Item>)
}

export async function countRecords(query: Query): Promise<number> {
	const snapshot = await query.count().get()
	return snapshot.data().count
}

export async function readPage<Item>(query: Query, request: PageRequest): Promise<Page<Item>> {
	const { cursor, pageSize = LIMITS.pageSize } = request
	const sortFields = Object.entries(request.orderBy)
	if (
		cursor &&
		(cursor.length !== sortFields.length + 1 || !idSchema.safeParse(cursor.at(-1)).success)
	) {
		throw new ApiError(
			'invalid-input',
			`cursor=${JSON.stringify(cursor)} does not belong to this list`
		)
	}

	const sortedQuery = sortFields
		.reduce((result, [field, direction]) => result.orderBy(field, direction), query)
		.orderBy(FieldPath.documentId(), getTieBreakDirection(request))
		.limit(pageSize + 1)
	const snapshot = await (cursor ? sortedQuery.startAfter(...cursor) : sortedQuery).get()
	return toPage<Item>(snapshot.docs, request, pageSize)
}

/** Visits every match of `query` with bounded memory. `processBatch` may change or delete its documents. */
export async function processInBatches(
	query: Query,
	processBatch: (snapshots: QueryDocumentSnapshot[]) => Promise<unknown>
): Promise<void> {
	let { docs } = await query.limit(BATCH_SIZE).get()
	while (docs.length > 0) {
		await processBatch(docs)
		if (docs.length < BATCH_SIZE) return
		docs = (await query.startAfter(docs.at(-1)).limit(BATCH_SIZE).get()).docs
	}
}

/** A document that is written after the query, such as a renewed sign-in code, must match again. */
export function deleteMatches(query: Query): Promise<void> {
	return retryOnConflict(() =>
		processInBatches(query, snapshots => {
			const batch = query.firestore.batch()
			for (const { ref, updateTime } of snapshots)
				batch.delete(ref, { lastUpdateTime: updateTime })
			return batch.commit()
		})
	)
}

export function updateMatches(query: Query, changes: UpdateData<DocumentData>): Promise<void> {
	return processInBatches(query, snapshots => {
		const batch = query.firestore.batch()
		for (const snapshot of snapshots) batch.update(snapshot.ref, changes)
		return batch.commit()
	})
}
