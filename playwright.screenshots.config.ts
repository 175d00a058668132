import { defineConfig } from '@playwright/test'

import e2eConfig from './playwright.config'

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
			use: { colorScheme: 'dark', locale: 'ko-KR', viewport: { width: 390, height: 844 } }
		},
		{
			name: 'light-ko',
			use: { colorScheme: 'light', locale: 'ko-KR', viewport: { width: 320, height: 568 } }
		},
		{
			name: 'dark-en',
			use: { colorScheme: 'dark', locale: 'en-US', viewport: { width: 430, height: 932 } }
		}
	]
})
