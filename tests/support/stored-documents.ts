import type { DocumentReference, Firestore } from 'firebase-admin/firestore'

import type { ServerContext } from '@functions/platform/context'
import { listRecords } from '@functions/platform/documents'

/** Reads every document under `parent`, by path. Too slow for the shared project as a whole. */
export async function readAllDocuments(
	parent: Firestore | DocumentReference
): Promise<Record<string, object>> {
	const collections = await parent.listCollections()
	const references = await Promise.all(collections.map(collection => collection.listDocuments()))
	const subtrees = await Promise.all(
		references.flat().map(async reference => {
			const [snapshot, descendants] = await Promise.all([
				reference.get(),
				readAllDocuments(reference)
			])
			return snapshot.exists
				? { [reference.path]: snapshot.data(), ...descendants }
				: descendants
		})
	)
	return Object.assign({}, ...subtrees)
}

/** Sorted by action, since entries that a test writes can share a time. */
export function readAuditEntries({ firestore }: ServerContext) {
	return listRecords(firestore.collection('auditLogs').orderBy('action'))
}
