import { createId } from '@core/id'

import { retryWithBackoff } from '../connection/retry-with-backoff'
import type { Session } from '../session/session'

// A queued post may already be published, if the response was lost. Discarding one therefore stores
// a retraction, which stays on disk, through a sign-out too, until the server has deleted the post.

const KEY_PREFIX = 'postRetraction:'

export interface Retraction {
	/** Storage keys are not encrypted, so this one must not name a post that may be anonymous. */
	storageKey: string
	postId: string
}

export async function saveRetraction(
	{ retainedStorage }: Session,
	postId: string
): Promise<Retraction> {
	const retraction = { storageKey: KEY_PREFIX + createId(), postId }
	await retainedStorage.writeValue(retraction.storageKey, retraction)
	return retraction
}

/** Moves each `postRetraction:{postId}` of the session storage to the retained storage. */
async function migrateRetractions(session: Session): Promise<void> {
	for (const key of await session.storage.listKeys(KEY_PREFIX)) {
		await saveRetraction(session, key.slice(KEY_PREFIX.length))
		await session.storage.removeValue(key)
	}
}

export async function listRetractions(session: Session): Promise<Retraction[]> {
	const { retainedStorage } = session
	await migrateRetractions(session)
	const keys = await retainedStorage.listKeys(KEY_PREFIX)
	const retractions = await Promise.all(keys.map(retainedStorage.readValue<Retraction>))
	return retractions.filter(retraction => retraction !== null)
}

/** After a refusal the retraction stays on disk, for the next start. */
export async function sendRetraction(
	session: Session,
	{ storageKey, postId }: Retraction
): Promise<void> {
	await retryWithBackoff(() => session.callApi('deletePost', { postId }), session)
	await session.retainedStorage.removeValue(storageKey)
}
