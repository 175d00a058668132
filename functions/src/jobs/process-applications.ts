import type { DocumentReference, Firestore } from 'firebase-admin/firestore'

import { processInBatches } from '../platform/documents'
import { retryOnConflict } from '../platform/retry-on-conflict'

/** Runs `attemptWrite` on each application whose `field` is `userId`, and again after a write conflict. */
export function processApplications(
	firestore: Firestore,
	{ field, userId }: { field: 'applicantId' | 'recruiterId'; userId: string },
	attemptWrite: (reference: DocumentReference) => Promise<void>
): Promise<void> {
	return processInBatches(
		firestore.collection('applications').where(field, '==', userId),
		snapshots =>
			Promise.all(snapshots.map(({ ref }) => retryOnConflict(() => attemptWrite(ref))))
	)
}
