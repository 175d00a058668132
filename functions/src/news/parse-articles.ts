import { decodeBuffer } from 'encoding-sniffer'

import { ApiError } from '@core/api/api-error'
import type { NewsItem } from '@core/news/news-item'
import { httpUrlSchema } from '@core/text/text.schema'

import type { FeedResponse } from '../platform/context'
import { type FeedEntry, parseFeedEntries } from './feed-entries'
import { parseFeedDate } from './parse-feed-date'
import { toPlainSummary, toPlainTitle } from './plain-text'

const REPLACEMENT_CHARACTER = '\uFFFD'

export interface Article extends Pick<NewsItem, 'title' | 'summary' | 'url'> {
	/** Identifies the article within its feed, from one import to the next. */
	key: string
	/** Null when the feed gives no readable date. */
	publishedAt: number | null
}

export interface ParsedFeed {
	articles: Article[]
	skippedCount: number
}

function resolveHttpUrl(link: string | undefined, baseUrl: string): string | null {
	if (!link || !URL.canParse(link, baseUrl)) return null
	return httpUrlSchema.safeParse(new URL(link, baseUrl).href).data ?? null
}

function toArticle(entry: FeedEntry, feedUrl: string, timeZone: string): Article | null {
	const title = toPlainTitle(entry.title ?? '')
	const url = resolveHttpUrl(entry.link, feedUrl)
	if (!title || !url) return null
	return {
		// Without the scheme, a publisher's move to https does not repeat its articles.
		key: (entry.guid ?? url).replace(/^https?:/, ''),
		title,
		summary: toPlainSummary(entry.summary ?? ''),
		url,
		publishedAt: parseFeedDate(entry.date ?? '', timeZone)
	}
}

/** A publisher may cut one title within a character. When most are damaged, the encoding is wrong. */
function assertReadableTitles(articles: Article[]): void {
	const damagedCount = articles.filter(({ title }) =>
		title.includes(REPLACEMENT_CHARACTER)
	).length
	if (damagedCount > articles.length / 2) {
		throw new ApiError(
			'feed-wrong-encoding',
			`${damagedCount} of ${articles.length} titles have bytes that do not decode`
		)
	}
}

export function parseArticles({ body, charset, url }: FeedResponse, timeZone: string): ParsedFeed {
	const xml = decodeBuffer(body, {
		transportLayerEncodingLabel: charset,
		defaultEncoding: 'utf-8'
	})
	const entries = parseFeedEntries(xml)
	const articles = entries.flatMap(entry => toArticle(entry, url, timeZone) ?? [])
	assertReadableTitles(articles)
	return {
		articles: [...new Map(articles.map(article => [article.key, article])).values()],
		skippedCount: entries.length - articles.length
	}
}
