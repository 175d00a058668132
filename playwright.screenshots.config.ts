import { defineConfig } from '@playwright/test'

import e2eConfig from './playwright.config'

export default defineConfig({
	...e2eConfig,
	testDir: 'tests/screenshots',
	testMatch: '*.screens.ts',
	// The tests share the seeded accounts, and some clear the backend.
	workers: 1,
	timeout: 300_000,
	// Without transitions, a capture need not wait for one.
	use: { ...e2eConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
	// Each project captures the variants of its language: see tests/screenshots/support/variants.ts.
	projects: [
		{ name: 'en', use: { locale: 'en-US', viewport: { width: 390, height: 844 } } },
		{
			name: 'ko',
			// Its selectors are English.
			testIgnore: 'first-day.screens.ts',
			use: { locale: 'ko-KR', viewport: { width: 320, height: 568 } }
		}
	]
})
