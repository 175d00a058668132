import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'

import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { signInAs } from '@tests/e2e/support/app'
import { getConsoleUrl } from '@tests/e2e/support/console'

import { pressButton } from './controls'

/** Signs in a member who is not seeded, and whose device key the preview therefore lacks. */
export async function signInOnNewDevice(page: Page, member: { id: string }, t: TFunction) {
	await signInAs(page, member)
	await pressButton(page, t('account:newDevice.confirm'))
	await page.getByRole('tablist').waitFor()
}

export async function signInToHome(page: Page, seededMember: { id: string }) {
	await signInAs(page, seededMember)
	await page.getByRole('tablist').waitFor()
}

export function signInToConsole(page: Page, path: string) {
	return signInAs(page, SEED_ACCOUNTS.moderator, getConsoleUrl(path))
}
