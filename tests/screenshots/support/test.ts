import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'
import path from 'node:path'

import { createI18n } from '@core/i18n/create-i18n'
import type { Language } from '@core/i18n/define-strings'

import { createConsoleTranslator, openConsole } from '@tests/e2e/support/console'
import { test as e2eTest, expect } from '@tests/e2e/support/test'

import { REPOSITORY_ROOT } from '../../../scripts/repository-root'
import { createStateCaptures } from './state-captures'
import { applyDarkVariant } from './variants'

/** Longer than an overlay's exit, after which its action runs. */
const OVERLAY_DELAY_MS = 200
/** Lets a list measure its rows again. */
const LAYOUT_DELAY_MS = 100

interface ScreenshotFixtures {
	language: Language
	t: TFunction
	/** Writes screenshots/<theme>-<language>/<domain>/<name>.png in both themes. */
	capture(name: string, page?: Page): Promise<void>
	states: ReturnType<typeof createStateCaptures>
}

export { expect }

export const test = e2eTest.extend<ScreenshotFixtures>({
	language: ({ locale }, use) => use(locale === 'ko-KR' ? 'ko' : 'en'),
	t: ({ language }, use) => use(createI18n(language).t),
	capture: ({ page: defaultPage, language }, use, testInfo) => {
		const domain = path.basename(testInfo.file, '.screens.ts')

		async function saveScreenshot(page: Page, variant: string, name: string) {
			await page.screenshot({
				path: path.join(REPOSITORY_ROOT, 'screenshots', variant, domain, `${name}.png`),
				animations: 'disabled'
			})
		}

		return use(async (name, page = defaultPage) => {
			await page.waitForTimeout(OVERLAY_DELAY_MS)
			await saveScreenshot(page, `light-${language}`, name)
			const restoreLightVariant = await applyDarkVariant(page, language)
			await page.waitForTimeout(LAYOUT_DELAY_MS)
			await saveScreenshot(page, `dark-${language}`, name)
			await restoreLightVariant()
		})
	},
	states: ({ page, t, capture }, use) => use(createStateCaptures(page, t, capture))
})

/** Its `page` is the console in a desktop window, signed out. */
export const consoleTest = test.extend({
	page: async ({ browser }, use) => use(await openConsole(browser, { account: null })),
	t: ({ locale }, use) => use(createConsoleTranslator(locale))
})
