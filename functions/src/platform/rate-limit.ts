import { type DocumentReference, FieldValue } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import { RATE_LIMITS, type RateLimitName } from '@core/limits'
import { MINUTE_MS } from '@core/time/durations'

import type { ServerContext } from './context'
import { computeKeyedHash } from './keyed-hash'
import { retryOnConflict } from './retry-on-conflict'

export interface RateLimitedRequest {
	limitName: RateLimitName
	/** A user id, an e-mail address or an IP address. Only its keyed hash is stored. */
	subject: string
	/** Requests with the same id count once. */
	requestId: string
}

/** The time of each request in the sliding window, by request id. */
type RequestTimes = Record<string, number>

function getWindowReference(
	context: ServerContext,
	{ limitName, subject }: RateLimitedRequest
): DocumentReference {
	return context.firestore.doc(`rateLimits/${computeKeyedHash(context, limitName, subject)}`)
}

function createRateLimitError(limitName: RateLimitName, retryAfterMs: number): ApiError {
	const { maxCount, windowMs } = RATE_LIMITS[limitName]
	return new ApiError(
		'rate-limited',
		`${limitName} allows maxCount=${maxCount} in windowMs=${windowMs}`,
		{
			limitName,
			maxCount,
			retryAfterMs,
			retryAfterMinutes: Math.ceil(retryAfterMs / MINUTE_MS)
		}
	)
}

/** Counts the request, or throws `rate-limited`. */
export function consumeRateLimit(
	context: ServerContext,
	request: RateLimitedRequest
): Promise<void> {
	const { maxCount, windowMs } = RATE_LIMITS[request.limitName]
	const reference = getWindowReference(context, request)

	return retryOnConflict(async () => {
		const snapshot = await reference.get()
		const now = context.getTime()
		const storedTimes: RequestTimes = snapshot.get('requestTimes') ?? {}
		const entries = Object.entries(storedTimes).filter(([, time]) => time > now - windowMs)
		if (entries.some(([requestId]) => requestId === request.requestId)) return
		if (entries.length >= maxCount) {
			const oldestTime = Math.min(...entries.map(([, time]) => time))
			throw createRateLimitError(request.limitName, oldestTime + windowMs - now)
		}

		const fields = {
			requestTimes: { ...Object.fromEntries(entries), [request.requestId]: now },
			expiresAt: now + windowMs
		}
		if (snapshot.exists) await reference.update(fields, { lastUpdateTime: snapshot.updateTime })
		else await reference.create(fields)
	})
}

/** Takes back a request that `consumeRateLimit` counted. */
export async function releaseRateLimit(
	context: ServerContext,
	request: RateLimitedRequest
): Promise<void> {
	await getWindowReference(context, request).update(
		`requestTimes.${request.requestId}`,
		FieldValue.delete()
	)
}
