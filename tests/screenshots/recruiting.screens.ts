import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { signInAs } from '@tests/e2e/support/app'
import { createStaff, createVerifiedDoctor, signInAgain } from '@tests/support/accounts'

import {
	closeSheet,
	getText,
	getTextBox,
	openTab,
	pressButton,
	pressButtons,
	pressRow,
	selectRadio,
	toggleCheckbox,
	waitForText
} from './support/controls'
import { signInOnNewDevice } from './support/sign-in'
import { expect, test } from './support/test'

test('the dashboard', async ({ page, t, capture, states }) => {
	await signInAs(page, SEED_ACCOUNTS.recruiter)
	await openTab(page, t('account:tabs.jobs'))
	await states.captureContent('jobs-header')
	await states.captureAll('dashboard', () => pressButton(page, t('jobs:dashboard.title')))
	await pressButton(page, t('jobs:editor.newTitle'))
	await capture('new-posting')
	await pressButton(page, t('jobs:fields.deadline'))
	await capture('deadline-sheet')
	await closeSheet(page)
	await pressButton(page, t('common:back'))
	await states.captureAll('draft', () => pressRow(page, 'Vascular surgery fellow'))
	await pressButton(page, t('common:back'))

	await states.captureAll('applicants', () => pressRow(page, 'Trauma surgeon'))
	await states.captureAll('applicant', () => pressRow(page, 'Ryu Siwoo'))
	await pressButton(page, t('jobs:review.changeStatus'))
	await selectRadio(page, t('jobs:applicationStatus.interview'))
	await capture('status-sheet')
	await closeSheet(page)
	await pressButton(page, t('common:back'))
	await selectRadio(page, t('jobs:applicationStatus.accepted'))
	await waitForText(page, t('jobs:applicants.emptyStatusTitle'))
	await capture('applicants-empty')

	await pressButton(page, t('common:moreOptions'))
	await capture('posting-options')
	await pressButtons(page, [t('jobs:applicants.copy'), t('jobs:editor.publish')])
	await page.getByRole('alert').scrollIntoViewIfNeeded()
	await capture('copy-invalid')
})

test('staff', async ({ page, t, capture }) => {
	const staff = await createStaff(createDevServerContext(), { termsAcceptance: null })
	await signInAs(page, staff)
	await toggleCheckbox(page)
	await capture('staff-terms')
	await pressButton(page, t('common:continue'))
	await waitForText(page, t('jobs:dashboard.emptyTitle'))
	await capture('dashboard-empty')
	await openTab(page, t('account:tabs.more'))
	await capture('staff-more')
	await openTab(page, t('account:tabs.postings'))
	await staff.updateUser({ isRecruiter: false })
	await waitForText(page, t('jobs:dashboard.revokedTitle'))
	await capture('staff-revoked')
})

test('a request for rights', async ({ page, t, capture, states }) => {
	const doctor = await createVerifiedDoctor(createDevServerContext(), { isModerator: true })
	await signInOnNewDevice(page, doctor, t)
	await openTab(page, t('account:tabs.more'))
	await states.captureAll('request', () => pressButton(page, t('settings:more.recruiterRequest')))
	await getTextBox(page, t('jobs:request.note')).fill('Head of medicine')
	await pressButton(page, t('jobs:request.submit'))
	await waitForText(page, t('jobs:request.submitted'))
	await expect(getText(page, t('jobs:request.submitted'))).toBeHidden()
	await capture('request-pending')

	const { callApi } = await signInAgain(doctor)
	const { request } = await callApi('getOwnRecruiterRequest', {})
	await callApi('declineRecruiterRequest', {
		requestId: request.id,
		reason: t('jobs:requestQueue.presetReasons.unconfirmed')
	})
	await waitForText(page, t('jobs:request.declinedTitle'))
	await expect(getText(page, t('notifications:kinds.recruiterDecision'))).toBeHidden()
	await capture('request-declined')
	await doctor.updateUser({ isRecruiter: true, recruiterHospitalName: request.hospitalName })
	await waitForText(page, t('jobs:request.grantedTitle'))
	await capture('request-granted')
})
