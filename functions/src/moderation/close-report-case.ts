import type { ApiInput } from '@core/api/operations'
import type { Report } from '@core/moderation/report'

import { deleteUploads, releaseUploads } from '../media/upload-removal'
import type { RequestContext } from '../platform/context'
import { listRecords } from '../platform/documents'
import { appendAuditEntry } from './audit-log'
import { getCaseReference, getOpenCase } from './report-case'
import { getEvidencePaths } from './report-evidence'
import { REPORT_TARGET_HANDLERS } from './report-target-handlers'

const STATUSES_BY_ACTION = {
	dismissReports: 'dismissed',
	removeReportedContent: 'actioned'
} as const

async function closeCase(
	context: RequestContext,
	caseId: string,
	action: keyof typeof STATUSES_BY_ACTION
): Promise<void> {
	const { firestore } = context
	const status = STATUSES_BY_ACTION[action]
	const caseReference = getCaseReference(firestore, caseId)
	const openReports = firestore
		.collection('reports')
		.where('caseId', '==', caseId)
		.where('status', '==', 'open')

	const evidencePaths = await firestore.runTransaction(async transaction => {
		const { target, isHidden } = await getOpenCase(firestore, caseId, transaction)
		const reports = await listRecords<Report>(openReports, transaction)
		if (isHidden && status === 'dismissed')
			await REPORT_TARGET_HANDLERS[target.type].setHidden?.(
				context,
				transaction,
				target,
				false
			)

		for (const { id } of reports) {
			transaction.update(firestore.doc(`reports/${id}`), {
				status,
				'snapshot.imagePaths': [],
				'snapshot.imageEncryption': null
			})
		}
		transaction.update(caseReference, { status, isHidden: false, openReporterIds: [] })
		appendAuditEntry(context, transaction, { action, target: caseReference })
		const paths = getEvidencePaths(reports)
		releaseUploads(context, transaction, paths)
		return paths
	})
	await deleteUploads(context, evidencePaths)
}

export function dismissReports(
	context: RequestContext,
	{ caseId }: ApiInput<'dismissReports'>
): Promise<void> {
	return closeCase(context, caseId, 'dismissReports')
}

export async function removeReportedContent(
	context: RequestContext,
	{ caseId }: ApiInput<'removeReportedContent'>
): Promise<void> {
	// The content goes first: after a failure the case is still open, and the removal can be repeated.
	const { target } = await getOpenCase(context.firestore, caseId)
	await REPORT_TARGET_HANDLERS[target.type].removeContent(context, target)
	await closeCase(context, caseId, 'removeReportedContent')
}
