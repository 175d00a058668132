import { test as baseTest, expect } from '@playwright/test'

import { runCleanups } from '@tests/support/cleanup'

import { createPage, drainPageErrors } from './pages'

export { expect }

export const test = baseTest.extend<{ pageErrorCheck: void }>({
	page: async ({ browser }, use) => use(await createPage(browser)),
	pageErrorCheck: [
		async ({ browser }, use) => {
			drainPageErrors()
			await use()
			const pageErrors = drainPageErrors()
			await Promise.all(browser.contexts().map(context => context.close()))
			await runCleanups()
			expect(pageErrors, 'uncaught errors and console warnings').toEqual([])
		},
		{ auto: true }
	]
})
