import { isDeepStrictEqual } from 'node:util'

import { ApiError } from '@core/api/api-error'
import type { ApiInput, ApiOutput } from '@core/api/operations'
import { buildEvaluation, getEvaluationKey } from '@core/evaluations/evaluation'

import { appendAuditEntry } from '../moderation/audit-log'
import type { RequestContext } from '../platform/context'
import { type EvaluationChange, getEvaluationReference, writeEvaluations } from './evaluation-store'

export function saveEvaluation(
	context: RequestContext,
	{ evaluationId, details }: ApiInput<'saveEvaluation'>
): Promise<void> {
	const { firestore } = context
	const reference = getEvaluationReference(firestore, details)
	const hasNewKey = reference.id !== evaluationId
	const changes: EvaluationChange[] = [{ reference, details }]
	if (hasNewKey && evaluationId !== null) {
		changes.push({ reference: reference.parent.doc(evaluationId), details: null })
	}

	return firestore.runTransaction(async transaction => {
		const [replacedRow, movedRow] = await writeEvaluations(firestore, transaction, changes)
		const isRetry = !movedRow && isDeepStrictEqual(replacedRow, buildEvaluation(details))
		if (isRetry) return
		if (hasNewKey && replacedRow) {
			throw new ApiError(
				'evaluation-exists',
				`An evaluation with key=${getEvaluationKey(details)} exists`
			)
		}
		appendAuditEntry(context, transaction, { action: 'saveEvaluation', target: reference })
	})
}

export function deleteEvaluation(
	context: RequestContext,
	{ evaluationId }: ApiInput<'deleteEvaluation'>
): Promise<void> {
	const { firestore } = context
	const reference = firestore.doc(`hospitalEvaluations/${evaluationId}`)
	return firestore.runTransaction(async transaction => {
		const [deletedRow] = await writeEvaluations(firestore, transaction, [
			{ reference, details: null }
		])
		if (!deletedRow) return
		appendAuditEntry(context, transaction, { action: 'deleteEvaluation', target: reference })
	})
}

/** Writes one batch of a file. The first batch of an `importId` adds the file's one audit entry. */
export function importEvaluations(
	context: RequestContext,
	{ importId, rows }: ApiInput<'importEvaluations'>
): Promise<ApiOutput<'importEvaluations'>> {
	const { firestore, caller } = context
	const importReference = firestore.doc(`evaluationImports/${importId}`)
	const changes = rows.map(details => ({
		reference: getEvaluationReference(firestore, details),
		details
	}))

	return firestore.runTransaction(async transaction => {
		const importSnapshot = await transaction.get(importReference)
		const previousRows = await writeEvaluations(firestore, transaction, changes)
		if (importSnapshot.get('moderatorId') !== caller.id) {
			transaction.set(importReference, {
				moderatorId: caller.id,
				startedAt: context.getTime()
			})
			appendAuditEntry(context, transaction, {
				action: 'importEvaluations',
				target: importReference
			})
		}
		return { createdCount: previousRows.filter(row => row === undefined).length }
	})
}
