import type { Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'

import { createI18n } from '@core/i18n/create-i18n'

import { getLatestSignInCode } from '@dev/mail/inbox-client'

/** An address may request one code a minute, so each test needs its own. */
export function createEmailAddress() {
	return `doctor-${randomUUID().slice(0, 8)}@example.com`
}

/** Completes the open sign-in screen with the mailed code. `t` must be in the page's language. */
export async function signInWithCode(page: Page, email: string, t = createI18n('en').t) {
	await page.getByRole('textbox', { name: t('account:signIn.email') }).fill(email)
	await page.getByRole('button', { name: t('account:signIn.sendCode') }).click()
	const codeInput = page.getByLabel(t('account:signIn.code'))
	await codeInput.waitFor()
	await codeInput.fill(await getLatestSignInCode(email))
}
