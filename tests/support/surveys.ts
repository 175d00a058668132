import { createId } from '@core/id'
import type { PointEntry } from '@core/points/point-entry'
import type { Answers } from '@core/surveys/answers'
import type { Question, SurveyDetails } from '@core/surveys/survey.schema'
import { addDays, getSeoulDate } from '@core/time/seoul-date'

import { listRecords } from '@functions/platform/documents'

import type { TestAccount } from './accounts'

export const QUESTIONS: Question[] = [
	{
		id: 'shifts',
		type: 'singleChoice',
		prompt: 'How many night shifts?',
		isRequired: true,
		options: ['None', '1 to 4', '5 or more']
	},
	{
		id: 'recovery',
		type: 'multipleChoice',
		prompt: 'What helps you recover?',
		isRequired: true,
		options: ['Sleep', 'Exercise', 'Coffee']
	},
	{
		id: 'rest',
		type: 'scale',
		prompt: 'How rested are you?',
		isRequired: true,
		pointCount: 5,
		minLabel: 'Exhausted',
		maxLabel: 'Rested'
	},
	{ id: 'comment', type: 'text', prompt: 'Anything else?', isRequired: false }
]

export const ANSWERS: Answers = { shifts: 1, recovery: [0, 2], rest: 3, comment: 'More sleep' }

export function buildSurveyDetails(overrides: Partial<SurveyDetails> = {}): SurveyDetails {
	return {
		title: 'Night duty',
		description: '',
		eligibleRoles: [],
		eligibleSpecialties: [],
		reward: 100,
		quota: 50,
		closingDate: addDays(getSeoulDate(Date.now()), 1),
		questions: QUESTIONS,
		...overrides
	}
}

/** Returns the id of a new published survey. */
export async function createOpenSurvey(
	moderator: TestAccount,
	overrides: Partial<SurveyDetails> = {}
) {
	const surveyId = createId()
	await moderator.callApi('saveSurvey', { surveyId, details: buildSurveyDetails(overrides) })
	await moderator.callApi('publishSurvey', { surveyId })
	return surveyId
}

export function submitAnswers(member: TestAccount, surveyId: string, answers = ANSWERS) {
	return member.callApi('submitSurveyResponse', { surveyId, questionVersion: 1, answers })
}

export function listPointEntries({ context, id }: TestAccount) {
	return listRecords<PointEntry>(context.firestore.collection(`users/${id}/pointEntries`))
}
