import { fireEvent } from '@testing-library/react-native'

import { getSeoulDate } from '@core/time/seoul-date'

import { closeRecruiterPostings } from '@functions/jobs/close-recruiter-postings'

import { createRecruiter, createVerifiedDoctor } from '@tests/support/accounts'
import { registerCleanup } from '@tests/support/cleanup'
import { createApplication, createJobPosting, readApplication } from '@tests/support/jobs'
import { renderApp } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'

let context, recruiter, doctor, posting

/** Closing today puts it on the first page of the shared list. */
function createListedPosting(overrides = {}) {
	return createJobPosting(recruiter, { deadline: getSeoulDate(Date.now()), ...overrides })
}

beforeEach(async () => {
	context = createSharedServerContext()
	recruiter = await createRecruiter(context)
	doctor = await createVerifiedDoctor(context)
	posting = await createListedPosting()
	registerCleanup(() => closeRecruiterPostings(context, recruiter.id))
})

async function openJobsTab(app) {
	await app.pressControl('tab', 'Jobs')
}

async function renderJobsList() {
	const app = await renderApp(doctor)
	await openJobsTab(app)
	await app.findByText(posting.title)
	return app
}

async function renderResumePreview() {
	const app = await renderJobsList()
	fireEvent.press(app.getByText(posting.title))
	await app.pressButton('Apply')
	return app
}

async function sendApplication(app) {
	fireEvent.press(
		await app.findByRole('checkbox', { name: /I agree .* to Hanbit University Hospital/ })
	)
	await app.pressButton('Send application')
	await app.findByText('Your application')
}

describe('the jobs list', () => {
	it('acceptance 8: lists only the postings of the chosen region', async () => {
		const busanPosting = await createListedPosting({ region: 'KR-26' })
		const app = await renderJobsList()

		await app.pressButton('Region')
		await app.pressControl('radio', 'Busan')

		await app.findByRole('button', { name: 'Clear Busan' })
		expect(await app.findByText(busanPosting.title)).toBeOnTheScreen()
		expect(app.queryByText(posting.title)).toBeNull()
	})

	it('shows "No postings match these filters" for a region without postings', async () => {
		const app = await renderJobsList()

		await app.pressButton('Region')
		await app.pressControl('radio', 'Ulsan')

		expect(await app.findByText('No postings match these filters')).toBeOnTheScreen()
	})

	it('remembers the saved toggle, which lists only bookmarked postings', async () => {
		const otherPosting = await createListedPosting()
		const app = await renderJobsList()
		await app.pressButton(`Save ${posting.title}`)
		fireEvent.press(app.getByRole('checkbox', { name: 'Saved' }))
		await app.findByRole('checkbox', { name: 'Saved', checked: true })
		await app.findByText(posting.title)

		await app.restart()
		await openJobsTab(app)

		expect(await app.findByText(posting.title)).toBeOnTheScreen()
		expect(app.queryByText(otherPosting.title)).toBeNull()
	})

	it('opens a cached posting after an offline restart, with Apply disabled', async () => {
		const app = await renderJobsList()
		await app.stop()
		app.device.network.setAirplaneMode(true)
		app.start()

		await openJobsTab(app)
		fireEvent.press(await app.findByText(posting.title))

		expect(await app.findByText('You are offline. Connect to apply.')).toBeOnTheScreen()
		expect(app.getByText(posting.body)).toBeOnTheScreen()
		expect(app.getByRole('button', { name: 'Apply' })).toBeDisabled()
	})
})

describe('applying', () => {
	it('acceptance 9: shows "Already applied" at the second attempt', async () => {
		const app = await renderResumePreview()
		await sendApplication(app)

		await app.pressButton('Apply')

		expect(await app.findByText('Already applied')).toBeOnTheScreen()
	})

	it('warns about the applicant’s own hospital and waits for consent', async () => {
		const app = await renderResumePreview()

		expect(await app.findByText('This looks like your own hospital')).toBeOnTheScreen()
		expect(app.getByRole('button', { name: 'Send application' })).toBeDisabled()
	})

	it('is disabled, with the reason, once the posting has closed', async () => {
		const app = await renderJobsList()
		await recruiter.callApi('closePosting', { postingId: posting.id })

		fireEvent.press(app.getByText(posting.title))

		expect(await app.findByText('This posting is closed.')).toBeOnTheScreen()
		expect(app.getByRole('button', { name: 'Apply' })).toBeDisabled()
	})

	it('sends the profile’s entries with one added in the editor', async () => {
		const app = await renderResumePreview()
		await app.pressButton('Edit resume')
		await app.pressButton('Add training')
		fireEvent.changeText(await app.findByLabelText('Training hospital'), '누리종합병원')
		await app.pressButton('Done')
		await app.pressButton('Save')

		await sendApplication(app)

		const { resumeSnapshot } = await readApplication(doctor, posting)
		expect(resumeSnapshot.entries.map(({ org }) => org)).toEqual([
			'Hanbit University Hospital',
			'Ministry of Health and Welfare',
			'누리종합병원'
		])
	})

	it('can be withdrawn after a warning', async () => {
		await createApplication(doctor, posting)
		const app = await renderJobsList()
		await app.pressButton('My applications')

		await app.pressButton('Withdraw')
		expect(await app.findByText(/You cannot apply to this posting again/)).toBeOnTheScreen()
		await app.pressButton('Withdraw')

		expect(await app.findByText('Withdrawn')).toBeOnTheScreen()
		expect(app.queryByRole('button', { name: 'View resume' })).toBeNull()
	})
})
