import { createId } from '@core/id'
import type { Survey } from '@core/surveys/survey'
import type { Question, QuestionType, SurveyDetails } from '@core/surveys/survey.schema'
import { addDays, getSeoulDate } from '@core/time/seoul-date'

const DEFAULT_DURATION_DAYS = 14

export function createQuestion(type: QuestionType): Question {
	const fields = { id: createId(), prompt: '', isRequired: type !== 'text' }
	if (type === 'text') return { ...fields, type }
	if (type === 'scale') return { ...fields, type, pointCount: 5, minLabel: '', maxLabel: '' }
	return { ...fields, type, options: ['', ''] }
}

export function getInitialDetails(survey: Survey | null): SurveyDetails {
	if (survey) return { ...survey, closingDate: getSeoulDate(survey.closesAt) }
	return {
		title: '',
		description: '',
		eligibleRoles: [],
		eligibleSpecialties: [],
		reward: 100,
		quota: 100,
		closingDate: addDays(getSeoulDate(Date.now()), DEFAULT_DURATION_DAYS),
		questions: [createQuestion('singleChoice')]
	}
}
