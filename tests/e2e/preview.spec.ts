import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'

import { openApp } from './support/app'
import { createEmailAddress, signInWithCode } from './support/sign-in'
import { expect, test } from './support/test'

test('a new address reaches registration with the mailed code', async ({ browser }) => {
	const page = await openApp(browser)

	await signInWithCode(page, createEmailAddress())

	await expect(page.getByRole('textbox', { name: /name/i }).first()).toBeVisible()
})

test('a seeded member stays signed in after a reload', async ({ browser }) => {
	const page = await openApp(browser, { account: SEED_ACCOUNTS.surgeon })

	await page.reload()

	await expect(page.getByRole('tab', { name: /Messages/ })).toBeVisible()
})
