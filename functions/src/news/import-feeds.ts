import type { Transaction } from 'firebase-admin/firestore'

import { toApiError } from '@core/api/api-error'
import {
	type FeedImport,
	type NewsChannel,
	type NewsFeed,
	getNewsChannelPath,
	getNewsFeedPath
} from '@core/news/news-channel'

import type { ServerContext } from '../platform/context'
import { getRecord, listRecords } from '../platform/documents'
import type { ParsedFeed } from './parse-articles'
import { storeArticles } from './store-articles'

type FeedResult = ParsedFeed & Pick<FeedImport, 'error'>

/** Never rejects: a failure is a result, which the console shows beside its channel. */
export async function readFeed(context: ServerContext, feed: NewsFeed): Promise<FeedResult> {
	try {
		// Every function shares one bundle, so a static import would slow all their cold starts.
		const { parseArticles } = await import('./parse-articles')
		const response = await context.feedFetcher.fetchFeed(feed.feedUrl)
		return { ...parseArticles(response, feed.timeZone), error: null }
	} catch (error) {
		const { code, parameters } = toApiError(error)
		if (code === 'internal')
			console.error(`Reading the feed of channelId=${feed.id} failed`, error)
		return { articles: [], skippedCount: 0, error: { code, parameters } }
	}
}

/** Throws `not-found` when the channel was deleted while its feed was being read. */
export async function storeFeedResult(
	context: ServerContext,
	transaction: Transaction,
	channelId: string,
	{ articles, skippedCount, error }: FeedResult
): Promise<FeedImport> {
	const { firestore } = context
	const channel = await getRecord<NewsChannel>(
		firestore.doc(getNewsChannelPath(channelId)),
		transaction
	)
	const addedCount = await storeArticles(context, transaction, channel, articles)
	const lastImport = { finishedAt: context.getTime(), addedCount, skippedCount, error }
	transaction.update(firestore.doc(getNewsFeedPath(channelId)), { lastImport })
	return lastImport
}

/** Reads one feed at a time, which bounds memory. Even if all time out, the job ends within its limit. */
export async function importNewsFeeds(context: ServerContext): Promise<void> {
	const { firestore } = context
	for (const feed of await listRecords<NewsFeed>(firestore.collection('newsFeeds'))) {
		const result = await readFeed(context, feed)
		await firestore
			.runTransaction(transaction => storeFeedResult(context, transaction, feed.id, result))
			.catch(error => console.error(`Storing the feed of channelId=${feed.id} failed`, error))
	}
}
