import { retryWithBackoff } from '../connection/retry-with-backoff'
import type { Session } from '../session/session'

// A queued post may already be published, if the response was lost. Discarding one therefore
// stores a retraction, which stays on disk until the server has deleted the post.

const KEY_PREFIX = 'postRetraction:'

export function saveRetraction({ storage }: Session, postId: string): Promise<void> {
	return storage.writeValue(KEY_PREFIX + postId, true)
}

export async function listRetractedPostIds({ storage }: Session): Promise<string[]> {
	const keys = await storage.listKeys(KEY_PREFIX)
	return keys.map(key => key.slice(KEY_PREFIX.length))
}

/** After a refusal the retraction stays on disk, for the next start. */
export async function sendRetraction(session: Session, postId: string): Promise<void> {
	await retryWithBackoff(() => session.callApi('deletePost', { postId }), session)
	await session.storage.removeValue(KEY_PREFIX + postId)
}
