import type { Transaction } from 'firebase-admin/firestore'
import { createHash } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'

import type { NewsChannel } from '@core/news/news-channel'
import type { NewsItem } from '@core/news/news-item'

import type { ServerContext } from '../platform/context'
import type { Article } from './parse-articles'

/** Bounds the reads and writes of one import, for a feed that lists its whole archive. */
const MAX_ARTICLE_COUNT = 200

function getItemPath(channelId: string, { key }: Article): string {
	return `newsItems/${createHash('sha256').update(`${channelId}\n${key}`).digest('hex')}`
}

/** Adds the new articles and updates the corrected ones. Resolves to the number added. */
export async function storeArticles(
	context: ServerContext,
	transaction: Transaction,
	channel: NewsChannel,
	articles: Article[]
): Promise<number> {
	if (articles.length === 0) return 0

	const now = context.getTime()
	const newestArticles = articles
		// A date in the future would hold its article at the top of the list.
		.map(article => ({ ...article, publishedAt: Math.min(article.publishedAt ?? now, now) }))
		.sort((first, second) => second.publishedAt - first.publishedAt)
		.slice(0, MAX_ARTICLE_COUNT)
		.map(article => ({
			...article,
			reference: context.firestore.doc(getItemPath(channel.id, article))
		}))
	const snapshots = await transaction.getAll(...newestArticles.map(({ reference }) => reference))

	for (const [
		index,
		{ reference, title, summary, url, publishedAt }
	] of newestArticles.entries()) {
		const storedItem = snapshots[index]?.data()
		const item: Omit<NewsItem, 'id'> = {
			channelId: channel.id,
			channel: channel.name,
			title,
			summary,
			url,
			publishedAt: storedItem?.publishedAt ?? publishedAt
		}
		if (!isDeepStrictEqual(item, storedItem)) transaction.set(reference, item)
	}
	return snapshots.filter(snapshot => !snapshot.exists).length
}
