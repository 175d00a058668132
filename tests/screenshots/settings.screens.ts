import { FAKE_PASSCODE_KEY } from '@dev/fakes/fake-device-authenticator'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { signInAs } from '@tests/e2e/support/app'
import { chooseImage, confirmImage } from '@tests/e2e/support/image-picker'
import { createPendingDoctor } from '@tests/support/accounts'

import { expect, test } from './support/test'

function setFakePasscode(page, result) {
	return page.evaluate(
		([key, value]) => localStorage.setItem(key, value),
		[FAKE_PASSCODE_KEY, result]
	)
}

test('more and settings', async ({ page, t, capture }) => {
	const pressButton = key =>
		page
			.getByRole('button', { name: t(key) })
			.last()
			.click()
	await signInAs(page, SEED_ACCOUNTS.surgeon)
	await page.getByRole('tab', { name: t('account:tabs.more') }).click()
	await expect(page.getByText(/Hanbit University Hospital/).last()).toBeVisible()
	await capture('01-more')
	await pressButton('account:signOut')
	await capture('02-sign-out')
	await pressButton('common:cancel')

	await pressButton('settings:profile.title')
	await capture('03-profile')
	await pressButton('settings:profile.addPhoto')
	await chooseImage(page)
	await capture('03-profile-crop')
	await confirmImage(page)
	await capture('03-profile-photo')
	await pressButton('settings:profile.removePhoto')
	await pressButton('common:back')
	for (const section of ['notifications', 'appearance', 'about']) {
		await pressButton(`settings:${section}.title`)
		await capture(`04-${section}`)
		await pressButton('common:back')
	}
	await pressButton('settings:blocked.title')
	await expect(page.getByText(t('settings:blocked.emptyTitle'))).toBeVisible()
	await capture('05-blocked-empty')
	await pressButton('common:back')

	await setFakePasscode(page, 'accept')
	await pressButton('settings:privacy.title')
	await capture('08-app-lock-offer')
	await pressButton('settings:appLock.offerAccept')
	await expect(page.getByRole('switch')).toBeChecked()
	await capture('09-privacy')
	await pressButton('account:deleteAccount')
	await capture('10-delete-account')

	await setFakePasscode(page, 'refuse')
	await page.goto('/')
	await expect(page.getByText(t('settings:appLock.locked'))).toBeVisible()
	await capture('11-locked')
})

test('pending deletion', async ({ page, t, capture }) => {
	const applicant = await createPendingDoctor(createDevServerContext())
	await applicant.callApi('requestDeletion', { shouldEraseContent: false })
	await signInAs(page, applicant)
	await expect(page.getByText(t('deletion:pending.title'))).toBeVisible()
	await expect(page.getByText(/\d{4}/)).toBeVisible()
	await capture('12-deletion-pending')
})
