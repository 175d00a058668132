import { type UseQueryResult, useQuery } from '@tanstack/react-query'

import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'
import type { NewsChannel } from '@core/news/news-channel'
import type { NewsItem } from '@core/news/news-item'

import { fetchNewsChannels, fetchNewsItems } from '@/services/news/news.service'

import { useSession } from '../useSession'

export function useNewsChannelsQuery(): UseQueryResult<NewsChannel[]> {
	const session = useSession()
	return useQuery({
		queryKey: ['newsChannels'],
		queryFn: () => fetchNewsChannels(session),
		meta: { isPersisted: true }
	})
}

export function useNewsItemsQuery(channelId: string | null): PagedQuery<NewsItem> {
	const session = useSession()
	return usePagedQuery({
		queryKey: ['newsItems', channelId],
		fetchPage: cursor => fetchNewsItems(session, channelId, cursor),
		isPersisted: true
	})
}
