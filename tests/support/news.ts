import { once } from 'node:events'
import { type RequestListener, createServer } from 'node:http'

import { createId } from '@core/id'
import type { NewsChannelInput } from '@core/news/news-channel'

import { LOOPBACK_HOST } from '@dev/ports'

import type { TestAccount } from './accounts'
import { registerCleanup } from './cleanup'

/** Each item maps element names to their XML content. It has a title and a link unless it overrides them. */
export function buildRss(...items: Record<string, string>[]) {
	const itemElements = items.map((overrides, index) => {
		const fields = {
			title: `Article ${index}`,
			link: `https://news.test/${index}`,
			...overrides
		}
		const elements = Object.entries(fields).map(([name, xml]) => `<${name}>${xml}</${name}>`)
		return `<item>${elements.join('')}</item>`
	})
	return `<rss version="2.0"><channel><title>News</title>${itemElements.join('')}</channel></rss>`
}

/** Starts a publisher on a free loopback port. Assign to `response` to change what it serves. */
export async function startPublisher(response: string | Buffer | RequestListener) {
	const server = createServer((request, serverResponse) => {
		publisher.requestCount++
		if (typeof publisher.response === 'function') publisher.response(request, serverResponse)
		else serverResponse.end(publisher.response)
	}).listen(0, LOOPBACK_HOST)
	await once(server, 'listening')
	registerCleanup(() => server.close().closeAllConnections())

	const { port } = server.address()
	const publisher = {
		response,
		port,
		url: `http://${LOOPBACK_HOST}:${port}/feed.xml`,
		requestCount: 0
	}
	return publisher
}

export async function createNewsChannel(
	moderator: TestAccount,
	response: Parameters<typeof startPublisher>[0],
	overrides: Partial<NewsChannelInput> = {}
) {
	const channelId = createId()
	const publisher = await startPublisher(response)
	const details = { name: `Daily ${channelId.slice(0, 8)}`, feedUrl: publisher.url, ...overrides }
	await moderator.callApi('saveNewsChannel', { channelId, details })
	return { channelId, details, publisher }
}
