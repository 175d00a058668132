import {
	type InfiniteData,
	type QueryClient,
	type QueryKey,
	type UseQueryResult,
	useQuery,
	useQueryClient
} from '@tanstack/react-query'
import { useMemo } from 'react'

import type { Page } from '@core/api/page'
import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import {
	type PostingListing,
	fetchPostingCount,
	fetchPostingListing,
	fetchPostingPage,
	fetchSavedPostingPage
} from '@/services/jobs/posting.service'

import { useSession } from '../useSession'
import { useToday } from '../useToday'
import { JOBS_QUERY_KEY } from './useJobsApi'
import type { PostingSearch } from './usePostingSearch'

export const POSTING_LISTS_KEY = [JOBS_QUERY_KEY, 'postings']

export function getPostingKey(postingId: string): QueryKey {
	return [JOBS_QUERY_KEY, 'posting', postingId]
}

export function useJobPostingsQuery(
	search: PostingSearch,
	isEnabled: boolean
): PagedQuery<PostingListing> {
	const session = useSession()
	const today = useToday(SEOUL_TIME_ZONE)
	const { isSavedOnly, ...filters } = search
	const fetchListingPage = isSavedOnly ? fetchSavedPostingPage : fetchPostingPage
	const query = usePagedQuery({
		queryKey: [...POSTING_LISTS_KEY, search],
		fetchPage: cursor => fetchListingPage(session, filters, cursor),
		isPersisted: true,
		isEnabled
	})

	// A cached page outlives deadlines and bookmarks.
	const items = useMemo(
		() =>
			query.items.filter(
				({ deadline, isSaved }) => deadline >= today && (isSaved || !isSavedOnly)
			),
		[query.items, today, isSavedOnly]
	)
	return { ...query, items, isLoading: query.isLoading || !isEnabled }
}

/** Saved postings are not counted. */
export function usePostingCountQuery(
	{ isSavedOnly, ...filters }: PostingSearch,
	isEnabled: boolean
): UseQueryResult<number> {
	const session = useSession()
	return useQuery({
		queryKey: [JOBS_QUERY_KEY, 'postingCount', filters],
		queryFn: () => fetchPostingCount(session, filters),
		enabled: isEnabled && !isSavedOnly,
		meta: { isPersisted: true }
	})
}

function findListedPosting(
	queryClient: QueryClient,
	postingId: string
): { posting: PostingListing; updatedAt: number } | null {
	for (const { state } of queryClient.getQueryCache().findAll({ queryKey: POSTING_LISTS_KEY })) {
		const list = state.data as InfiniteData<Page<PostingListing>> | undefined
		const posting = list?.pages.flatMap(page => page.items).find(({ id }) => id === postingId)
		if (posting) return { posting, updatedAt: state.dataUpdatedAt }
	}
	return null
}

/** Starts from a cached list's copy, so that a listed posting opens at once, and offline. */
export function useJobPostingQuery(postingId: string): UseQueryResult<PostingListing | null> {
	const session = useSession()
	const queryClient = useQueryClient()
	return useQuery({
		queryKey: getPostingKey(postingId),
		queryFn: () => fetchPostingListing(session, postingId),
		initialData: () => findListedPosting(queryClient, postingId)?.posting,
		initialDataUpdatedAt: () => findListedPosting(queryClient, postingId)?.updatedAt,
		staleTime: 0,
		meta: { isPersisted: true }
	})
}
