import { fireEvent, waitFor } from '@testing-library/react-native'

import { createId } from '@core/id'

import { getLatestSignInCode } from '@dev/mail/inbox-client'
import {
	createAccount,
	createPendingDoctor,
	createRejectedDoctor,
	createVerifiedDoctor
} from '@tests/support/accounts'
import { pickLibraryImage } from '@tests/support/image-picker'
import { renderApp, renderAppOnDevice } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'
import { createTestDevice } from '@tests/support/test-device'

const PENDING_TITLE = 'We are checking your licence'

let context

beforeEach(() => {
	context = createSharedServerContext()
})

function createEmail() {
	return `${createId()}@wardroom.test`
}

async function submitEmail(app, email) {
	fireEvent.changeText(await app.findByLabelText('E-mail'), email)
	await app.pressButton('Send code')
}

async function receiveCode(app, email) {
	await submitEmail(app, email)
	await app.findByText('Enter your code')
	return getLatestSignInCode(email)
}

async function fillIdentity(app) {
	fireEvent.changeText(await app.findByLabelText('Real name'), '김서연')
	fireEvent.changeText(app.getByLabelText('Licence number'), '제 123456 호')
}

async function submitDocument(app) {
	await app.pressButton('Add photo')
	await pickLibraryImage()
	fireEvent.press(app.getByRole('checkbox', { name: /I agree/ }))
	await app.pressButton('Submit for review')
}

describe('sign-in', () => {
	it('shows a wrong code’s error, then accepts the right code pasted with a space', async () => {
		const app = renderAppOnDevice(await createTestDevice())
		const code = await receiveCode(app, createEmail())

		fireEvent.changeText(
			app.getByLabelText('Six-digit code'),
			code === '000000' ? '000001' : '000000'
		)
		expect(await app.findByText('That code is not right. Tries left: 4.')).toBeOnTheScreen()

		fireEvent.changeText(
			app.getByLabelText('Six-digit code'),
			`${code.slice(0, 3)} ${code.slice(3)}`
		)
		expect(await app.findByText('Get verified')).toBeOnTheScreen()
	})

	it('keeps the button busy while the server does not respond', async () => {
		const app = renderAppOnDevice(await createTestDevice())
		const sendRequest = jest.spyOn(globalThis, 'fetch')
		app.device.network.functions.stallNextRequest(/requestCode/)

		await submitEmail(app, createEmail())
		await waitFor(() =>
			expect(sendRequest).toHaveBeenCalledWith(
				expect.stringContaining('/requestCode'),
				expect.anything()
			)
		)

		expect(app.getByRole('button', { name: 'Send code' })).toBeBusy()
	})

	it('offers a retry when the server is unreachable', async () => {
		const app = renderAppOnDevice(await createTestDevice())
		app.device.network.setReachable(false)

		await submitEmail(app, createEmail())
		expect(await app.findByText(/We could not reach Wardroom/)).toBeOnTheScreen()

		app.device.network.setReachable(true)
		await app.pressButton('Try again')
		expect(await app.findByText('Enter your code')).toBeOnTheScreen()
	})

	it('offers a retry of the same code after a server error', async () => {
		const app = renderAppOnDevice(await createTestDevice())
		const code = await receiveCode(app, createEmail())
		const error = { status: 'INTERNAL', details: { code: 'internal', parameters: {} } }
		jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce({
			status: 500,
			json: async () => ({ error })
		})

		fireEvent.changeText(app.getByLabelText('Six-digit code'), code)
		await app.pressButton('Try again')

		expect(await app.findByText('Get verified')).toBeOnTheScreen()
	})

	it('takes a member on their own device to the tabs', async () => {
		const doctor = await createVerifiedDoctor(context)
		const app = renderAppOnDevice(await createTestDevice())
		await app.device.storeDeviceKey(doctor)
		const code = await receiveCode(app, doctor.email)

		fireEvent.changeText(app.getByLabelText('Six-digit code'), code)

		expect(await app.findByRole('tab', { name: /Messages/ })).toBeOnTheScreen()
	})
})

describe('registration', () => {
	it('acceptance 1: a new user who submits registration sees the Pending screen and no tabs', async () => {
		const app = renderAppOnDevice(await createTestDevice())
		const code = await receiveCode(app, createEmail())
		fireEvent.changeText(app.getByLabelText('Six-digit code'), code)

		await fillIdentity(app)
		await submitDocument(app)
		await app.pressButton('Refresh')
		await app.findByText(/Last checked at/)

		expect(app.getByText(PENDING_TITLE)).toBeOnTheScreen()
		expect(app.queryAllByRole('tab', { includeHiddenElements: true })).toHaveLength(0)
	})

	it('acceptance 2: after a moderator approves, Refresh shows the Home tabs', async () => {
		// The shared queue lists the oldest first.
		const applicant = await createPendingDoctor(context, { name: createId(), createdAt: 0 })
		const applicantApp = await renderApp(applicant)
		const moderatorApp = await renderApp(
			await createVerifiedDoctor(context, { isModerator: true })
		)
		await applicantApp.findByText(PENDING_TITLE)

		await moderatorApp.pressControl('tab', 'More')
		fireEvent.press(await moderatorApp.findByText('Moderation'))
		fireEvent.press(await moderatorApp.findByText('Credentials'))
		fireEvent.press(await moderatorApp.findByText(applicant.name))
		await moderatorApp.pressButton('Approve')
		await moderatorApp.findByText(`Approve ${applicant.name}?`)
		await moderatorApp.pressButton('Approve')
		await moderatorApp.findByText(`${applicant.name} is approved`)
		await applicantApp.pressButton('Refresh')

		expect(await applicantApp.findByRole('tab', { name: /Messages/ })).toBeOnTheScreen()
	})

	it('names what an incomplete form lacks, and keeps what was typed', async () => {
		const app = await renderApp(await createAccount(context))
		await fillIdentity(app)

		await app.pressButton('Submit for review')

		expect(await app.findByText('Add a photo of your document.')).toBeOnTheScreen()
		expect(app.getByText('Please agree to continue.')).toBeOnTheScreen()
		expect(app.getByLabelText('Real name')).toHaveDisplayValue('김서연')
	})

	it('finishes by itself when the network returns', async () => {
		const app = await renderApp(await createAccount(context))
		await fillIdentity(app)
		app.device.network.setAirplaneMode(true)
		await submitDocument(app)
		await app.findByText(/We will keep trying/)

		app.device.network.setAirplaneMode(false)

		expect(await app.findByText(PENDING_TITLE)).toBeOnTheScreen()
	})

	it('shows a rejected applicant the reason, and returns to Pending after they resubmit', async () => {
		const applicant = await createRejectedDoctor(context)
		const app = await renderApp(applicant)
		expect(await app.findByText(applicant.rejectReason)).toBeOnTheScreen()

		await app.pressButton('Resubmit')
		await submitDocument(app)

		expect(await app.findByText(PENDING_TITLE)).toBeOnTheScreen()
	})
})
