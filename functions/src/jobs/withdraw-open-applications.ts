import type { DocumentReference } from 'firebase-admin/firestore'

import { isFinalStatus } from '@core/jobs/application'

import type { ServerContext } from '../platform/context'
import { writeStatusChange } from './application-status'
import { processApplications } from './process-applications'

async function withdrawIfOpen(context: ServerContext, reference: DocumentReference): Promise<void> {
	const snapshot = await reference.get()
	if (snapshot.exists && !isFinalStatus(snapshot.get('status')))
		await writeStatusChange(context, snapshot, { status: 'withdrawn', note: '' })
}

/** For a revoked verification: each resume snapshot tells its recruiter that the applicant is verified. */
export function withdrawOpenApplications(context: ServerContext, userId: string): Promise<void> {
	return processApplications(context.firestore, { field: 'applicantId', userId }, reference =>
		withdrawIfOpen(context, reference)
	)
}
