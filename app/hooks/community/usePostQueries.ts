import { type UseQueryResult, useQuery } from '@tanstack/react-query'

import type { PostComment } from '@core/community/comment'
import type { CommunityHome } from '@core/community/community-home'
import type { PostDetail, PostSort, PostSummary } from '@core/community/post'
import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'

import { useSession } from '../useSession'
import { COMMUNITY_KEYS } from './community-cache'

/** Each visit shows the cached copy and refetches it: a notification of a change may have led there. */
const CACHE_OPTIONS = { staleTime: 0, isPersisted: true }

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
		...CACHE_OPTIONS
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
		...CACHE_OPTIONS
	})
}

export function usePostQuery(postId: string): UseQueryResult<PostDetail> {
	const { callApi } = useSession()
	return useQuery({
		queryKey: [...COMMUNITY_KEYS.post, postId],
		queryFn: () => callApi('getPost', { postId }),
		staleTime: CACHE_OPTIONS.staleTime,
		meta: { isPersisted: true }
	})
}

export function useCommentsQuery(postId: string): PagedQuery<PostComment> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [...COMMUNITY_KEYS.comments, postId],
		fetchPage: cursor => callApi('listComments', { postId, cursor }),
		...CACHE_OPTIONS
	})
}
