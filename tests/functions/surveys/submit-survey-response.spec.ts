import { eraseSurveysData } from '@functions/surveys/erase-surveys-data'

import {
	createDoctors,
	createModerator,
	createVerifiedDoctor,
	createVerifiedStudent
} from '@tests/support/accounts'
import { createServerContext } from '@tests/support/server-context'
import {
	ANSWERS,
	QUESTIONS,
	buildSurveyDetails,
	createOpenSurvey,
	listPointEntries,
	submitAnswers
} from '@tests/support/surveys'

let context
let moderator
let doctor

beforeEach(async () => {
	context = createServerContext()
	moderator = await createModerator(context)
	doctor = await createVerifiedDoctor(context, { specialty: 'surgery' })
})

async function listOpenSurveyIds(member) {
	const { items } = await member.callApi('listOpenSurveys', {})
	return items.map(survey => survey.id)
}

describe('listOpenSurveys', () => {
	it('offers a survey with no eligibility to a member with no specialty', async () => {
		const surveyId = await createOpenSurvey(moderator)

		expect(await listOpenSurveyIds(await createVerifiedStudent(context))).toEqual([surveyId])
	})

	it('offers only surveys whose role and specialty both match', async () => {
		await createOpenSurvey(moderator, { eligibleRoles: ['student'] })
		await createOpenSurvey(moderator, {
			eligibleRoles: ['doctor'],
			eligibleSpecialties: ['urology']
		})
		const surveyId = await createOpenSurvey(moderator, {
			eligibleRoles: ['doctor'],
			eligibleSpecialties: ['urology', 'surgery']
		})

		expect(await listOpenSurveyIds(doctor)).toEqual([surveyId])
	})

	it.each([
		['answered', surveyId => submitAnswers(doctor, surveyId)],
		['closed', surveyId => moderator.callApi('closeSurvey', { surveyId })],
		['expired', () => context.setTime('2099-01-01')],
		[
			'full',
			async surveyId =>
				Promise.all(
					(await createDoctors(context, 2)).map(other => submitAnswers(other, surveyId))
				)
		]
	])('omits a survey that is %s', async (_state, changeState) => {
		await changeState(await createOpenSurvey(moderator, { quota: 2 }))

		expect(await listOpenSurveyIds(doctor)).toEqual([])
	})
})

describe('getSurveyForm', () => {
	it('does not reveal a draft', async () => {
		await moderator.callApi('saveSurvey', { surveyId: 'draft', details: buildSurveyDetails() })

		await expect(doctor.callApi('getSurveyForm', { surveyId: 'draft' })).rejects.toMatchObject({
			code: 'not-found'
		})
	})

	it("does not reveal other members' answers", async () => {
		const surveyId = await createOpenSurvey(moderator)

		expect(await doctor.callApi('getSurveyForm', { surveyId })).not.toHaveProperty(
			'answerCounts'
		)
	})
})

describe('submitSurveyResponse', () => {
	it('survey quota: 100 concurrent submits against a quota of 10 credit exactly 10', async () => {
		const surveyId = await createOpenSurvey(moderator, { quota: 10 })
		const doctors = await createDoctors(context, 100)

		const outcomes = await Promise.all(
			doctors.map(member =>
				submitAnswers(member, surveyId).then(
					() => 'credited',
					error => error.code
				)
			)
		)

		const users = await Promise.all(doctors.map(member => member.readUser()))
		expect(outcomes.filter(outcome => outcome === 'credited')).toHaveLength(10)
		expect(outcomes.filter(outcome => outcome === 'survey-full')).toHaveLength(90)
		expect(users.map(user => user.pointBalance)).toEqual(
			outcomes.map(outcome => (outcome === 'credited' ? 100 : 0))
		)
		expect((await moderator.callApi('listSurveyResponses', { surveyId })).items).toHaveLength(
			10
		)
	})

	it('survey quota: concurrent submits within the quota are all counted', async () => {
		const surveyId = await createOpenSurvey(moderator, { quota: 50 })
		const doctors = await createDoctors(context, 20)

		await Promise.all(doctors.map(member => submitAnswers(member, surveyId)))

		expect(await moderator.callApi('getSurvey', { surveyId })).toMatchObject({
			responseCount: 20,
			answerCounts: { shifts: { respondentCount: 20, valueCounts: { 1: 20 } } }
		})
	})

	it('survey quota: a retried submit credits once', async () => {
		const surveyId = await createOpenSurvey(moderator)

		await Promise.all([1, 2, 3].map(() => submitAnswers(doctor, surveyId)))

		expect(await doctor.readUser()).toMatchObject({ pointBalance: 100 })
		expect(await listPointEntries(doctor)).toMatchObject([{ delta: 100, reason: 'Night duty' }])
		expect(await moderator.callApi('getSurvey', { surveyId })).toMatchObject({
			responseCount: 1
		})
	})

	it('survey quota: a retry by the member who filled the survey succeeds', async () => {
		const surveyId = await createOpenSurvey(moderator, { quota: 1 })
		await submitAnswers(doctor, surveyId)

		expect(await submitAnswers(doctor, surveyId)).toEqual({ reward: 100 })
	})

	it('accepts responses until the end of the closing date in Seoul', async () => {
		context.setTime('2027-03-01T14:59:59Z')
		const surveyId = await createOpenSurvey(moderator, { closingDate: '2027-03-01' })
		await submitAnswers(doctor, surveyId)

		context.setTime('2027-03-01T15:00:00Z')

		await expect(
			submitAnswers(await createVerifiedDoctor(context), surveyId)
		).rejects.toMatchObject({ code: 'survey-closed' })
	})

	it('refuses a member who is not eligible', async () => {
		const surveyId = await createOpenSurvey(moderator, { eligibleRoles: ['student'] })

		await expect(submitAnswers(doctor, surveyId)).rejects.toMatchObject({ code: 'not-found' })
	})

	it('gives no points for invalid answers', async () => {
		const surveyId = await createOpenSurvey(moderator)

		await expect(
			submitAnswers(doctor, surveyId, { ...ANSWERS, rest: 6 })
		).rejects.toMatchObject({ code: 'invalid-input' })

		expect(await listPointEntries(doctor)).toEqual([])
		expect(await doctor.readUser()).toMatchObject({ pointBalance: 0 })
	})

	it('refuses answers to questions that have since been edited', async () => {
		const surveyId = await createOpenSurvey(moderator)
		const details = buildSurveyDetails({ questions: [...QUESTIONS].reverse() })
		await moderator.callApi('saveSurvey', { surveyId, details })

		await expect(submitAnswers(doctor, surveyId)).rejects.toMatchObject({
			code: 'survey-changed'
		})
	})
})

describe('eraseSurveysData', () => {
	beforeEach(async () => {
		await submitAnswers(doctor, await createOpenSurvey(moderator))
		await eraseSurveysData(context, doctor.id)
	})

	it('keeps the answers without their respondent', async () => {
		const { docs } = await context.firestore.collection('surveyResponses').get()

		expect(docs.map(snapshot => snapshot.data())).toMatchObject([
			{ userId: null, submittedAt: null, answers: ANSWERS }
		])
	})

	it('deletes the ledger', async () => {
		expect(await listPointEntries(doctor)).toEqual([])
	})
})
