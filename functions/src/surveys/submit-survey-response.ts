import { ApiError } from '@core/api/api-error'
import type { ApiInput, ApiOutput } from '@core/api/operations'
import { toRecord } from '@core/api/page'
import { parseInput } from '@core/api/parse-input'
import { addAnswerCounts } from '@core/surveys/answer-counts'
import { createResponseSchema } from '@core/surveys/answers'
import type { Survey, SurveyResponse } from '@core/surveys/survey'

import type { RequestContext } from '../platform/context'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { applyPointChange } from '../points/apply-point-change'
import { getRewardEntryId, getStateForMember } from './member-surveys'

function assertAcceptsResponse(
	context: RequestContext,
	survey: Survey,
	questionVersion: number
): void {
	const state = getStateForMember(survey, context.caller, context.getTime())
	if (state === 'closed') throw new ApiError('survey-closed', `surveyId=${survey.id} is closed`)
	if (state === 'full') {
		throw new ApiError('survey-full', `surveyId=${survey.id} reached quota=${survey.quota}`)
	}
	if (questionVersion !== survey.questionVersion) {
		throw new ApiError(
			'survey-changed',
			`questionVersion is ${questionVersion}; the current version is ${survey.questionVersion}`
		)
	}
}

/**
 * The survey is read outside the transaction and updated under a precondition. Reading it inside
 * would lock it, and concurrent respondents would abort each other.
 */
export function submitSurveyResponse(
	context: RequestContext,
	{ surveyId, questionVersion, answers: rawAnswers }: ApiInput<'submitSurveyResponse'>
): Promise<ApiOutput<'submitSurveyResponse'>> {
	const { firestore, caller } = context

	return retryOnConflict(async () => {
		const snapshot = await firestore.doc(`surveys/${surveyId}`).get()
		if (!snapshot.exists) throw new ApiError('not-found', `surveyId=${surveyId} does not exist`)
		const survey = toRecord<Survey>(snapshot)

		return firestore.runTransaction(async transaction => {
			const { entry, isRetry } = await applyPointChange(context, transaction, {
				userId: caller.id,
				entryId: getRewardEntryId(surveyId),
				kind: 'surveyReward',
				delta: survey.reward,
				reason: survey.title
			})
			// A retry succeeds even if the survey has filled since. A refusal below discards the credit.
			if (isRetry) return { reward: entry.delta }

			assertAcceptsResponse(context, survey, questionVersion)
			const answers = parseInput(createResponseSchema(survey.questions), rawAnswers)
			transaction.create(firestore.collection('surveyResponses').doc(), {
				surveyId,
				userId: caller.id,
				answers,
				submittedAt: entry.createdAt
			} satisfies Omit<SurveyResponse, 'id'>)
			transaction.update(
				snapshot.ref,
				{
					responseCount: survey.responseCount + 1,
					answerCounts: addAnswerCounts(survey.answerCounts, answers)
				},
				{ lastUpdateTime: snapshot.updateTime }
			)
			return { reward: entry.delta }
		})
	})
}
