import type {
	Browser,
	BrowserContext,
	BrowserContextOptions,
	ConsoleMessage
} from '@playwright/test'

import { getPorts } from '@dev/ports'
import { removeAbandonedListeners } from '@tests/support/device/abandoned-listeners'
import { scheduleListenerRefresh } from '@tests/support/device/listener-refresh'

/** Output of the browser and of libraries, which says nothing about our code. */
const IGNORED_MESSAGE_PATTERNS = [
	// Chromium logs every refused or failed request, including the ones that a test provokes.
	/^Failed to load resource/,
	/^WebSocket connection to .* failed/,
	/@firebase\/firestore.*(transport errored|RestConnection RPC|Could not reach Cloud Firestore backend)/s,
	// react-native-web deprecates or lacks these, and phones support them.
	/^props\.pointerEvents is deprecated/,
	/^"(shadow|textShadow)\*" style props are deprecated/,
	/^Animated: `useNativeDriver` is not supported/
]

const pageErrors: string[] = []

function recordConsoleMessage(message: ConsoleMessage) {
	if (message.type() !== 'warning' && message.type() !== 'error') return
	if (IGNORED_MESSAGE_PATTERNS.some(pattern => pattern.test(message.text()))) return
	pageErrors.push(`console ${message.type()}: ${message.text()}`)
}

/** Returns and clears the uncaught errors and console warnings of every page. */
export function drainPageErrors() {
	return pageErrors.splice(0)
}

/** Works around the emulator's faults with new and with abandoned Firestore listeners. */
function trackListeners(context: BrowserContext) {
	const inspectRequest = removeAbandonedListeners(getPorts().firestore)
	context.on('request', request => {
		const requestLine = `${request.method()} ${request.url()} HTTP/1.1`
		const body = request.postData() ?? ''
		scheduleListenerRefresh(body)
		return inspectRequest(`${requestLine}\r\n\r\n${body}`)
	})
}

/** Creates a blank page with storage of its own, like a separate device. */
export async function createPage(browser: Browser, options: BrowserContextOptions = {}) {
	const context = await browser.newContext(options)
	trackListeners(context)
	context.on('console', recordConsoleMessage)
	context.on('weberror', event =>
		pageErrors.push(`uncaught: ${event.error().stack ?? event.error()}`)
	)
	// Against a running Metro, these sockets would reload the page whenever a file is saved.
	await context.routeWebSocket(/\/(hot|message)$/, () => {})
	return context.newPage()
}
