import { fireEvent } from '@testing-library/react-native'

import { createId } from '@core/id'
import { LEGAL_VERSION } from '@core/legal/legal-documents'

import { eraseJobsData } from '@functions/jobs/erase-jobs-data'

import { createStaff, createVerifiedDoctor } from '@tests/support/accounts'
import { registerCleanup } from '@tests/support/cleanup'
import {
	createApplication,
	createJobPosting,
	createPostingDraft,
	createRecruiterRequest,
	readPosting
} from '@tests/support/jobs'
import { renderApp } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'

let context, staff

beforeEach(async () => {
	context = createSharedServerContext()
	staff = await createStaff(context)
	registerCleanup(() => eraseJobsData(context, staff.id))
})

describe('the recruiter dashboard', () => {
	it('acceptance 10: shows the applicant Interview and sends them a push', async () => {
		const doctor = await createVerifiedDoctor(context)
		const posting = await createJobPosting(staff)
		await createApplication(doctor, posting)
		const doctorApp = await renderApp(doctor)
		await doctorApp.pressControl('tab', 'Jobs')
		await doctorApp.pressButton('My applications')
		await doctorApp.findByText('Submitted')
		const staffApp = await renderApp(staff)

		fireEvent.press(await staffApp.findByText(posting.title))
		fireEvent.press(await staffApp.findByText(doctor.name))
		await staffApp.pressButton('Change status')
		await staffApp.pressControl('radio', 'Interview')
		fireEvent.changeText(staffApp.getByLabelText('Note to the applicant'), 'Thursday at 17:30')
		await staffApp.pressButton('Update and notify')

		expect(await doctorApp.findByText('Interview')).toBeOnTheScreen()
		expect(doctorApp.getByText('Thursday at 17:30')).toBeOnTheScreen()
		expect(doctorApp.device.dependencies.pushGateway.receivedPushes).toMatchObject([
			{ kind: 'applicationStatus', targetId: posting.id }
		])
	})

	it('saves a draft that has only a title', async () => {
		const app = await renderApp(staff)
		await app.pressButton('New posting')

		fireEvent.changeText(await app.findByLabelText('Title'), 'Night cover')
		await app.pressButton('Save draft')

		expect(await app.findByText('Draft')).toBeOnTheScreen()
		expect(app.getByText('Night cover')).toBeOnTheScreen()
	})

	it('publishes an edited draft', async () => {
		const postingId = await createPostingDraft(staff)
		const app = await renderApp(staff)
		fireEvent.press(await app.findByText('Draft'))

		fireEvent.changeText(await app.findByLabelText('Salary'), 'Negotiable')
		await app.pressButton('Publish')

		expect(await app.findByText('D-14')).toBeOnTheScreen()
		expect(await readPosting(context, postingId)).toMatchObject({
			status: 'open',
			salaryText: 'Negotiable'
		})
	})
})

describe('recruiter rights', () => {
	it('give staff only their postings and More', async () => {
		const app = await renderApp(staff)

		expect(await app.findByRole('tab', { name: 'Postings' })).toBeOnTheScreen()
		expect(app.getAllByRole('tab')).toHaveLength(2)
	})

	it('open the dashboard to new staff once they accept the terms', async () => {
		await staff.updateUser({ termsAcceptance: null })
		const app = await renderApp(staff)

		fireEvent.press(await app.findByRole('checkbox', { name: /I agree to the terms/ }))
		await app.pressButton('Continue')

		expect(await app.findByText('No postings here yet')).toBeOnTheScreen()
		expect((await staff.readUser()).termsAcceptance).toMatchObject({ version: LEGAL_VERSION })
	})

	it('leave staff an explanation when they end', async () => {
		const app = await renderApp(staff)
		await app.findByText('No postings here yet')

		await staff.updateUser({ isRecruiter: false, recruiterHospitalName: null })

		expect(await app.findByText('Your recruiter rights have ended')).toBeOnTheScreen()
	})

	it('lead a doctor to the dashboard once a moderator approves in the app', async () => {
		const doctor = await createVerifiedDoctor(context, { name: createId() })
		registerCleanup(() => eraseJobsData(context, doctor.id))
		const doctorApp = await renderApp(doctor)
		const moderatorApp = await renderApp(
			await createVerifiedDoctor(context, { isModerator: true })
		)
		// The shared queue lists the oldest request first.
		context.setTime(0)
		await createRecruiterRequest(doctor)

		await moderatorApp.pressControl('tab', 'More')
		await moderatorApp.pressButton(/Moderation/)
		await moderatorApp.pressButton(/Recruiter requests/)
		await moderatorApp.findByText(doctor.name)
		fireEvent.press(moderatorApp.getAllByRole('button', { name: 'Approve' })[0])
		await moderatorApp.findByText(`Let ${doctor.name} recruit?`)
		await moderatorApp.pressButton('Approve')
		fireEvent.press(await doctorApp.findByText('Your recruiter request has been reviewed'))
		await doctorApp.pressButton('Open the dashboard')

		expect(await doctorApp.findByText('No postings here yet')).toBeOnTheScreen()
	})
})
