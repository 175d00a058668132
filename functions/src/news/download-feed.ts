import axios, { type AxiosError, isAxiosError, isCancel } from 'axios'
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent'

import { ApiError } from '@core/api/api-error'
import { LIMITS } from '@core/limits'
import { SECOND_MS } from '@core/time/durations'

import type { FeedResponse } from '../platform/context'

const MAX_REDIRECT_COUNT = 5
const REQUEST_HEADERS = {
	Accept: 'application/rss+xml, application/atom+xml, application/xml, text/xml, */*;q=0.5',
	'User-Agent': 'Wardroom feed reader'
}

export interface DownloadOptions {
	/** The private IP addresses that may be reached. By default every one is refused. */
	allowedAddresses?: string[]
	timeoutMs?: number
}

function toFeedError(error: AxiosError, timeoutMs: number): ApiError {
	const { message, status = 0 } = error
	if (isCancel(error)) {
		return new ApiError('feed-timeout', `No complete response within timeoutMs=${timeoutMs}`, {
			maxSeconds: timeoutMs / SECOND_MS
		})
	}
	// Neither library gives these two failures a code of their own.
	if (message.includes('is not allowed')) return new ApiError('feed-private-address', message)
	if (message.includes('maxContentLength')) {
		return new ApiError('feed-too-large', message, {
			maxMegabytes: LIMITS.feedByteLength / 2 ** 20
		})
	}
	if (status >= 300) return new ApiError('feed-http-error', message, { status })
	return new ApiError('feed-unreachable', message)
}

/** The agents check the resolved address of every connection, so a redirect is checked too. */
export async function downloadFeed(
	url: string,
	{ allowedAddresses = [], timeoutMs = LIMITS.feedTimeoutMs }: DownloadOptions
): Promise<FeedResponse> {
	const agentOptions = { allowIPAddressList: allowedAddresses }
	let finalUrl = url
	try {
		const { data, headers } = await axios.get<Buffer>(url, {
			// The other adapters ignore agents, and axios prefers one if `XMLHttpRequest` is defined.
			adapter: 'http',
			httpAgent: new RequestFilteringHttpAgent(agentOptions),
			httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
			// Through a proxy, the agents would see the proxy's address instead of the feed's.
			proxy: false,
			headers: REQUEST_HEADERS,
			responseType: 'arraybuffer',
			maxContentLength: LIMITS.feedByteLength,
			maxRedirects: MAX_REDIRECT_COUNT,
			beforeRedirect({ href }) {
				finalUrl = href
			},
			signal: AbortSignal.timeout(timeoutMs)
		})
		const charset = /charset="?([\w-]+)/i.exec(String(headers['content-type']))?.[1]
		return { body: data, charset, url: finalUrl }
	} catch (error) {
		throw isAxiosError(error) ? toFeedError(error, timeoutMs) : error
	}
}
