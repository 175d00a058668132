import { type BrowserContext, test as baseTest } from '@playwright/test'

import { getPorts } from '@dev/ports'
import { runCleanups } from '@tests/support/cleanup'
import { removeAbandonedListeners } from '@tests/support/device/abandoned-listeners'

function trackListeners(context: BrowserContext) {
	const inspectRequest = removeAbandonedListeners(getPorts().firestore)
	context.on('request', request => {
		const requestLine = `${request.method()} ${request.url()} HTTP/1.1`
		return inspectRequest(`${requestLine}\r\n\r\n${request.postData() ?? ''}`)
	})
}

/** Removes the Firestore listeners of a test's pages, which would slow the emulator for later tests. */
export const listenerCleanupTest = baseTest.extend<{ listenerCleanup: void }>({
	listenerCleanup: [
		async ({ browser }, use) => {
			browser.on('context', trackListeners)
			await use()
			browser.off('context', trackListeners)
			await runCleanups()
		},
		{ auto: true }
	]
})
