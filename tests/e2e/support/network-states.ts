import type { Page } from '@playwright/test'

/** Takes the page's device offline. The returned function reconnects it. */
export async function disconnectNetwork(page: Page) {
	await page.context().setOffline(true)
	return function reconnectNetwork() {
		return page.context().setOffline(false)
	}
}
