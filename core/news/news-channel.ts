import { z } from 'zod'

import type { ApiErrorParameters } from '../api/api-error'
import type { ApiErrorCode } from '../api/error-codes'
import { LIMITS } from '../limits'
import { createLineSchema, httpUrlSchema } from '../text/text.schema'
import { SEOUL_TIME_ZONE } from '../time/seoul-date'

export const MAX_NEWS_CHANNEL_COUNT = 30
export const IMPORT_INTERVAL_MINUTES = 30

/** `newsChannels/{id}`: the part of a channel that members read. */
export interface NewsChannel {
	id: string
	name: string
}

export interface FeedImport {
	finishedAt: number
	addedCount: number
	/** Entries without a title or an http(s) link. */
	skippedCount: number
	error: { code: ApiErrorCode; parameters: ApiErrorParameters } | null
}

/** `newsFeeds/{channelId}`: the part for moderators only, since a feed's URL can hold an access key. */
export interface NewsFeed {
	id: string
	feedUrl: string
	/** The IANA zone of the feed's dates that state none. */
	timeZone: string
	lastImport: FeedImport | null
}

export type NewsChannelWithFeed = NewsChannel & NewsFeed

export function getNewsChannelPath(channelId: string): string {
	return `newsChannels/${channelId}`
}

export function getNewsFeedPath(channelId: string): string {
	return `newsFeeds/${channelId}`
}

function isTimeZone(timeZone: string): boolean {
	try {
		new Intl.DateTimeFormat('en', { timeZone })
		return true
	} catch {
		return false
	}
}

export const newsChannelInputSchema = z.object({
	name: createLineSchema({ max: LIMITS.nameLength }),
	feedUrl: httpUrlSchema,
	timeZone: z.string().refine(isTimeZone, 'Expected an IANA time zone').default(SEOUL_TIME_ZONE)
})

export type NewsChannelInput = z.output<typeof newsChannelInputSchema>
