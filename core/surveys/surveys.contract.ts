import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { type Page, cursorSchema } from '../api/page'
import { idSchema } from '../id'
import { answersSchema } from './answers'
import type { SurveyForm, SurveyResponse, SurveySummary, SurveyWithState } from './survey'
import { surveyDetailsSchema } from './survey.schema'

const surveyIdInput = z.object({ surveyId: idSchema })

export const surveysContract = {
	/** The surveys that the caller can answer, closing soonest first. A page can be empty before the last. */
	listOpenSurveys: {
		access: 'member',
		input: z.object({ cursor: cursorSchema }),
		output: z.custom<Page<SurveySummary>>()
	},
	getSurveyForm: { access: 'member', input: surveyIdInput, output: z.custom<SurveyForm>() },
	/** A second call for the same survey returns the first result and changes nothing. */
	submitSurveyResponse: {
		access: 'member',
		input: surveyIdInput.extend({ questionVersion: z.int().min(1), answers: answersSchema }),
		output: z.custom<{ reward: number }>()
	},
	listSurveys: {
		access: 'moderator',
		input: z.object({ cursor: cursorSchema }),
		output: z.custom<Page<SurveyWithState>>()
	},
	getSurvey: { access: 'moderator', input: surveyIdInput, output: z.custom<SurveyWithState>() },
	listSurveyResponses: {
		access: 'moderator',
		input: surveyIdInput.extend({ cursor: cursorSchema }),
		output: z.custom<Page<Pick<SurveyResponse, 'id' | 'answers'>>>()
	},
	saveSurvey: {
		access: 'moderator',
		input: surveyIdInput.extend({ details: surveyDetailsSchema }),
		output: z.void()
	},
	publishSurvey: { access: 'moderator', input: surveyIdInput, output: z.void() },
	closeSurvey: { access: 'moderator', input: surveyIdInput, output: z.void() },
	deleteSurvey: { access: 'moderator', input: surveyIdInput, output: z.void() }
} satisfies DomainContract
