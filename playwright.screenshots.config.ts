import { defineConfig } from '@playwright/test'

import e2eConfig from './playwright.config'

/** Its selectors are English, and it clears the backend, so it runs in light-en only. */
const FIRST_DAY_FILE = 'first-day.screens.ts'

export default defineConfig(e2eConfig, {
	testDir: 'tests/screenshots',
	testMatch: '*.screens.ts',
	use: { deviceScaleFactor: 2 },
	projects: [
		{
			name: 'light-en',
			use: { colorScheme: 'light', locale: 'en-US', viewport: { width: 390, height: 844 } }
		},
		{
			name: 'dark-ko',
			testIgnore: FIRST_DAY_FILE,
			use: { colorScheme: 'dark', locale: 'ko-KR', viewport: { width: 390, height: 844 } }
		},
		{
			name: 'light-ko',
			testIgnore: FIRST_DAY_FILE,
			use: { colorScheme: 'light', locale: 'ko-KR', viewport: { width: 320, height: 568 } }
		},
		{
			name: 'dark-en',
			testIgnore: FIRST_DAY_FILE,
			use: { colorScheme: 'dark', locale: 'en-US', viewport: { width: 430, height: 932 } }
		}
	]
})
