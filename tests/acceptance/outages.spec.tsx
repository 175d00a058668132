import { fireEvent } from '@testing-library/react-native'

import { createId } from '@core/id'
import { getSeoulDate } from '@core/time/seoul-date'

import { closeRecruiterPostings } from '@functions/jobs/close-recruiter-postings'

import { getLatestSignInCode } from '@dev/mail/inbox-client'
import {
	createAccount,
	createModerator,
	createRecruiter,
	createVerifiedDoctor
} from '@tests/support/accounts'
import { registerCleanup } from '@tests/support/cleanup'
import { pickLibraryImage } from '@tests/support/image-picker'
import { createJobPosting } from '@tests/support/jobs'
import { listStoredMessages } from '@tests/support/messaging'
import { createColleagues, sendText } from '@tests/support/messaging-ui'
import { startMediaOutage, startSmtpOutage } from '@tests/support/outages'
import { renderApp, renderAppOnDevice } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'
import { QUESTIONS, createOpenSurvey } from '@tests/support/surveys'
import { createTestDevice } from '@tests/support/test-device'
import { waitUntil } from '@tests/support/wait-until'

const UNREACHABLE_MESSAGE = /We could not reach Wardroom/

let context

beforeEach(() => {
	context = createSharedServerContext()
})

async function submitNewEmail() {
	const email = `${createId()}@wardroom.test`
	const app = renderAppOnDevice(await createTestDevice())
	fireEvent.changeText(await app.findByLabelText('E-mail'), email)
	await app.pressButton('Send code')
	return { app, email }
}

describe('with SMTP down', () => {
	it('sign-in says so, and a retry mails the typed address', async () => {
		jest.spyOn(console, 'error').mockImplementation()
		const endOutage = await startSmtpOutage()
		const { app, email } = await submitNewEmail()
		await app.findByText(/We could not send the e-mail/)

		endOutage()
		await app.pressButton('Try again')

		await app.findByText('Enter your code')
		expect(await getLatestSignInCode(email)).toMatch(/^\d{6}$/)
	})
})

describe('with the media store down', () => {
	let endOutage

	beforeEach(() => {
		endOutage = startMediaOutage()
	})

	it('registration says so, and finishes by itself', async () => {
		const app = await renderApp(await createAccount(context))
		fireEvent.changeText(await app.findByLabelText('Real name'), '김서연')
		fireEvent.changeText(app.getByLabelText('Licence number'), '123456')
		fireEvent.press(app.getByRole('checkbox', { name: /I agree/ }))
		await app.pressButton('Add photo')
		await pickLibraryImage()
		await app.pressButton('Submit for review')
		await app.findByText(/We will keep trying/)

		endOutage()

		expect(await app.findByText('We are checking your licence')).toBeOnTheScreen()
	})

	it('a chat photo shows Sending, and is sent by itself with its caption', async () => {
		const { seoyeon, conversationId } = await createColleagues()
		const app = await renderApp(seoyeon)
		fireEvent.press(await app.findByText('Good morning'))
		await app.pressButton('Add a photo')
		await pickLibraryImage()
		const uploadFile = jest.spyOn(app.device.dependencies.fileStore, 'uploadFile')
		await sendText(app, 'Day 3')
		await waitUntil(() => expect(uploadFile).toHaveBeenCalled())
		await expect(uploadFile.mock.results[0].value).resolves.toEqual({ status: 503 })
		await app.findByText('Sending')

		endOutage()

		await waitUntil(async () =>
			expect(await listStoredMessages(context, conversationId)).toMatchObject([
				{ kind: 'text' },
				{ kind: 'image' }
			])
		)
		expect(app.getByText('Day 3')).toBeOnTheScreen()
	})

	it('a post with an image waits, and is published by itself', async () => {
		const author = await createVerifiedDoctor(context, { specialty: 'radiology' })
		const app = await renderApp(author)
		await app.pressControl('tab', 'Community')
		fireEvent.press(await app.findByText('Radiology'))
		fireEvent.press((await app.findAllByRole('button', { name: 'Write a post' }))[0])
		fireEvent.changeText(await app.findByLabelText('Title'), 'Chest film')
		fireEvent.changeText(app.getByLabelText('Text'), 'What do you see?')
		await app.pressButton('Add a photo')
		await pickLibraryImage()
		await app.findByRole('button', { name: 'Remove Photo 1' })
		await app.pressButton(`Post as ${author.name}`)
		await app.findByText('Waiting to retry')

		endOutage()

		await waitUntil(async () =>
			expect((await author.callApi('listMyPosts', {})).items).toMatchObject([
				{ title: 'Chest film', imageCount: 1 }
			])
		)
	})
})

describe('with the functions down', () => {
	it('sign-in says so, and a retry accepts the code whose response was lost', async () => {
		const { app, email } = await submitNewEmail()
		const codeInput = await app.findByLabelText('Six-digit code')
		app.device.network.functions.loseResponses(/verifyCode/)
		fireEvent.changeText(codeInput, await getLatestSignInCode(email))
		await app.findByText(UNREACHABLE_MESSAGE)

		app.device.network.functions.restoreConnections()
		await app.pressButton('Try again')

		expect(await app.findByText('Get verified')).toBeOnTheScreen()
	})

	it('an application says so, keeps the consent, and is sent on a retry', async () => {
		const recruiter = await createRecruiter(context)
		registerCleanup(() => closeRecruiterPostings(context, recruiter.id))
		const posting = await createJobPosting(recruiter, { deadline: getSeoulDate(Date.now()) })
		const app = await renderApp(await createVerifiedDoctor(context))
		await app.pressControl('tab', 'Jobs')
		fireEvent.press(await app.findByText(posting.title))
		await app.pressButton('Apply')
		await app.pressControl('checkbox', /I agree/)
		app.device.network.functions.refuseConnections()
		await app.pressButton('Send application')
		await app.findByText(UNREACHABLE_MESSAGE)

		app.device.network.functions.restoreConnections()
		await app.pressButton('Send application')

		expect(await app.findByText('Your application')).toBeOnTheScreen()
	})

	it('a survey says so, keeps the answer, and pays once on the retry of a lost response', async () => {
		const moderator = await createModerator(context)
		const title = `Night duty ${createId()}`
		const surveyId = await createOpenSurvey(moderator, {
			title,
			reward: 100,
			questions: QUESTIONS.slice(0, 1),
			eligibleSpecialties: ['radiology']
		})
		registerCleanup(() => moderator.callApi('closeSurvey', { surveyId }))
		const doctor = await createVerifiedDoctor(context, { specialty: 'radiology' })
		const app = await renderApp(doctor)
		await app.pressControl('tab', 'More')
		await app.pressButton('Surveys')
		fireEvent.press(await app.findByText(title))
		await app.pressControl('radio', '1 to 4')
		app.device.network.functions.loseResponses(/submitSurveyResponse/)
		await app.pressButton('Submit')
		await app.findByText(UNREACHABLE_MESSAGE)

		app.device.network.functions.restoreConnections()
		await app.pressButton('Submit')

		await app.findByText('Thank you')
		expect(await doctor.readUser()).toMatchObject({ pointBalance: 100 })
	})
})
