import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { PointEntry } from '@core/points/point-entry'
import {
	type Survey,
	type SurveyForm,
	type SurveyState,
	type SurveySummary,
	getSurveyState,
	isEligibleForSurvey
} from '@core/surveys/survey'

import type { RequestContext } from '../platform/context'
import { findRecord, findRecords, getRecord, readPage } from '../platform/documents'
import { getPointEntryPath } from '../points/apply-point-change'

/** The ledger entry with this id is also the record that the user has answered. */
export function getRewardEntryId(surveyId: string): string {
	return `survey_${surveyId}`
}

/** Throws `not-found` for a draft, and for a survey that is meant for other members. */
export function getStateForMember(
	survey: Survey,
	member: User,
	now: number
): Exclude<SurveyState, 'draft'> {
	const state = getSurveyState(survey, now)
	if (state === 'draft' || !isEligibleForSurvey(survey, member)) {
		throw new ApiError('not-found', `surveyId=${survey.id} is not offered to the caller`)
	}
	return state
}

function toSummary(survey: Survey): SurveySummary {
	return {
		id: survey.id,
		title: survey.title,
		description: survey.description,
		reward: survey.reward,
		closesAt: survey.closesAt,
		questionVersion: survey.questionVersion,
		questionCount: survey.questions.length,
		remainingResponseCount: survey.quota - survey.responseCount
	}
}

export async function listOpenSurveys(
	context: RequestContext,
	{ cursor }: ApiInput<'listOpenSurveys'>
): Promise<Page<SurveySummary>> {
	const { firestore, caller } = context
	const now = context.getTime()
	const { items, nextCursor } = await readPage<Survey>(
		firestore
			.collection('surveys')
			.where('status', '==', 'published')
			.where('closesAt', '>=', now),
		{ orderBy: { closesAt: 'asc' }, cursor }
	)
	const offeredSurveys = items.filter(
		survey => getSurveyState(survey, now) === 'open' && isEligibleForSurvey(survey, caller)
	)
	const rewardEntries = await findRecords(
		firestore,
		offeredSurveys.map(survey => getPointEntryPath(caller.id, getRewardEntryId(survey.id)))
	)
	return {
		items: offeredSurveys.filter((_, index) => !rewardEntries[index]).map(toSummary),
		nextCursor
	}
}

export async function getSurveyForm(
	context: RequestContext,
	{ surveyId }: ApiInput<'getSurveyForm'>
): Promise<SurveyForm> {
	const { firestore, caller } = context
	const [survey, rewardEntry] = await Promise.all([
		getRecord<Survey>(firestore.doc(`surveys/${surveyId}`)),
		findRecord<PointEntry>(
			firestore.doc(getPointEntryPath(caller.id, getRewardEntryId(surveyId)))
		)
	])
	const form = { ...toSummary(survey), questions: survey.questions }
	return rewardEntry
		? { ...form, state: 'answered', reward: rewardEntry.delta }
		: { ...form, state: getStateForMember(survey, caller, context.getTime()) }
}
