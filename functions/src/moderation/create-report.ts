import type { Transaction } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import type { ApiInput, ApiOutput } from '@core/api/operations'
import { LIMITS } from '@core/limits'
import type { Report, ReportTarget } from '@core/moderation/report'
import { normalizeLine, truncateText } from '@core/text/text'

import { sendPush } from '../notifications/send-push'
import type { RequestContext } from '../platform/context'
import { findRecord } from '../platform/documents'
import { computeKeyedHash } from '../platform/keyed-hash'
import { consumeRateLimit } from '../platform/rate-limit'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { type ReportCase, getCaseReference } from './report-case'
import { attachEvidence, copyEvidenceImages } from './report-evidence'
import type { ReportedContent } from './report-target'
import { REPORT_TARGET_HANDLERS } from './report-target-handlers'

const EXCERPT_LENGTH = 120

interface Filing {
	target: ReportTarget
	content: ReportedContent
	report: Report & { reporterId: string }
}

function openCase({
	target,
	content: { authorId, isAnonymous, snapshot },
	report
}: Filing): ReportCase {
	return {
		id: report.caseId,
		target,
		authorId,
		isAnonymous,
		status: 'open',
		isHidden: false,
		authorBannedUntil: null,
		excerpt: truncateText(normalizeLine(snapshot.title || snapshot.text), EXCERPT_LENGTH),
		reasons: [],
		reportCount: 0,
		openReporterIds: [],
		priority: 1,
		openedAt: report.createdAt
	}
}

function addReport(reportCase: ReportCase, { reason, reporterId }: Filing['report']): ReportCase {
	return {
		...reportCase,
		reasons: [...new Set([...reportCase.reasons, reason])],
		reportCount: reportCase.reportCount + 1,
		openReporterIds: [...reportCase.openReporterIds, reporterId],
		priority: reason === 'privacy' ? 0 : reportCase.priority
	}
}

/** Resolves to the case that the report joins, or to null when the report is a duplicate. */
async function findReceivingCase(
	{ firestore }: RequestContext,
	filing: Filing,
	transaction?: Transaction
): Promise<ReportCase | null> {
	const { id, caseId, reporterId } = filing.report
	const [storedCase, storedReport] = await Promise.all([
		findRecord<ReportCase>(getCaseReference(firestore, caseId), transaction),
		findRecord<Report>(firestore.doc(`reports/${id}`), transaction)
	])
	if (storedReport || storedCase?.openReporterIds.includes(reporterId)) return null
	return storedCase?.status === 'open' ? storedCase : openCase(filing)
}

/** Resolves to whether this report hid its target. */
async function commitReport(
	context: RequestContext,
	transaction: Transaction,
	filing: Filing
): Promise<boolean> {
	const { target, report } = filing
	const receivingCase = await findReceivingCase(context, filing, transaction)
	if (!receivingCase) return false

	const reportCase = addReport(receivingCase, report)
	const shouldHide = !reportCase.isHidden && reportCase.reportCount >= LIMITS.autoHideReportCount
	const hasHiddenTarget =
		shouldHide &&
		(await REPORT_TARGET_HANDLERS[target.type].setHidden?.(
			context,
			transaction,
			target,
			true
		)) === true

	transaction.set(getCaseReference(context.firestore, reportCase.id), {
		...reportCase,
		isHidden: reportCase.isHidden || hasHiddenTarget
	})
	transaction.create(context.firestore.doc(`reports/${report.id}`), report)
	attachEvidence(context, transaction, report.snapshot.imagePaths)
	return hasHiddenTarget
}

export async function createReport(
	context: RequestContext,
	{ target, reason, note, revealedEnvelope }: ApiInput<'createReport'>
): Promise<ApiOutput<'createReport'>> {
	const reporterId = context.caller.id
	const content = await REPORT_TARGET_HANDLERS[target.type].readContent(
		context,
		target,
		revealedEnvelope
	)
	const { authorId, snapshot } = content
	if (authorId === reporterId)
		throw new ApiError('report-own-content', `The caller wrote target.id=${target.id}`)

	const caseId = computeKeyedHash(
		context,
		'reportCase',
		target.type,
		target.parentId ?? '',
		target.id
	)
	// The id covers the content, so a dismissed report can be filed again only after an edit.
	const id = computeKeyedHash(
		context,
		'report',
		caseId,
		reporterId,
		snapshot.title,
		snapshot.text,
		...snapshot.imagePaths
	)
	const createdAt = context.getTime()
	const report: Filing['report'] = {
		id,
		caseId,
		targetType: target.type,
		targetId: target.id,
		reporterId,
		reason,
		note,
		snapshot,
		status: 'open',
		createdAt
	}
	if (!(await findReceivingCase(context, { target, content, report })))
		return { isDuplicate: true }

	await consumeRateLimit(context, { limitName: 'reports', subject: reporterId, requestId: id })
	const imagePaths = await copyEvidenceImages(context, caseId, snapshot.imagePaths)
	const filing = { target, content, report: { ...report, snapshot: { ...snapshot, imagePaths } } }
	const hasHiddenTarget = await retryOnConflict(() =>
		context.firestore.runTransaction(transaction => commitReport(context, transaction, filing))
	)

	if (hasHiddenTarget && authorId)
		await sendPush(context, [authorId], { kind: 'postHidden', targetId: target.id, createdAt })
	return { isDuplicate: false }
}
