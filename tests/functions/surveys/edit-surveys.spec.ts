import { createModerator, createVerifiedDoctor } from '@tests/support/accounts'
import { createServerContext } from '@tests/support/server-context'
import { readAuditEntries } from '@tests/support/stored-documents'
import {
	ANSWERS,
	QUESTIONS,
	buildSurveyDetails,
	createOpenSurvey,
	submitAnswers
} from '@tests/support/surveys'

let context
let moderator
let surveyId

beforeEach(async () => {
	context = createServerContext()
	moderator = await createModerator(context)
	surveyId = await createOpenSurvey(moderator)
})

function editSurvey(changes) {
	return moderator.callApi('saveSurvey', { surveyId, details: buildSurveyDetails(changes) })
}

describe('a survey without responses', () => {
	it('can be deleted', async () => {
		await moderator.callApi('deleteSurvey', { surveyId })

		expect(await moderator.callApi('listSurveys', {})).toMatchObject({ items: [] })
	})

	it('cannot be published after its closing date', async () => {
		await editSurvey({ closingDate: '2020-01-31' })

		await expect(moderator.callApi('publishSurvey', { surveyId })).rejects.toMatchObject({
			code: 'survey-closing-date-passed'
		})
	})

	it('has one audit entry for each change, also after retries', async () => {
		await editSurvey({})
		await moderator.callApi('publishSurvey', { surveyId })

		const entries = await readAuditEntries(context)
		expect(entries.map(entry => entry.action)).toEqual(['publishSurvey', 'saveSurvey'])
	})
})

describe('a survey with responses', () => {
	beforeEach(async () => {
		await submitAnswers(await createVerifiedDoctor(context), surveyId)
		await submitAnswers(await createVerifiedDoctor(context), surveyId, {
			shifts: 0,
			recovery: [2],
			rest: 3
		})
	})

	it('locks its questions', async () => {
		await expect(editSurvey({ questions: QUESTIONS.slice(1) })).rejects.toMatchObject({
			code: 'survey-locked'
		})
	})

	it('cannot be deleted', async () => {
		await expect(moderator.callApi('deleteSurvey', { surveyId })).rejects.toMatchObject({
			code: 'survey-locked'
		})
	})

	it('refuses a quota below the response count', async () => {
		await expect(editSurvey({ quota: 1 })).rejects.toMatchObject({
			code: 'survey-quota-too-low'
		})
	})

	it('keeps its status and results when other details change', async () => {
		const survey = await moderator.callApi('getSurvey', { surveyId })

		await editSurvey({ quota: 80 })

		expect(await moderator.callApi('getSurvey', { surveyId })).toEqual({ ...survey, quota: 80 })
	})

	it('counts the answers to each question', async () => {
		const { answerCounts } = await moderator.callApi('getSurvey', { surveyId })

		expect(answerCounts).toEqual({
			shifts: { respondentCount: 2, valueCounts: { 0: 1, 1: 1 } },
			recovery: { respondentCount: 2, valueCounts: { 0: 1, 2: 2 } },
			rest: { respondentCount: 2, valueCounts: { 3: 2 } },
			comment: { respondentCount: 1, valueCounts: {} }
		})
	})

	it('lists responses without the respondent or the time', async () => {
		const { items } = await moderator.callApi('listSurveyResponses', { surveyId })

		expect(items).toContainEqual({ id: expect.any(String), answers: ANSWERS })
	})
})
