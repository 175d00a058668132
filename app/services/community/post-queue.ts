import { type StoreApi, createStore } from 'zustand/vanilla'

import { type ApiError, toApiError } from '@core/api/api-error'

import { retryWithBackoff } from '../connection/retry-with-backoff'
import type { Session } from '../session/session'
import { type Retraction, listRetractions, saveRetraction, sendRetraction } from './post-retraction'
import { uploadPostImages } from './post.service'
import {
	QUEUED_KEY_PREFIX,
	type UnsentPost,
	discardUnusedUploads,
	readUnsentPosts
} from './unsent-posts'

interface OutgoingPost extends UnsentPost {
	id: string
	boardId: string
}

export interface QueuedPost extends OutgoingPost {
	/** `waiting` follows a connection error and retries by itself. `failed` follows a refusal. */
	status: 'sending' | 'waiting' | 'failed'
	failure: Pick<ApiError, 'code' | 'parameters'> | null
}

export interface PostQueue {
	store: StoreApi<{ posts: QueuedPost[] }>
	/** Resolves once the post is on disk. It replaces a failed post with the same id. */
	enqueuePost(post: OutgoingPost): Promise<void>
	/** Also deletes the post on the server, as soon as that can be reached. */
	discardPost(post: QueuedPost): Promise<void>
}

async function publishPost(session: Session, post: QueuedPost, signal: AbortSignal): Promise<void> {
	const { id: postId, boardId, title, body, isAnonymous } = post
	const imagePaths = await uploadPostImages(session, post.uploads, signal)
	if (!signal.aborted)
		await session.callApi('createPost', {
			postId,
			boardId,
			title,
			body,
			isAnonymous,
			imagePaths
		})
}

/**
 * Resumes the posts on disk. `onSettled` runs when the server has accepted, refused or deleted a
 * post, and an accepted post leaves the queue once it has resolved.
 */
export function startPostQueue(session: Session, onSettled: () => Promise<unknown>): PostQueue {
	const { connection, storage } = session
	const store: PostQueue['store'] = createStore(() => ({ posts: [] as QueuedPost[] }))
	const controllers = new Map<string, AbortController>()

	function showPost(post: QueuedPost): void {
		const postsById = new Map(store.getState().posts.map(other => [other.id, other]))
		store.setState({ posts: [...postsById.set(post.id, post).values()] })
	}

	async function savePost(post: QueuedPost): Promise<void> {
		await storage.writeValue(QUEUED_KEY_PREFIX + post.id, post)
		showPost(post)
	}

	async function dequeuePost({ id, uploads }: QueuedPost): Promise<void> {
		controllers.get(id)?.abort()
		controllers.delete(id)
		store.setState(({ posts }) => ({ posts: posts.filter(post => post.id !== id) }))
		await storage.removeValue(QUEUED_KEY_PREFIX + id)
		await discardUnusedUploads(session, uploads)
	}

	async function deliverPost(post: QueuedPost, signal: AbortSignal): Promise<void> {
		try {
			await retryWithBackoff(() => publishPost(session, post, signal), {
				connection,
				signal,
				onRetry: () => showPost({ ...post, status: 'waiting' })
			})
		} catch (error) {
			if (signal.aborted) return
			const { code, parameters } = toApiError(error)
			await savePost({ ...post, status: 'failed', failure: { code, parameters } })
			await onSettled()
			return
		}
		if (session.signal.aborted) return
		await onSettled()
		await dequeuePost(post)
	}

	function startDelivery(post: QueuedPost): void {
		if (session.signal.aborted) return
		const controller = new AbortController()
		controllers.set(post.id, controller)
		// After a storage error the post is still queued on disk, and the next start settles it.
		deliverPost(post, controller.signal).catch(error =>
			console.warn(`Saving the outcome of postId=${post.id} failed`, error)
		)
	}

	function startRetraction(retraction: Retraction): void {
		sendRetraction(session, retraction).then(onSettled, error => {
			if (!session.signal.aborted)
				console.warn(`Retracting postId=${retraction.postId} failed`, error)
		})
	}

	async function restorePosts(): Promise<void> {
		const [posts, retractions] = await Promise.all([
			readUnsentPosts<QueuedPost>(session, QUEUED_KEY_PREFIX),
			listRetractions(session)
		])
		retractions.forEach(startRetraction)
		posts.forEach(showPost)
		posts.filter(post => post.status !== 'failed').forEach(startDelivery)
	}

	session.signal.addEventListener('abort', () =>
		controllers.forEach(controller => controller.abort())
	)
	restorePosts().catch(error => console.warn('Reading the queued posts failed', error))

	return {
		store,
		async discardPost(post) {
			startRetraction(await saveRetraction(session, post.id))
			await dequeuePost(post)
		},
		async enqueuePost(outgoingPost) {
			const post: QueuedPost = { ...outgoingPost, status: 'sending', failure: null }
			await savePost(post)
			startDelivery(post)
		}
	}
}
