import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { signInAs } from '@tests/e2e/support/app'
import { createStaff, createVerifiedDoctor, signInAgain } from '@tests/support/accounts'
import { createRecruiterRequest } from '@tests/support/jobs'

import { expect, test } from './support/test'

function getButton(page, name) {
	return page.getByRole('button', { name }).first()
}

test('the dashboard', async ({ page, t, capture }) => {
	await signInAs(page, SEED_ACCOUNTS.recruiter)
	await page.getByRole('tab', { name: t('account:tabs.jobs') }).click()
	await capture('00-jobs-header')
	await getButton(page, t('jobs:dashboard.title')).click()
	await expect(getButton(page, 'Vascular surgery fellow')).toBeVisible()
	await capture('01-dashboard')
	await getButton(page, t('jobs:editor.newTitle')).click()
	await capture('02-new-posting')
	await getButton(page, t('common:back')).click()

	await getButton(page, 'Trauma surgeon').click()
	await expect(getButton(page, t('common:moreOptions'))).toBeVisible()
	await capture('03-applicants')
	await getButton(page, 'Ryu Siwoo').click()
	await expect(getButton(page, t('jobs:review.changeStatus'))).toBeVisible()
	await capture('04-applicant')
	await getButton(page, t('jobs:review.changeStatus')).click()
	await page.getByRole('radio', { name: t('jobs:applicationStatus.interview') }).click()
	await capture('05-status-sheet')
	await getButton(page, t('common:close')).click()
	await getButton(page, t('common:back')).click()

	await getButton(page, t('common:moreOptions')).click()
	await capture('06-posting-menu')
	await getButton(page, t('jobs:applicants.copy')).click()
	await getButton(page, t('jobs:editor.publish')).click()
	await capture('07-copy-errors')
})

test('staff', async ({ page, t, capture }) => {
	const staff = await createStaff(createDevServerContext())
	await staff.updateUser({ termsAcceptance: null })
	await signInAs(page, staff)
	await page.getByRole('checkbox').click()
	await capture('08-staff-terms')
	await getButton(page, t('common:continue')).click()
	await expect(page.getByText(t('jobs:dashboard.emptyTitle'))).toBeVisible()
	await capture('08-staff-empty')
	await page.getByRole('tab', { name: t('account:tabs.more') }).click()
	await capture('08-staff-more')
	await page.getByRole('tab', { name: t('account:tabs.postings') }).click()
	await staff.updateUser({ isRecruiter: false })
	await expect(page.getByText(t('jobs:dashboard.revokedTitle'))).toBeVisible()
	await capture('09-staff-revoked')
})

test('a request for rights', async ({ page, t, capture }) => {
	const doctor = await createVerifiedDoctor(createDevServerContext(), { isModerator: true })
	await doctor.callApi('declineRecruiterRequest', {
		requestId: await createRecruiterRequest(doctor),
		reason: t('jobs:requestQueue.presetReasons.unconfirmed')
	})
	await signInAs(page, doctor)
	await page.getByRole('button', { name: t('account:newDevice.confirm') }).click()
	await getButton(page, t('notifications:title')).click()
	await getButton(page, t('notifications:kinds.recruiterDecision')).click()
	await expect(page.getByText(t('jobs:request.declinedTitle'))).toBeVisible()
	await capture('10-request-declined')
	await getButton(page, t('jobs:request.submit')).click()
	await expect(page.getByText(t('jobs:request.pendingTitle'))).toBeVisible()
	await capture('11-request-pending')

	const { callApi } = await signInAgain(doctor)
	const { request } = await callApi('getOwnRecruiterRequest', {})
	await callApi('approveRecruiterRequest', { requestId: request.id })
	await expect(page.getByText(t('jobs:request.grantedTitle'))).toBeVisible()
	await capture('12-request-granted')
	await doctor.updateUser({ isRecruiter: false })
	await expect(page.getByText(t('jobs:request.introTitle'))).toBeVisible()
	await capture('13-request-form')

	await getButton(page, t('common:back')).click()
	await getButton(page, t('common:back')).click()
	await page.getByRole('tab', { name: t('account:tabs.more') }).click()
	await getButton(page, t('account:moderatorTools')).click()
	await getButton(page, t('moderation:overview.queues.recruiterRequests')).click()
	await expect(getButton(page, t('jobs:requestQueue.decline'))).toBeVisible()
	await capture('14-queue')
	await getButton(page, t('jobs:requestQueue.decline')).click()
	await capture('15-queue-decline')
})
