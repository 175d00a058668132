import { defineConfig } from '@playwright/test'

import { getLoopbackUrl } from './dev/ports'
import { LAUNCH_OPTIONS } from './tests/e2e/support/launch-options'

export default defineConfig({
	testDir: 'tests/e2e',
	// The files share one seeded backend, so a test changes only records of its own.
	workers: 2,
	timeout: 120_000,
	expect: { timeout: 20_000 },
	forbidOnly: Boolean(process.env.CI),
	reporter: 'list',
	use: {
		baseURL: getLoopbackUrl('metro'),
		launchOptions: LAUNCH_OPTIONS,
		// Without a GPU, each animation frame is drawn on the CPU.
		contextOptions: { reducedMotion: 'reduce' },
		actionTimeout: 20_000,
		viewport: { width: 390, height: 844 },
		locale: 'en-US',
		timezoneId: 'Asia/Seoul',
		screenshot: 'only-on-failure'
	}
})
