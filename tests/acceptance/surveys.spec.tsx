import { fireEvent } from '@testing-library/react-native'

import { createId } from '@core/id'

import { createModerator, createVerifiedDoctor } from '@tests/support/accounts'
import { renderApp } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'
import { ANSWERS, createOpenSurvey, submitAnswers } from '@tests/support/surveys'

let context
let moderator
let doctor
let title
let surveyId
let app

beforeEach(async () => {
	context = createSharedServerContext()
	moderator = await createModerator(context)
	doctor = await createVerifiedDoctor(context, { specialty: 'tuberculosis' })
	title = `Night duty ${createId()}`
	surveyId = await createOpenSurvey(moderator, {
		title,
		reward: 100,
		quota: 1,
		eligibleSpecialties: ['tuberculosis']
	})
	app = await renderApp(doctor)
	await openSurvey()
	await answerQuestions()
})

async function openSurvey() {
	await app.pressControl('tab', 'More')
	await app.pressButton('Surveys')
	fireEvent.press(await app.findByText(title))
}

async function answerQuestions() {
	await app.pressControl('radio', '1 to 4')
	await app.pressButton('Next')
	fireEvent.press(app.getByRole('checkbox', { name: 'Coffee' }))
	fireEvent.press(app.getByRole('checkbox', { name: 'Sleep' }))
	await app.pressButton('Next')
	fireEvent.press(app.getByRole('radio', { name: '3' }))
	await app.pressButton('Next')
	fireEvent.changeText(app.getByLabelText('Your answer'), 'More sleep')
}

describe('a member who has answered every question', () => {
	afterEach(() => moderator.callApi('closeSurvey', { surveyId }))

	it('acceptance 11: survey reward raises the balance by 100 with one ledger entry', async () => {
		await app.pressButton('Submit')
		await app.pressButton('View points')

		expect(await app.findByText('100 P')).toBeOnTheScreen()
		expect(await app.findAllByText(/^Survey reward/)).toHaveLength(1)
		expect(app.getByText('+100 P')).toBeOnTheScreen()
	})

	it('survey quota: sees "Survey full" and gets no points when the quota fills mid-answer', async () => {
		await submitAnswers(
			await createVerifiedDoctor(context, { specialty: 'tuberculosis' }),
			surveyId
		)

		await app.pressButton('Submit')

		expect(await app.findByText('Survey full')).toBeOnTheScreen()
		expect(await doctor.readUser()).toMatchObject({ pointBalance: 0 })
	})

	it('cannot submit offline', async () => {
		app.device.network.setAirplaneMode(true)

		expect(await app.findByRole('button', { name: 'Submit', disabled: true })).toBeOnTheScreen()
	})

	it('submits the same answers after the app restarts', async () => {
		await app.restart()
		await openSurvey()

		await app.pressButton('Submit')

		await app.findByText('Thank you')
		expect(await moderator.callApi('listSurveyResponses', { surveyId })).toMatchObject({
			items: [{ answers: ANSWERS }]
		})
	})
})
