import type { FeedFetcher } from '../platform/context'
import type { DownloadOptions } from './download-feed'

export function createHttpFeedFetcher(options: DownloadOptions = {}): FeedFetcher {
	return {
		async fetchFeed(url) {
			// Every function builds a context, and only the news import needs the HTTP client.
			const { downloadFeed } = await import('./download-feed')
			return downloadFeed(url, options)
		}
	}
}
