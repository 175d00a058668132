import type { DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore'

import { toRecord } from '@core/api/page'
import type { Application } from '@core/jobs/application'
import { getResumePath } from '@core/jobs/resume'

import type { ServerContext } from '../platform/context'
import { deleteMatches, processInBatches } from '../platform/documents'
import { createCountsBatch } from './applicant-counts'
import { queryRecruiterPostings, removePosting } from './posting-store'
import { processApplications } from './process-applications'

// The other party can still change an application, hence the `lastUpdateTime` preconditions.

async function deleteApplication(reference: DocumentReference): Promise<void> {
	const snapshot = await reference.get()
	if (!snapshot.exists) return
	const { postingId, status } = toRecord<Application>(snapshot)
	await createCountsBatch(reference.firestore, postingId, { [status]: -1 })
		.delete(reference, { lastUpdateTime: snapshot.updateTime })
		.commit()
}

/** A note often carries its writer's name and phone number. */
async function eraseRecruiterNotes(reference: DocumentReference): Promise<void> {
	const snapshot = await reference.get()
	if (!snapshot.exists) return
	const history = toRecord<Application>(snapshot).history.map(entry => ({ ...entry, note: '' }))
	await reference.update({ history }, { lastUpdateTime: snapshot.updateTime })
}

function erasePosting(snapshot: QueryDocumentSnapshot): Promise<unknown> {
	return snapshot.get('status') === 'draft'
		? snapshot.ref.delete()
		: removePosting(snapshot.ref.firestore, snapshot.id)
}

export async function eraseJobsData({ firestore }: ServerContext, userId: string): Promise<void> {
	await Promise.all([
		firestore.doc(getResumePath(userId)).delete(),
		deleteMatches(firestore.collection(`users/${userId}/savedPostings`)),
		deleteMatches(firestore.collection('recruiterRequests').where('userId', '==', userId)),
		processApplications(firestore, { field: 'applicantId', userId }, deleteApplication),
		processApplications(firestore, { field: 'recruiterId', userId }, eraseRecruiterNotes),
		processInBatches(queryRecruiterPostings(firestore, userId), snapshots =>
			Promise.all(snapshots.map(erasePosting))
		)
	])
}
