import { isDeepStrictEqual } from 'node:util'

import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import { type Survey, hasLockedQuestions } from '@core/surveys/survey'
import { getSeoulDayEnd } from '@core/time/seoul-date'

import { appendAuditEntry } from '../moderation/audit-log'
import type { RequestContext } from '../platform/context'
import { findRecord, getRecord } from '../platform/documents'

function assertUnlocked(survey: Survey): void {
	if (hasLockedQuestions(survey)) {
		throw new ApiError(
			'survey-locked',
			`surveyId=${survey.id} has responseCount=${survey.responseCount}`
		)
	}
}

/** Creates a draft, or edits a survey without changing its status. */
export function saveSurvey(
	context: RequestContext,
	{ surveyId, details: { closingDate, ...details } }: ApiInput<'saveSurvey'>
): Promise<void> {
	const reference = context.firestore.doc(`surveys/${surveyId}`)
	const fields = { ...details, closesAt: getSeoulDayEnd(closingDate) }

	return context.firestore.runTransaction(async transaction => {
		const survey = await findRecord<Survey>(reference, transaction)
		if (isDeepStrictEqual(survey, { ...survey, ...fields })) return

		const hasNewQuestions = !isDeepStrictEqual(survey?.questions, fields.questions)
		if (survey && hasNewQuestions) assertUnlocked(survey)

		const responseCount = survey?.responseCount ?? 0
		if (fields.quota < responseCount) {
			throw new ApiError(
				'survey-quota-too-low',
				`quota=${fields.quota} is below responseCount=${responseCount}`,
				{ responseCount }
			)
		}

		transaction.set(reference, {
			...fields,
			status: survey?.status ?? 'draft',
			questionVersion: (survey?.questionVersion ?? 0) + (hasNewQuestions ? 1 : 0),
			responseCount,
			answerCounts: survey?.answerCounts ?? {},
			createdAt: survey?.createdAt ?? context.getTime()
		} satisfies Omit<Survey, 'id'>)
		appendAuditEntry(context, transaction, { action: 'saveSurvey', target: reference })
	})
}

function setSurveyStatus(
	context: RequestContext,
	surveyId: string,
	status: 'published' | 'closed'
): Promise<void> {
	const target = context.firestore.doc(`surveys/${surveyId}`)
	return context.firestore.runTransaction(async transaction => {
		const survey = await getRecord<Survey>(target, transaction)
		if (status === 'published' && survey.closesAt < context.getTime()) {
			throw new ApiError(
				'survey-closing-date-passed',
				`closesAt=${survey.closesAt} is in the past`
			)
		}
		if (survey.status === status) return
		if (survey.status === 'draft' && status === 'closed') {
			throw new ApiError('conflict', `surveyId=${surveyId} is a draft and cannot be closed`)
		}

		transaction.update(target, { status })
		const action = status === 'published' ? 'publishSurvey' : 'closeSurvey'
		appendAuditEntry(context, transaction, { action, target })
	})
}

/** Also reopens a closed survey. */
export function publishSurvey(
	context: RequestContext,
	{ surveyId }: ApiInput<'publishSurvey'>
): Promise<void> {
	return setSurveyStatus(context, surveyId, 'published')
}

export function closeSurvey(
	context: RequestContext,
	{ surveyId }: ApiInput<'closeSurvey'>
): Promise<void> {
	return setSurveyStatus(context, surveyId, 'closed')
}

export function deleteSurvey(
	context: RequestContext,
	{ surveyId }: ApiInput<'deleteSurvey'>
): Promise<void> {
	const target = context.firestore.doc(`surveys/${surveyId}`)
	return context.firestore.runTransaction(async transaction => {
		const survey = await findRecord<Survey>(target, transaction)
		if (!survey) return

		assertUnlocked(survey)
		transaction.delete(target)
		appendAuditEntry(context, transaction, { action: 'deleteSurvey', target })
	})
}
