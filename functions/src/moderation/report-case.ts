import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import type { ReportCaseSummary } from '@core/moderation/report'

import { getRecord } from '../platform/documents'

/** `reportCases/{keyed hash of the target}`: the reports on one target. A new report reopens a closed case. */
export interface ReportCase extends ReportCaseSummary {
	authorId: string | null
	authorBannedUntil: number | null
	/** The distinct reporters since the case was last opened. Empty once it is closed. */
	openReporterIds: string[]
	/** Sorts privacy reports to the front of the queue: 0 with one, and 1 without. */
	priority: number
}

export function getCaseReference(firestore: Firestore, caseId: string): DocumentReference {
	return firestore.doc(`reportCases/${caseId}`)
}

export async function getOpenCase(
	firestore: Firestore,
	caseId: string,
	transaction?: Transaction
): Promise<ReportCase> {
	const reportCase = await getRecord<ReportCase>(getCaseReference(firestore, caseId), transaction)
	if (reportCase.status !== 'open')
		throw new ApiError(
			'report-already-closed',
			`caseId=${caseId} has status=${reportCase.status}`
		)
	return reportCase
}

/** A moderator cannot unmask an author on the strength of their own report. */
export function canResolveAuthor(
	{ isAnonymous, openReporterIds }: ReportCase,
	moderatorId: string
): boolean {
	return isAnonymous && openReporterIds.some(reporterId => reporterId !== moderatorId)
}

/** Selects fields by name, so that `authorId` cannot reach a response. */
export function toCaseSummary({
	id,
	target,
	status,
	isAnonymous,
	isHidden,
	excerpt,
	reasons,
	reportCount,
	openedAt
}: ReportCase): ReportCaseSummary {
	return { id, target, status, isAnonymous, isHidden, excerpt, reasons, reportCount, openedAt }
}
