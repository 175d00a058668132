import type { Firestore, Query } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import {
	type FeedImport,
	MAX_NEWS_CHANNEL_COUNT,
	type NewsChannel,
	type NewsChannelWithFeed,
	type NewsFeed,
	getNewsChannelPath,
	getNewsFeedPath
} from '@core/news/news-channel'

import { appendAuditEntry } from '../moderation/audit-log'
import type { RequestContext } from '../platform/context'
import {
	deleteMatches,
	findRecord,
	getRecord,
	listRecords,
	updateMatches
} from '../platform/documents'
import { readFeed, storeFeedResult } from './import-feeds'

function queryChannelItems(firestore: Firestore, channelId: string): Query {
	return firestore.collection('newsItems').where('channelId', '==', channelId)
}

function assertFeedAllowed(feedUrl: string, otherFeeds: NewsFeed[]): void {
	const duplicate = otherFeeds.find(feed => feed.feedUrl === feedUrl)
	if (duplicate)
		throw new ApiError('feed-duplicate', `channelId=${duplicate.id} has this feedUrl`)
	if (otherFeeds.length >= MAX_NEWS_CHANNEL_COUNT) {
		throw new ApiError(
			'news-channel-limit',
			`channelCount is ${otherFeeds.length + 1}; the maximum is ${MAX_NEWS_CHANNEL_COUNT}`,
			{ maxCount: MAX_NEWS_CHANNEL_COUNT }
		)
	}
}

export async function listNewsChannels({
	firestore
}: RequestContext): Promise<NewsChannelWithFeed[]> {
	const [channels, feeds] = await Promise.all([
		listRecords<NewsChannel>(firestore.collection('newsChannels').orderBy('name')),
		listRecords<NewsFeed>(firestore.collection('newsFeeds'))
	])
	return channels.flatMap(channel => {
		const feed = feeds.find(({ id }) => id === channel.id)
		return feed ? { ...channel, ...feed } : []
	})
}

export async function saveNewsChannel(
	context: RequestContext,
	{ channelId, details: { name, feedUrl, timeZone } }: ApiInput<'saveNewsChannel'>
): Promise<void> {
	const { firestore } = context
	const target = firestore.doc(getNewsChannelPath(channelId))
	await firestore.runTransaction(async transaction => {
		const feeds = await listRecords<NewsFeed>(firestore.collection('newsFeeds'), transaction)
		assertFeedAllowed(
			feedUrl,
			feeds.filter(({ id }) => id !== channelId)
		)

		const lastImport = feeds.find(feed => feed.feedUrl === feedUrl)?.lastImport ?? null
		transaction.set(target, { name })
		transaction.set(firestore.doc(getNewsFeedPath(channelId)), {
			feedUrl,
			timeZone,
			lastImport
		})
		appendAuditEntry(context, transaction, { action: 'saveNewsChannel', target })
	})
	const itemsWithOldName = queryChannelItems(firestore, channelId).where('channel', '!=', name)
	await updateMatches(itemsWithOldName, { channel: name })
}

export async function deleteNewsChannel(
	context: RequestContext,
	{ channelId }: ApiInput<'deleteNewsChannel'>
): Promise<void> {
	const { firestore } = context
	const target = firestore.doc(getNewsChannelPath(channelId))
	const items = queryChannelItems(firestore, channelId)
	// The channel goes last, so that an interrupted deletion stays in the console to be repeated.
	await deleteMatches(items)
	await firestore.runTransaction(async transaction => {
		if (!(await findRecord(target, transaction))) return
		const remainingItems = await transaction.get(items)
		for (const { ref } of remainingItems.docs) transaction.delete(ref)
		transaction.delete(target).delete(firestore.doc(getNewsFeedPath(channelId)))
		appendAuditEntry(context, transaction, { action: 'deleteNewsChannel', target })
	})
}

export async function importNewsChannel(
	context: RequestContext,
	{ channelId }: ApiInput<'importNewsChannel'>
): Promise<FeedImport> {
	const { firestore } = context
	const feed = await getRecord<NewsFeed>(firestore.doc(getNewsFeedPath(channelId)))
	const result = await readFeed(context, feed)
	return firestore.runTransaction(async transaction => {
		const feedImport = await storeFeedResult(context, transaction, channelId, result)
		const target = firestore.doc(getNewsChannelPath(channelId))
		appendAuditEntry(context, transaction, { action: 'importNewsChannel', target })
		return feedImport
	})
}
