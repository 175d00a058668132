import { waitForDelay } from '@core/async/timers'
import { MAX_IMAGE_URL_COUNT } from '@core/media/media.contract'

import type { Session } from '../session/session'

const BATCH_WINDOW_MS = 10

interface UrlBatch {
	paths: string[]
	urlsByPath: Promise<Record<string, string>>
}

const openBatches = new WeakMap<Session, UrlBatch>()

function openBatch(session: Session): UrlBatch {
	const paths: string[] = []
	const urlsByPath = waitForDelay(BATCH_WINDOW_MS).then(() => {
		openBatches.delete(session)
		return session.callApi('getSharedImageUrls', { paths })
	})
	const batch = { paths, urlsByPath }
	openBatches.set(session, batch)
	return batch
}

/** Resolves to null for a deleted image. The rows of a list share one request. */
export async function findSharedImageUrl(session: Session, path: string): Promise<string | null> {
	const batch = openBatches.get(session) ?? openBatch(session)
	batch.paths.push(path)
	if (batch.paths.length === MAX_IMAGE_URL_COUNT) openBatches.delete(session)
	return (await batch.urlsByPath)[path] ?? null
}
