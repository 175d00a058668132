import { getLatestSignInCode } from '@dev/mail/inbox-client'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { signInAs } from '@tests/e2e/support/app'
import { chooseImage, dragOnCanvas, drawBox, openPreview } from '@tests/e2e/support/image-picker'
import { disconnectNetwork } from '@tests/e2e/support/network-states'
import { createEmailAddress } from '@tests/e2e/support/sign-in'
import { createVerifiedDoctor, replaceDevice } from '@tests/support/accounts'

import {
	getButton,
	getTextBox,
	pressButton,
	pressButtons,
	selectRadio,
	toggleCheckbox,
	waitForText
} from './support/controls'
import { expect, test } from './support/test'

test('sign-in and registration', async ({ page, t, capture, states }) => {
	const email = createEmailAddress()
	await page.goto('/')
	await getTextBox(page, t('account:signIn.email')).fill(email)
	await capture('sign-in')
	await states.captureLoadingAndError('sign-in', () =>
		pressButton(page, t('account:signIn.sendCode'))
	)
	await states.retryLoading()

	const codeInput = page.getByLabel(t('account:signIn.code'))
	await codeInput.fill('4829')
	await capture('code')
	await pressButton(page, t('common:continue'))
	await capture('code-incomplete')
	const code = await getLatestSignInCode(email)
	await codeInput.fill(code === '482913' ? '482914' : '482913')
	await expect(page.getByRole('alert')).toBeVisible()
	await capture('code-wrong')
	let reconnectNetwork = await disconnectNetwork(page)
	await codeInput.fill(code)
	await expect(getButton(page, t('common:retry'))).toBeVisible()
	await capture('code-offline')
	await reconnectNetwork()
	await pressButton(page, t('common:retry'))

	await waitForText(page, t('credentials:form.introduction'))
	await capture('registration')
	await pressButton(page, t('credentials:form.submit'))
	await capture('registration-invalid')
	await page.getByLabel(t('credentials:form.name')).fill('Seo Jiwon')
	await page.getByLabel(t('credentials:numberLabel.licence')).fill('제 133456 호')
	await pressButton(page, t('directory:fields.specialty'))
	await capture('specialty-sheet')
	await selectRadio(page, t('credentials:noSpecialty'))

	await pressButton(page, t('credentials:form.addPhoto'))
	await capture('photo-sheet')
	await chooseImage(page)
	await drawBox(page, { x: 0.15, y: 0.475, width: 0.45, height: 0.06 })
	await capture('photo-cover')
	await selectRadio(page, t('media:editor.crop'))
	await dragOnCanvas(page, { x: 0, y: 0 }, { x: 0.07, y: 0.06 })
	await dragOnCanvas(page, { x: 1, y: 1 }, { x: 0.93, y: 0.94 })
	await capture('photo-crop')
	const confirmButton = await openPreview(page)
	await capture('photo-preview')
	await confirmButton.click()

	await toggleCheckbox(page)
	await capture('registration-filled')
	reconnectNetwork = await disconnectNetwork(page)
	await pressButton(page, t('credentials:form.submit'))
	await waitForText(page, t('credentials:form.retrying'))
	await capture('registration-offline')
	await reconnectNetwork()
	await pressButton(page, t('common:refresh'))
	await states.captureContent('pending')
	await states.captureOffline('pending')
})

test('start and rejected registration', async ({ page, t, capture, states }) => {
	await states.captureLoadingAndError('start', () => signInAs(page, SEED_ACCOUNTS.rejected))
	await states.retryLoading()
	await waitForText(page, t('credentials:rejected.title'))
	await capture('rejected')
	await pressButtons(page, [
		t('credentials:rejected.resubmit'),
		/Privacy notice|개인정보 처리방침/
	])
	await capture('legal')
})

test('new device, suspension and replaced device', async ({ page, t, capture }) => {
	const doctor = await createVerifiedDoctor(createDevServerContext())
	await signInAs(page, doctor)
	await waitForText(page, t('account:newDevice.title'))
	await capture('new-device')
	await pressButton(page, t('account:newDevice.confirm'))
	await expect(page.getByRole('tablist')).toBeVisible()

	await doctor.updateUser({ accountStatus: 'suspended' })
	await waitForText(page, t('account:suspended.title'))
	await capture('suspended')
	await doctor.updateUser({ accountStatus: 'active' })

	await replaceDevice(doctor)
	await waitForText(page, t('account:deviceReplaced.title'))
	await capture('device-replaced')
})
