import { type Answer, type Answers, omitBlankAnswers } from '@core/surveys/answers'
import { isEligibleForSurvey } from '@core/surveys/survey'
import type { Question } from '@core/surveys/survey.schema'
import { DAY_MS, HOUR_MS } from '@core/time/durations'
import { getSeoulDate } from '@core/time/seoul-date'

import type { ServerContext } from '@functions/platform/context'
import { applyPointChange } from '@functions/points/apply-point-change'
import { publishSurvey, saveSurvey } from '@functions/surveys/edit-surveys'
import { submitSurveyResponse } from '@functions/surveys/submit-survey-response'

import { loadRequestContext } from '../request-context'
import { SEED_ACCOUNTS } from './seed-accounts'
import { SEED_COLLEAGUES } from './seed-people'
import { SEED_SURVEYS, type SeedSurvey } from './surveys/survey-definitions'

const SURGEON_ADJUSTMENTS = [
	{ daysAgo: 88, delta: 300, reason: 'Thank you for testing Wardroom before launch' },
	{ daysAgo: 86, delta: -100, reason: 'Correction: the testing reward is 200 P' }
]

function buildAnswers({ details, textAnswers = [] }: SeedSurvey, respondentIndex: number): Answers {
	function buildAnswer(question: Question): Answer {
		if (question.type === 'text') return textAnswers[respondentIndex] ?? ''
		const valueCount = question.type === 'scale' ? question.pointCount : question.options.length
		// Triangular numbers spread the answers unevenly.
		const valueIndex = ((2 + (respondentIndex * (respondentIndex + 1)) / 2) % 7) % valueCount
		if (question.type === 'scale') return valueIndex + 1
		return question.type === 'singleChoice' ? valueIndex : [respondentIndex % 2, valueIndex]
	}

	return omitBlankAnswers(
		Object.fromEntries(details.questions.map(question => [question.id, buildAnswer(question)]))
	)
}

async function seedSurvey(context: ServerContext, survey: SeedSurvey): Promise<void> {
	const surveyId = survey.id
	const openedAt = context.getTime() - survey.openedDaysAgo * DAY_MS
	const details = {
		eligibleRoles: [],
		eligibleSpecialties: [],
		closingDate: getSeoulDate(openedAt + survey.durationDays * DAY_MS),
		...survey.details
	}
	const moderatorContext = await loadRequestContext(context, SEED_ACCOUNTS.moderator.id, openedAt)
	await saveSurvey(moderatorContext, { surveyId, details })
	if (survey.isDraft) return
	await publishSurvey(moderatorContext, { surveyId })

	const userIds = SEED_COLLEAGUES.map(({ account }) => account.id)
	if (survey.isAnsweredBySurgeon) userIds.push(SEED_ACCOUNTS.surgeon.id)
	const memberContexts = await Promise.all(
		userIds.map(userId => loadRequestContext(context, userId, openedAt + HOUR_MS))
	)
	const respondentContexts = memberContexts.filter(({ caller }) =>
		isEligibleForSurvey(details, caller)
	)
	for (const [index, respondentContext] of respondentContexts.entries()) {
		await submitSurveyResponse(respondentContext, {
			surveyId,
			questionVersion: 1,
			answers: buildAnswers(survey, index)
		})
	}
}

/** Runs oldest first, so that each ledger's running balance follows its dates. */
export async function seedSurveys(context: ServerContext): Promise<void> {
	for (const { daysAgo, ...change } of SURGEON_ADJUSTMENTS) {
		const pastContext = { ...context, getTime: () => context.getTime() - daysAgo * DAY_MS }
		await context.firestore.runTransaction(transaction =>
			applyPointChange(pastContext, transaction, {
				...change,
				userId: SEED_ACCOUNTS.surgeon.id,
				entryId: `seed-adjustment-${daysAgo}`,
				kind: 'adjustment'
			})
		)
	}
	for (const survey of SEED_SURVEYS) await seedSurvey(context, survey)
}
