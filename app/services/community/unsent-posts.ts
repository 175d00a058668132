import type { Session } from '../session/session'
import { type PostUpload, discardPostUpload } from './post-upload'

/** A post that exists only on this device: a draft, or an entry of the queue. */
export interface UnsentPost {
	title: string
	body: string
	isAnonymous: boolean
	uploads: PostUpload[]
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
export async function discardUnusedUploads(session: Session, uploads: PostUpload[]): Promise<void> {
	const posts = await readUnsentPosts(session)
	const usedIds = new Set(posts.flatMap(post => post.uploads.map(upload => upload.uploadId)))
	await Promise.all(
		uploads
			.filter(upload => !usedIds.has(upload.uploadId))
			.map(upload => discardPostUpload(session, upload))
	)
}
