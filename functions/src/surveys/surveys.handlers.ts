import type { surveysContract } from '@core/surveys/surveys.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { closeSurvey, deleteSurvey, publishSurvey, saveSurvey } from './edit-surveys'
import { getSurveyForm, listOpenSurveys } from './member-surveys'
import { submitSurveyResponse } from './submit-survey-response'
import { getSurvey, listSurveyResponses, listSurveys } from './survey-results'

export const surveysHandlers: DomainHandlers<typeof surveysContract> = {
	listOpenSurveys,
	getSurveyForm,
	submitSurveyResponse,
	listSurveys,
	getSurvey,
	listSurveyResponses,
	saveSurvey,
	publishSurvey,
	closeSurvey,
	deleteSurvey
}
