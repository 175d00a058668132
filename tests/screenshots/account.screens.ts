import { getLatestSignInCode } from '@dev/mail/inbox-client'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { signInAs } from '@tests/e2e/support/app'
import { pickImage } from '@tests/e2e/support/image-picker'
import { failRequests } from '@tests/e2e/support/network-states'
import { createEmailAddress } from '@tests/e2e/support/sign-in'
import { createSuspendedDoctor, createVerifiedDoctor, replaceDevice } from '@tests/support/accounts'

import { expect, test } from './support/test'

test('sign-in and registration', async ({ page, t, capture }) => {
	const email = createEmailAddress()
	await page.goto('/')
	await page.getByRole('textbox', { name: t('account:signIn.email') }).fill(email)
	await capture('01-welcome')

	const restoreRequests = await failRequests(page)
	await page.getByRole('button', { name: t('account:signIn.sendCode') }).click()
	await expect(page.getByText(t('errors:unavailable'))).toBeVisible()
	await capture('02-welcome-unreachable')
	await restoreRequests()
	await page.getByRole('button', { name: t('common:retry') }).click()

	const codeInput = page.getByLabel(t('account:signIn.code'))
	await codeInput.fill('4829')
	await capture('03-code')
	const code = await getLatestSignInCode(email)
	await codeInput.fill(code === '482913' ? '482914' : '482913')
	await expect(page.getByRole('alert')).toBeVisible()
	await capture('04-code-wrong')
	await codeInput.fill(code)

	const submitButton = page.getByRole('button', { name: t('credentials:form.submit') })
	await expect(submitButton).toBeVisible()
	await capture('05-registration')
	await submitButton.click()
	await capture('06-registration-errors')
	await page.getByLabel(t('credentials:form.name')).fill('Seo Jiwon')
	await page.getByLabel(t('credentials:numberLabel.licence')).fill('제 133456 호')
	await page.getByRole('button', { name: t('credentials:form.addPhoto') }).click()
	await pickImage(page)
	await page.getByRole('checkbox').click()
	await capture('07-registration-filled')
	await submitButton.click()
	await page.getByRole('button', { name: t('common:refresh') }).click()
	await expect(page.getByRole('button', { name: t('common:refresh') })).toBeEnabled()
	await capture('08-pending')
})

test('rejected registration and legal documents', async ({ page, t, capture }) => {
	await signInAs(page, SEED_ACCOUNTS.rejected)
	await expect(page.getByText(t('credentials:rejected.title'))).toBeVisible()
	await capture('09-rejected')
	await page.getByRole('button', { name: t('credentials:rejected.resubmit') }).click()
	await page.getByRole('button', { name: /Privacy notice|개인정보 처리방침/ }).click()
	await capture('10-privacy-notice')
})

test('suspended account', async ({ page, t, capture }) => {
	await signInAs(page, await createSuspendedDoctor(createDevServerContext()))
	await expect(page.getByText(t('account:suspended.title'))).toBeVisible()
	await capture('11-suspended')
})

test('new and replaced device', async ({ page, t, capture }) => {
	const doctor = await createVerifiedDoctor(createDevServerContext())
	await signInAs(page, doctor)
	await expect(page.getByText(t('account:newDevice.title'))).toBeVisible()
	await capture('12-new-device')
	await page.getByRole('button', { name: t('account:newDevice.confirm') }).click()
	await expect(page.getByText(t('account:newDevice.title'))).toBeHidden()

	await replaceDevice(doctor)
	await expect(page.getByText(t('account:deviceReplaced.title'))).toBeVisible()
	await capture('13-device-replaced')
})

test('notifications and member profile', async ({ page, t, capture }) => {
	await signInAs(page, SEED_ACCOUNTS.surgeon)
	await page
		.getByRole('button', { name: t('notifications:title') })
		.first()
		.click()
	await expect(page.getByText(t('notifications:kinds.message')).first()).toBeVisible()
	await capture('14-notifications')
	await page.getByRole('button', { name: t('common:back') }).click()

	await page.getByText(SEED_ACCOUNTS.internist.name, { exact: true }).first().click()
	await page.getByRole('button', { name: SEED_ACCOUNTS.internist.name }).first().click()
	await expect(page.getByText(t('directory:selfReported'))).toBeVisible()
	await capture('15-member-profile')
	await page.getByRole('button', { name: t('moderation:report') }).click()
	await capture('16-report-sheet')
})
