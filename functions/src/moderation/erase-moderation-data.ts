import { FieldValue } from 'firebase-admin/firestore'

import type { Report } from '@core/moderation/report'

import { deleteUpload } from '../media/upload-removal'
import type { ServerContext } from '../platform/context'
import { deleteMatches, listRecords, processInBatches, updateMatches } from '../platform/documents'
import { getEvidencePaths } from './report-evidence'

async function deleteCase(context: ServerContext, caseId: string): Promise<void> {
	const caseReports = context.firestore.collection('reports').where('caseId', '==', caseId)
	const reports = await listRecords<Report>(caseReports)
	await Promise.all(getEvidencePaths(reports).map(path => deleteUpload(context, path)))
	await deleteMatches(caseReports)
	await context.firestore.doc(`reportCases/${caseId}`).delete()
}

/** Deletes the copies of the user's profile, messages and postings, and unlinks every other moderation record. */
export async function eraseModerationData(context: ServerContext, userId: string): Promise<void> {
	const { firestore } = context
	const cases = firestore.collection('reportCases')
	const authoredCases = cases.where('authorId', '==', userId)

	await processInBatches(authoredCases, snapshots =>
		Promise.all(
			snapshots.map(snapshot => {
				// Other content can outlive the account, and its open reports still need a decision.
				const isContentErased = ['profile', 'message', 'posting'].includes(
					snapshot.get('target.type')
				)
				const needsDecision = snapshot.get('status') === 'open' && !isContentErased
				// A case that disappeared on the day of a deletion would identify an anonymous author.
				return needsDecision || snapshot.get('isAnonymous')
					? snapshot.ref.update({ authorId: null })
					: deleteCase(context, snapshot.id)
			})
		)
	)
	await Promise.all([
		updateMatches(cases.where('openReporterIds', 'array-contains', userId), {
			openReporterIds: FieldValue.arrayRemove(userId)
		}),
		updateMatches(firestore.collection('reports').where('reporterId', '==', userId), {
			reporterId: null,
			note: ''
		}),
		updateMatches(firestore.collection('auditLogs').where('subjectUserId', '==', userId), {
			subjectUserId: null,
			reason: null
		}),
		firestore.doc(`postingBans/${userId}`).delete()
	])
}
