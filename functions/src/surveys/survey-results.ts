import type { ApiInput, ApiOutput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import {
	type Survey,
	type SurveyResponse,
	type SurveyWithState,
	getSurveyState
} from '@core/surveys/survey'

import type { RequestContext } from '../platform/context'
import { getRecord, readPage } from '../platform/documents'

const RESPONSE_PAGE_SIZE = 200

function addState(context: RequestContext, survey: Survey): SurveyWithState {
	return { ...survey, state: getSurveyState(survey, context.getTime()) }
}

export async function listSurveys(
	context: RequestContext,
	{ cursor }: ApiInput<'listSurveys'>
): Promise<Page<SurveyWithState>> {
	const page = await readPage<Survey>(context.firestore.collection('surveys'), {
		orderBy: { createdAt: 'desc' },
		cursor
	})
	return { ...page, items: page.items.map(survey => addState(context, survey)) }
}

export async function getSurvey(
	context: RequestContext,
	{ surveyId }: ApiInput<'getSurvey'>
): Promise<SurveyWithState> {
	return addState(context, await getRecord<Survey>(context.firestore.doc(`surveys/${surveyId}`)))
}

/** Returns neither the respondent nor the time, which the respondent's ledger would match. */
export async function listSurveyResponses(
	{ firestore }: RequestContext,
	{ surveyId, cursor }: ApiInput<'listSurveyResponses'>
): Promise<ApiOutput<'listSurveyResponses'>> {
	const page = await readPage<SurveyResponse>(
		firestore.collection('surveyResponses').where('surveyId', '==', surveyId),
		{ orderBy: {}, cursor, pageSize: RESPONSE_PAGE_SIZE }
	)
	return { ...page, items: page.items.map(({ id, answers }) => ({ id, answers })) }
}
