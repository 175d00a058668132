import type { User } from '../account/user'
import type { AnswerCounts } from './answer-counts'
import type { Answers } from './answers'
import type { SurveyDetails } from './survey.schema'

/** `surveys/{id}`. Clients reach it only through the API. */
export interface Survey extends Omit<SurveyDetails, 'closingDate'> {
	id: string
	status: 'draft' | 'published' | 'closed'
	closesAt: number
	/** Rises when `questions` changes, so that answers to earlier questions are refused. */
	questionVersion: number
	responseCount: number
	answerCounts: AnswerCounts
	createdAt: number
}

/** `surveyResponses/{id}`. The id is random, so the order of results says nothing about the respondents. */
export interface SurveyResponse {
	id: string
	surveyId: string
	/** Null, like `submittedAt`, once the account is deleted. */
	userId: string | null
	answers: Answers
	submittedAt: number | null
}

export type SurveyState = 'draft' | 'open' | 'full' | 'closed'

/** What a moderator sees. */
export interface SurveyWithState extends Survey {
	state: SurveyState
}

/** What a member sees in the list. */
export interface SurveySummary extends Pick<
	Survey,
	'id' | 'title' | 'description' | 'reward' | 'closesAt' | 'questionVersion'
> {
	questionCount: number
	remainingResponseCount: number
}

/** What a member answers. */
export interface SurveyForm extends SurveySummary, Pick<Survey, 'questions'> {
	state: Exclude<SurveyState, 'draft'> | 'answered'
}

export function getSurveyState(survey: Survey, now: number): SurveyState {
	if (survey.status === 'draft') return 'draft'
	if (survey.status === 'closed' || now > survey.closesAt) return 'closed'
	return survey.responseCount < survey.quota ? 'open' : 'full'
}

export function isEligibleForSurvey(
	{ eligibleRoles, eligibleSpecialties }: Pick<Survey, 'eligibleRoles' | 'eligibleSpecialties'>,
	user: Pick<User, 'role' | 'specialty'>
): boolean {
	return (
		(eligibleRoles.length === 0 || eligibleRoles.some(role => role === user.role)) &&
		(eligibleSpecialties.length === 0 ||
			eligibleSpecialties.some(specialty => specialty === user.specialty))
	)
}

/** Stored answers refer to questions and options by id and index, so the first response fixes them. */
export function hasLockedQuestions({ responseCount }: Survey): boolean {
	return responseCount > 0
}
