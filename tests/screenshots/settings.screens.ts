import { FAKE_PASSCODE_KEY } from '@dev/fakes/fake-device-authenticator'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { signInAs } from '@tests/e2e/support/app'
import { chooseImage, confirmImage } from '@tests/e2e/support/image-picker'
import { createPendingDoctor, createVerifiedDoctor, storeBlock } from '@tests/support/accounts'

import {
	confirmDialog,
	openTab,
	pressButton,
	pressButtons,
	pressRow,
	selectRadio,
	waitForText
} from './support/controls'
import { signInOnNewDevice, signInToHome } from './support/sign-in'
import { expect, test } from './support/test'

function setFakePasscode(page, result) {
	return page.evaluate(
		([key, value]) => localStorage.setItem(key, value),
		[FAKE_PASSCODE_KEY, result]
	)
}

test('notifications, more and settings', async ({ page, t, capture, states }) => {
	await signInToHome(page, SEED_ACCOUNTS.surgeon)
	await pressRow(page, t('notifications:title'))
	await states.captureContent('notifications')
	await states.captureOffline('notifications')
	await pressButton(page, t('common:back'))

	// The More tab reads the profile too.
	await states.captureAll('profile', async () => {
		await openTab(page, t('account:tabs.more'))
		await pressButton(page, t('settings:profile.title'))
	})
	await pressButton(page, t('settings:profile.addPhoto'))
	await chooseImage(page)
	await capture('profile-crop')
	await confirmImage(page)
	await capture('profile-photo')
	await pressButton(page, t('settings:profile.removePhoto'))
	await pressRow(page, t('settings:profile.newCredential'))
	await capture('new-credential')
	await pressButtons(page, [t('common:back'), t('common:back')])

	await page.getByRole('heading', { name: SEED_ACCOUNTS.surgeon.name }).scrollIntoViewIfNeeded()
	await capture('more')
	await states.captureOffline('more')
	await pressButton(page, t('account:signOut'))
	await capture('sign-out-dialog')
	await confirmDialog(page, t('common:cancel'))
	await pressButton(page, t('settings:notifications.title'))
	await capture('notification-settings')
	await states.captureOffline('notification-settings')
	for (const section of ['appearance', 'about']) {
		await pressButtons(page, [t('common:back'), t(`settings:${section}.title`)])
		await capture(section)
	}

	await setFakePasscode(page, 'accept')
	await pressButtons(page, [t('common:back'), t('settings:privacy.title')])
	await capture('app-lock-dialog')
	await confirmDialog(page, t('settings:appLock.offerAccept'))
	await expect(page.getByRole('switch')).toBeChecked()
	await capture('privacy')
	await pressRow(page, t('account:deleteAccount'))
	await capture('delete-account')
	await states.captureOffline('delete-account')

	await setFakePasscode(page, 'refuse')
	await page.goto('/')
	await waitForText(page, t('settings:appLock.locked'))
	await capture('locked')
})

test('blocked members and authors', async ({ page, t, capture, states }) => {
	const doctor = await createVerifiedDoctor(createDevServerContext())
	await storeBlock(doctor, SEED_ACCOUNTS.recruiter)
	for (const anonHandle of [1, 3])
		await doctor.callApi('blockAnonymousAuthor', { postId: 'long-shift-recovery', anonHandle })
	await signInOnNewDevice(page, doctor, t)
	await openTab(page, t('account:tabs.more'))

	await states.captureAll('blocked-members', () => pressButton(page, t('settings:blocked.title')))
	await states.captureAll('blocked-authors', () =>
		selectRadio(page, t('settings:blocked.anonymous'))
	)
	await pressRow(page, 'How do you recover')
	await waitForText(page, t('community:comment.placeholders.blocked'))
	await capture('blocked-post')
})

test('pending deletion', async ({ page, t, capture }) => {
	const applicant = await createPendingDoctor(createDevServerContext())
	await applicant.callApi('requestDeletion', { shouldEraseContent: false })
	await signInAs(page, applicant)
	await waitForText(page, t('deletion:pending.title'))
	await waitForText(page, /\d{4}/)
	await capture('deletion-pending')
})
