import type { ApiInput, ApiOutput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { Survey, SurveyResponse } from '@core/surveys/survey'

import type { RequestContext } from '../platform/context'
import { getRecord, readPage } from '../platform/documents'

const RESPONSE_PAGE_SIZE = 200

export function listSurveys(
	{ firestore }: RequestContext,
	{ cursor }: ApiInput<'listSurveys'>
): Promise<Page<Survey>> {
	return readPage(firestore.collection('surveys'), { orderBy: { createdAt: 'desc' }, cursor })
}

export function getSurvey(
	{ firestore }: RequestContext,
	{ surveyId }: ApiInput<'getSurvey'>
): Promise<Survey> {
	return getRecord(firestore.doc(`surveys/${surveyId}`))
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
