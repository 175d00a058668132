import { type AnyFeed, parseFeed } from 'feedsmith'

import { ApiError } from '@core/api/api-error'

/** One entry of any feed format, as its publisher wrote it. */
export interface FeedEntry {
	guid?: string
	title?: string
	link?: string
	summary?: string
	date?: string
}

function parseDocument(xml: string): AnyFeed {
	try {
		return parseFeed(xml)
	} catch (error) {
		throw new ApiError('feed-malformed', String(error))
	}
}

function isPermalink(guid?: { value?: string; isPermaLink?: boolean }): boolean {
	return guid?.isPermaLink !== false && URL.canParse(guid?.value ?? '')
}

export function parseFeedEntries(xml: string): FeedEntry[] {
	const { format, feed } = parseDocument(xml)
	switch (format) {
		case 'rss':
			return (feed.items ?? []).map(({ guid, ...item }) => ({
				guid: guid?.value,
				title: item.title,
				link: item.link ?? (isPermalink(guid) ? guid?.value : undefined),
				summary: item.description ?? item.content?.encoded,
				date: item.pubDate ?? item.dc?.dates?.[0]
			}))
		case 'rdf':
			return (feed.items ?? []).map(item => ({
				title: item.title,
				link: item.link,
				summary: item.description ?? item.content?.encoded,
				date: item.dc?.dates?.[0]
			}))
		case 'atom':
			return (feed.entries ?? []).map(entry => ({
				guid: entry.id,
				title: entry.title?.value,
				link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
				summary: entry.summary?.value ?? entry.content?.value,
				date: entry.published ?? entry.updated
			}))
		case 'json':
			throw new ApiError('feed-malformed', 'format is json; expected RSS or Atom')
	}
}
