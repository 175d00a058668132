import { defineConfig } from '@playwright/test'

import { getLoopbackUrl } from './dev/ports'
import { LAUNCH_OPTIONS } from './tests/e2e/support/launch-options'

export default defineConfig({
	testDir: 'tests/e2e',
	// The tests share one seeded backend.
	workers: 1,
	timeout: 120_000,
	expect: { timeout: 20_000 },
	forbidOnly: Boolean(process.env.CI),
	reporter: 'list',
	use: {
		baseURL: getLoopbackUrl('metro'),
		launchOptions: LAUNCH_OPTIONS,
		actionTimeout: 20_000,
		viewport: { width: 390, height: 844 },
		locale: 'en-US',
		timezoneId: 'Asia/Seoul',
		screenshot: 'only-on-failure'
	}
})
