import { collection, limit, orderBy, query, where } from 'firebase/firestore'

import type { Cursor, Page } from '@core/api/page'
import { MAX_NEWS_CHANNEL_COUNT, type NewsChannel } from '@core/news/news-channel'
import type { NewsItem } from '@core/news/news-item'

import { fetchPage, fetchRecords } from '../firestore/documents'
import type { Session } from '../session/session'

export function fetchNewsChannels({ firestore }: Session): Promise<NewsChannel[]> {
	return fetchRecords(
		query(collection(firestore, 'newsChannels'), orderBy('name'), limit(MAX_NEWS_CHANNEL_COUNT))
	)
}

/** Newest first. A null `channelId` lists every channel. */
export function fetchNewsItems(
	{ firestore }: Session,
	channelId: string | null,
	cursor: Cursor | null
): Promise<Page<NewsItem>> {
	return fetchPage(
		query(
			collection(firestore, 'newsItems'),
			...(channelId ? [where('channelId', '==', channelId)] : [])
		),
		{ orderBy: { publishedAt: 'desc' }, cursor }
	)
}
