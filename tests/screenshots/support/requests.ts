import type { Page, Route } from '@playwright/test'

import { getPorts } from '@dev/ports'

/** The start of each collection name in a URL-encoded Firestore stream request. */
const COLLECTION_NAME_START_PATTERN = /%22collectionId%22%3A%22|%2Fdocuments%2F/g

const INTERNAL_ERROR = {
	status: 'INTERNAL',
	message: 'Injected failure',
	details: { code: 'internal', parameters: {} }
}

function isDataRequest(url: URL) {
	const { firestore, functions } = getPorts()
	return [firestore, functions].includes(Number(url.port))
}

function failRequest(route: Route, bodyPattern: RegExp) {
	const request = route.request()
	if (!request.url().includes('/channel?'))
		return route.fulfill({ status: 500, json: { error: INTERNAL_ERROR } })
	// The SDK treats a failed stream as being offline, so each matching read is redirected to a
	// collection that the rules deny, which it reports as an error.
	const messages = request
		.postData()
		.split('&')
		.map(message =>
			bodyPattern.test(message)
				? message.replace(COLLECTION_NAME_START_PATTERN, '$&denied-')
				: message
		)
	return route.continue({ postData: messages.join('&') })
}

/** Holds the page's new Firestore and API requests whose body matches `bodyPattern`. */
export async function stallRequests(page: Page, bodyPattern = /./) {
	const stalledRoutes: Route[] = []
	let isFailing = false

	function handleRoute(route: Route) {
		if (!bodyPattern.test(route.request().postData() ?? '')) return route.fallback()
		return isFailing ? failRequest(route, bodyPattern) : stalledRoutes.push(route)
	}

	await page.route(isDataRequest, handleRoute)
	return {
		/** Fails the held requests and every later one. */
		failRequests() {
			isFailing = true
			return Promise.all(stalledRoutes.map(route => failRequest(route, bodyPattern)))
		},
		restoreRequests: () => page.unroute(isDataRequest, handleRoute)
	}
}

/** Answers the page's calls of `operation` with `result`, without reaching the backend. */
export function stubOperation(page: Page, operation: string, result: unknown) {
	return page.route(isDataRequest, route =>
		route.request().postData()?.includes(`"${operation}"`)
			? route.fulfill({ json: { result } })
			: route.fallback()
	)
}
