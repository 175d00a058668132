import { FieldValue, type Firestore, type WriteBatch } from 'firebase-admin/firestore'

import type { ApplicantCounts } from '@core/jobs/application'

import { findRecords } from '../platform/documents'

// Every member reads a posting, so its counts are in a document that only the API reaches.
function getCountsPath(postingId: string): string {
	return `applicantCounts/${postingId}`
}

/** The result has the order of `postingIds`. */
export async function readApplicantCounts(
	firestore: Firestore,
	postingIds: string[]
): Promise<ApplicantCounts[]> {
	const records = await findRecords<{ byStatus: ApplicantCounts }>(
		firestore,
		postingIds.map(getCountsPath)
	)
	return records.map(record => record?.byStatus ?? {})
}

/** Starts a batch that adds `deltas` to the posting's counts. Add the application's own write to it. */
export function createCountsBatch(
	firestore: Firestore,
	postingId: string,
	deltas: ApplicantCounts
): WriteBatch {
	const byStatus = Object.fromEntries(
		Object.entries(deltas).map(([status, delta]) => [status, FieldValue.increment(delta)])
	)
	return firestore
		.batch()
		.set(firestore.doc(getCountsPath(postingId)), { byStatus }, { merge: true })
}
