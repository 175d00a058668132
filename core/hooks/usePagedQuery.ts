import {
	type InfiniteData,
	type QueryClient,
	type QueryKey,
	keepPreviousData,
	useInfiniteQuery
} from '@tanstack/react-query'
import { useMemo } from 'react'

import type { Cursor, Page } from '../api/page'

export interface PagedQuery<Item> {
	items: Item[]
	isLoading: boolean
	error: Error | null
	isLoadingMore: boolean
	/** When the items were fetched, in epoch milliseconds; 0 before the first page. */
	updatedAt: number
	loadMore(): void
	refresh(): Promise<unknown>
}

interface PagedQueryOptions<Item> {
	queryKey: QueryKey
	fetchPage(cursor: Cursor | null): Promise<Page<Item>>
	/** Keeps the first page on disk for offline use. Leave it off when `queryKey` holds typed text. */
	isPersisted?: boolean
	isEnabled?: boolean
	/** Shows the previous key's items while the next key loads, as during a search. */
	shouldKeepPreviousItems?: boolean
	staleTime?: number
}

export function usePagedQuery<Item extends { id: string }>({
	queryKey,
	fetchPage,
	isPersisted,
	isEnabled = true,
	shouldKeepPreviousItems,
	...cacheOptions
}: PagedQueryOptions<Item>): PagedQuery<Item> {
	const query = useInfiniteQuery({
		...cacheOptions,
		queryKey,
		queryFn: ({ pageParam }) => fetchPage(pageParam),
		initialPageParam: null as Cursor | null,
		getNextPageParam: page => page.nextCursor,
		enabled: isEnabled,
		placeholderData: shouldKeepPreviousItems ? keepPreviousData : undefined,
		meta: { isPersisted }
	})

	// A row whose sort value changes between two requests can appear on both pages.
	const items = useMemo(() => {
		const rows = query.data?.pages.flatMap(page => page.items) ?? []
		return [...new Map(rows.map(item => [item.id, item])).values()]
	}, [query.data])

	return {
		items,
		// The previous key's empty result must not pass for this key's.
		isLoading: query.isLoading || (query.isPlaceholderData && items.length === 0),
		error: query.error,
		isLoadingMore: query.isFetchingNextPage,
		updatedAt: query.dataUpdatedAt,
		loadMore: () => {
			if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false })
		},
		refresh: () => query.refetch()
	}
}

/** Rewrites the cached items of every paged list under `queryKey`, as for an optimistic update. */
export function updatePagedItems<Item>(
	queryClient: QueryClient,
	queryKey: QueryKey,
	updateItems: (items: Item[]) => Item[]
): void {
	queryClient.setQueriesData<InfiniteData<Page<Item>>>(
		{ queryKey },
		data =>
			data && {
				...data,
				pages: data.pages.map(page => ({ ...page, items: updateItems(page.items) }))
			}
	)
}
