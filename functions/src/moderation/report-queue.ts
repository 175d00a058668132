import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type {
	Report,
	ReportCaseDetail,
	ReportCaseSummary,
	ReportedVersion
} from '@core/moderation/report'

import type { RequestContext } from '../platform/context'
import { getRecord, listRecords, readPage } from '../platform/documents'
import { type ReportCase, canResolveAuthor, getCaseReference, toCaseSummary } from './report-case'
import { getEvidenceImageUrls } from './report-evidence'
import { findAuthor } from './reported-author'

const MAX_LISTED_REPORT_COUNT = 50

export async function listReportCases(
	{ firestore }: RequestContext,
	{ status, cursor }: ApiInput<'listReportCases'>
): Promise<Page<ReportCaseSummary>> {
	const page = await readPage<ReportCase>(
		firestore.collection('reportCases').where('status', '==', status),
		{
			orderBy:
				status === 'open' ? { priority: 'asc', openedAt: 'asc' } : { openedAt: 'desc' },
			cursor
		}
	)
	return { ...page, items: page.items.map(toCaseSummary) }
}

function groupBySnapshot(reports: Report[]): [Report, ...Report[]][] {
	const groups = new Map<string, [Report, ...Report[]]>()
	for (const report of reports) {
		const { title, text, imagePaths, isVerified } = report.snapshot
		const key = JSON.stringify([title, text, imagePaths, isVerified])
		const group = groups.get(key)
		if (group) group.push(report)
		else groups.set(key, [report])
	}
	return [...groups.values()]
}

async function toReportedVersion(
	context: RequestContext,
	reports: [Report, ...Report[]]
): Promise<ReportedVersion> {
	const [{ snapshot }] = reports
	return {
		id: reports[0].id,
		title: snapshot.title,
		text: snapshot.text,
		isVerified: snapshot.isVerified,
		imageUrls: await getEvidenceImageUrls(context, snapshot),
		reports: reports.map(({ id, reason, note, createdAt, reporterId }) => ({
			id,
			reason,
			note,
			createdAt,
			isOwnReport: reporterId === context.caller.id
		}))
	}
}

export async function getReportCase(
	context: RequestContext,
	{ caseId }: ApiInput<'getReportCase'>
): Promise<ReportCaseDetail> {
	const { caller, firestore } = context
	const [reportCase, reports] = await Promise.all([
		getRecord<ReportCase>(getCaseReference(firestore, caseId)),
		listRecords<Report>(
			firestore
				.collection('reports')
				.where('caseId', '==', caseId)
				.orderBy('createdAt', 'desc')
				.limit(MAX_LISTED_REPORT_COUNT)
		)
	])
	const { authorId, authorBannedUntil, isAnonymous, status } = reportCase
	const [author, versions] = await Promise.all([
		isAnonymous ? null : findAuthor(firestore, authorId),
		Promise.all(
			groupBySnapshot(reports.filter(report => report.status === status)).map(group =>
				toReportedVersion(context, group)
			)
		)
	])

	return {
		...toCaseSummary(reportCase),
		author,
		versions,
		authorBannedUntil,
		// For anonymous content this ignores `authorId`, whose removal would date the author's deletion.
		canBanAuthor: status === 'open' && (isAnonymous || author !== null),
		canResolveAuthor: canResolveAuthor(reportCase, caller.id)
	}
}
