import type { Browser, BrowserContextOptions, Page } from '@playwright/test'

import { createSessionToken } from '@functions/sign-in/session-token'

import { SIGN_IN_TOKEN_PARAMETER } from '@dev/browser/sign-in-token-parameter'
import { getLoopbackUrl } from '@dev/ports'
import { createDevServerContext } from '@dev/server-context'

import { createPage } from './pages'

interface Account {
	id: string
}

interface OpenAppOptions extends BrowserContextOptions {
	/** Without one, the app opens signed out. */
	account?: Account
	path?: string
}

async function loadPage(page: Page, url: string) {
	await page.goto(url)
	await page.locator('#root > *').first().waitFor({ state: 'attached' })
}

/**
 * Loads `path` signed in as an existing account, without the code flow and its rate limit.
 * `path` is relative to the app, or an absolute URL of the console.
 */
export async function signInAs(page: Page, account: Account, path = '/') {
	const token = await createSessionToken(createDevServerContext(), account.id)
	const url = new URL(path, getLoopbackUrl('metro'))
	url.searchParams.set(SIGN_IN_TOKEN_PARAMETER, token)
	await loadPage(page, url.href)
}

/** Opens the app on a new device, which closes when the test ends. */
export async function openApp(
	browser: Browser,
	{ account, path = '/', ...contextOptions }: OpenAppOptions = {}
) {
	const page = await createPage(browser, contextOptions)
	if (account) await signInAs(page, account, path)
	else await loadPage(page, path)
	return page
}
