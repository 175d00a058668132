import {
	type Browser,
	type BrowserContextOptions,
	type Locator,
	type Page,
	expect
} from '@playwright/test'
import axe from 'axe-core'

import { createConsoleI18n } from '@admin/i18n/create-console-i18n'

import { getLatestSignInCode } from '@dev/mail/inbox-client'
import { getLoopbackUrl, getPorts } from '@dev/ports'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'

import { signInAs } from './app'
import { createPage } from './pages'

interface OpenConsoleOptions extends BrowserContextOptions {
	/** The default is the seeded moderator. Null opens the console signed out. */
	account?: { id: string } | null
	path?: string
}

export function getConsoleUrl(path: string) {
	return new URL(path, getLoopbackUrl('console')).href
}

/** Opens the console in a new desktop window, which closes when the test ends. */
export async function openConsole(
	browser: Browser,
	{ account = SEED_ACCOUNTS.moderator, path = '/', ...contextOptions }: OpenConsoleOptions = {}
) {
	const page = await createPage(browser, {
		viewport: { width: 1440, height: 860 },
		deviceScaleFactor: 1,
		...contextOptions
	})
	// Against a running Vite, this socket would reload the page whenever a file is saved.
	await page.context().routeWebSocket(
		url => Number(url.port) === getPorts().console,
		() => {}
	)
	if (account) await signInAs(page, account, getConsoleUrl(path))
	else await page.goto(getConsoleUrl(path))
	return page
}

/** Returns `t` for a Playwright `locale`, with the console's namespaces. */
export function createConsoleTranslator(locale?: string) {
	return createConsoleI18n(locale === 'ko-KR' ? 'ko' : 'en').t
}

/** Waits until the page has its heading and no skeleton. */
export async function waitForContent(page: Page) {
	await expect(page.getByRole('heading').first()).toBeVisible()
	await expect(page.locator('[role=status][aria-label]')).toHaveCount(0)
}

/** Returns axe's serious and critical violations, one line for each element. */
export async function findSeriousViolations(page: Page) {
	await page.evaluate(axe.source)
	const { violations } = await page.evaluate<axe.AxeResults>('axe.run()')
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`))
}

/** Matches the whole name: "Approve" must not find the "Approved" filter. */
export function clickButton(scope: Page | Locator, name: string | RegExp) {
	return scope.getByRole('button', { name, exact: true }).click()
}

export async function requestSignInCode(page: Page, email: string, t = createConsoleTranslator()) {
	await page.getByRole('textbox', { name: t('account:signIn.email') }).fill(email)
	await page.keyboard.press('Enter')
	await page.getByLabel(t('account:signIn.code')).waitFor()
}

/** Enters the mailed code with a space in it, as people paste it. */
export async function enterSignInCode(page: Page, email: string, t = createConsoleTranslator()) {
	const code = await getLatestSignInCode(email)
	await page.getByLabel(t('account:signIn.code')).fill(`${code.slice(0, 3)} ${code.slice(3)}`)
	await page.keyboard.press('Enter')
}
