import { type UseQueryResult, useQuery } from '@tanstack/react-query'

import type { PostComment } from '@core/community/comment'
import type { CommunityHome } from '@core/community/community-home'
import type { PostDetail, PostSort, PostSummary } from '@core/community/post'

import { type PagedQuery, usePagedQuery } from '../usePagedQuery'
import { useSession } from '../useSession'
import { COMMUNITY_KEYS } from './community-cache'

/** A thread is refetched on every visit: a notification of a new comment may be what opened it. */
const THREAD_STALE_TIME_MS = 0

export function useCommunityHomeQuery(): UseQueryResult<CommunityHome> {
	const { callApi } = useSession()
	return useQuery({
		queryKey: COMMUNITY_KEYS.home,
		queryFn: () => callApi('getCommunityHome', {}),
		meta: { isPersisted: true }
	})
}

export function useBoardPostsQuery(boardId: string, sort: PostSort): PagedQuery<PostSummary> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [...COMMUNITY_KEYS.postLists, 'board', boardId, sort],
		fetchPage: cursor => callApi('listPosts', { boardId, sort, cursor }),
		isPersisted: true
	})
}

export function usePostSearchQuery(
	boardId: string | null,
	phrase: string
): PagedQuery<PostSummary> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [...COMMUNITY_KEYS.postLists, 'search', boardId, phrase],
		fetchPage: cursor => callApi('searchPosts', { boardId, phrase, cursor }),
		isEnabled: phrase !== '',
		shouldKeepPreviousItems: phrase !== ''
	})
}

export function useMyPostsQuery(): PagedQuery<PostSummary> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [...COMMUNITY_KEYS.postLists, 'own'],
		fetchPage: cursor => callApi('listMyPosts', { cursor }),
		isPersisted: true
	})
}

export function usePostQuery(postId: string): UseQueryResult<PostDetail> {
	const { callApi } = useSession()
	return useQuery({
		queryKey: [...COMMUNITY_KEYS.post, postId],
		queryFn: () => callApi('getPost', { postId }),
		staleTime: THREAD_STALE_TIME_MS,
		meta: { isPersisted: true }
	})
}

export function useCommentsQuery(postId: string): PagedQuery<PostComment> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [...COMMUNITY_KEYS.comments, postId],
		fetchPage: cursor => callApi('listComments', { postId, cursor }),
		staleTime: THREAD_STALE_TIME_MS,
		isPersisted: true
	})
}
