import { type Page, mergeTests } from '@playwright/test'
import type { TFunction } from 'i18next'
import path from 'node:path'

import { createI18n } from '@core/i18n/create-i18n'

import { test as e2eTest, expect } from '@tests/e2e/support/test'

import { REPOSITORY_ROOT } from '../../../scripts/repository-root'
import { listenerCleanupTest } from './listener-cleanup'

/** Longer than any sheet or screen transition, which Playwright cannot fast-forward. */
const TRANSITION_DURATION_MS = 400

interface ScreenshotFixtures {
	/** Writes screenshots/<variant>/<domain>/<name>.png, of the `page` fixture by default. */
	capture(name: string, page?: Page): Promise<void>
	/** Translates into the variant's language. */
	t: TFunction
}

export { expect }

// Fixtures end in reverse order, and listeners may be removed only after their pages have closed.
export const test = mergeTests(listenerCleanupTest, e2eTest).extend<ScreenshotFixtures>({
	t: ({ locale }, use) => use(createI18n(locale === 'ko-KR' ? 'ko' : 'en').t),
	capture: async ({ page: defaultPage }, use, testInfo) => {
		const domain = path.basename(testInfo.file, '.screens.ts')
		const outputDirectory = path.join(
			REPOSITORY_ROOT,
			'screenshots',
			testInfo.project.name,
			domain
		)
		await use(async (name, page = defaultPage) => {
			await page.waitForTimeout(TRANSITION_DURATION_MS)
			await page.screenshot({
				path: path.join(outputDirectory, `${name}.png`),
				animations: 'disabled'
			})
		})
	}
})
