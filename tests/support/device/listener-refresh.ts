import { getLoopbackUrl } from '@dev/ports'

import { registerCleanup } from '../cleanup'
import { parseChannelMessages } from './channel-messages'

/** Longer than most tests, which then pay nothing, and shorter than every wait's timeout. */
const REFRESH_DELAY_MS = 8000

// A test may replace the global.
const sendRequest = globalThis.fetch
const timersByCollectionPath = new Map<string, NodeJS.Timeout>()

function listQueriedCollectionPaths(requestBody: string) {
	return parseChannelMessages(requestBody)
		.flatMap(({ addTarget }) => addTarget?.query ?? [])
		.map(({ parent, structuredQuery }) => `${parent}/${structuredQuery.from[0].collectionId}`)
}

/** Deleting an absent document changes no data, but the emulator runs the collection's queries again. */
async function refreshListeners(collectionPath: string) {
	const url = `${getLoopbackUrl('firestore')}/v1/${collectionPath}/absent-document`
	const response = await sendRequest(url, {
		method: 'DELETE',
		headers: { authorization: 'Bearer owner' }
	})
	await response.text()
}

/**
 * The Firestore emulator can withhold a commit from a listener that it is registering at that
 * moment, until the collection's next write. This schedules such a write for each query that a
 * client's `requestBody` starts to listen to.
 */
export function scheduleListenerRefresh(requestBody: string) {
	for (const collectionPath of listQueriedCollectionPaths(requestBody)) {
		clearTimeout(timersByCollectionPath.get(collectionPath))
		const timer = setTimeout(
			() => Promise.allSettled([refreshListeners(collectionPath)]),
			REFRESH_DELAY_MS
		)
		timersByCollectionPath.set(collectionPath, timer)
		registerCleanup(() => clearTimeout(timer))
	}
}
