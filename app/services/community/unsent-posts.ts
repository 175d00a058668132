import { type StagedUpload, discardStagedUpload } from '../media/upload.service'
import type { Session } from '../session/session'

/** A post that exists only on this device: a draft, or an entry of the queue. */
export interface UnsentPost {
	title: string
	body: string
	isAnonymous: boolean
	uploads: StagedUpload[]
}

const UNSENT_KEY_PREFIX = 'unsentPost:'
export const QUEUED_KEY_PREFIX = `${UNSENT_KEY_PREFIX}queued:`

export function getPostDraftKey(boardId: string): string {
	return `${UNSENT_KEY_PREFIX}draft:${boardId}`
}

export async function readUnsentPosts<Post extends UnsentPost>(
	{ storage }: Session,
	keyPrefix = UNSENT_KEY_PREFIX
): Promise<Post[]> {
	const keys = await storage.listKeys(keyPrefix)
	const posts = await Promise.all(keys.map(key => storage.readValue<Post>(key)))
	return posts.filter(post => post !== null)
}

/** Deletes the staged file of each of `uploads` that no draft and no queued post holds. */
export async function discardUnusedUploads(
	session: Session,
	uploads: StagedUpload[]
): Promise<void> {
	const posts = await readUnsentPosts(session)
	const usedPaths = new Set(posts.flatMap(post => post.uploads.map(upload => upload.path)))
	await Promise.all(
		uploads
			.filter(upload => !usedPaths.has(upload.path))
			.map(upload => discardStagedUpload(session, upload))
	)
}
