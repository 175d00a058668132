import { type QueryClient, useQueryClient } from '@tanstack/react-query'
import { useStore } from 'zustand'

import type { PostSummary } from '@core/community/post'

import { type PostQueue, type QueuedPost, startPostQueue } from '@/services/community/post-queue'
import type { Session } from '@/services/session/session'

import { useSession } from '../useSession'
import { invalidatePostLists, invalidatePostingAccess } from './community-cache'

// A queue outlives every screen and stops with its session.
const queuesBySession = new WeakMap<Session, PostQueue>()

function ensurePostQueue(session: Session, queryClient: QueryClient): PostQueue {
	const queue =
		queuesBySession.get(session) ??
		startPostQueue(session, () => {
			invalidatePostingAccess(queryClient)
			return invalidatePostLists(queryClient)
		})
	queuesBySession.set(session, queue)
	return queue
}

/** Returns the session's queue of unsent posts. The first use starts it. */
export function usePostQueue(): PostQueue {
	return ensurePostQueue(useSession(), useQueryClient())
}

/** Leaves out those in `listedPosts`: a published post stays queued until the lists have reloaded. */
export function useQueuedPosts(listedPosts: PostSummary[]): QueuedPost[] {
	const { posts } = useStore(usePostQueue().store)
	return posts.filter(post => !listedPosts.some(({ id }) => id === post.id))
}
