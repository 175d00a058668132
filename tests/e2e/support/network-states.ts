import type { Page, Route } from '@playwright/test'

import { getPorts } from '@dev/ports'

/** The start of each collection name in a URL-encoded Firestore stream request. */
const COLLECTION_NAME_START_PATTERN = /%22collectionId%22%3A%22|%2Fdocuments%2F/g

function isDataRequest(url: URL) {
	const { firestore, functions } = getPorts()
	return [firestore, functions].includes(Number(url.port))
}

/** Holds new Firestore and API requests, for a loading state. The returned function releases them. */
export async function stallRequests(page: Page) {
	const stalledRoutes: Route[] = []
	let isStalled = true
	await page.route(isDataRequest, route =>
		isStalled ? stalledRoutes.push(route) : route.fallback()
	)

	return async function releaseRequests() {
		isStalled = false
		await Promise.all(stalledRoutes.map(route => route.fallback()))
	}
}

function failRequest(route: Route) {
	const request = route.request()
	if (!request.url().includes('/channel?')) {
		return route.fulfill({
			status: 500,
			json: { error: { status: 'INTERNAL', message: 'Injected failure' } }
		})
	}
	// The SDK treats a failed stream as being offline, so the request is redirected to a
	// collection that the rules deny, which it reports as an error.
	const postData = request.postData()?.replace(COLLECTION_NAME_START_PATTERN, '$&denied-')
	return route.continue({ postData })
}

/** Fails new Firestore and API requests, for an error state. The returned function ends that. */
export async function failRequests(page: Page) {
	await page.route(isDataRequest, failRequest)
	return function restoreRequests() {
		return page.unroute(isDataRequest, failRequest)
	}
}

/** Takes the page's device offline. The returned function reconnects it. */
export async function disconnectNetwork(page: Page) {
	await page.context().setOffline(true)
	return function reconnectNetwork() {
		return page.context().setOffline(false)
	}
}
