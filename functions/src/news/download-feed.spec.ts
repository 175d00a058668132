import { gzipSync } from 'node:zlib'

import { LIMITS } from '@core/limits'

import { startPublisher } from '@tests/support/news'

import { downloadFeed } from './download-feed'

const LOOPBACK_OPTIONS = { allowedAddresses: ['127.0.0.1'] }

function startRedirect(location) {
	return startPublisher((_, response) => response.writeHead(302, { location }).end())
}

it.each(['http://127.0.0.1', 'https://127.0.0.1', 'http://localhost'])(
	'news import: refuses the private origin %s by default',
	async origin => {
		const publisher = await startPublisher('feed')

		const result = downloadFeed(`${origin}:${publisher.port}/`, {})

		await expect(result).rejects.toMatchObject({ code: 'feed-private-address' })
		expect(publisher.requestCount).toBe(0)
	}
)

it('news import: refuses a redirect to a private address', async () => {
	const target = await startPublisher('feed')
	// The target's own address, in a form that `allowedAddresses` does not list.
	const redirect = await startRedirect(`http://[::ffff:127.0.0.1]:${target.port}/`)

	const result = downloadFeed(redirect.url, LOOPBACK_OPTIONS)

	await expect(result).rejects.toMatchObject({ code: 'feed-private-address' })
	expect([redirect.requestCount, target.requestCount]).toEqual([1, 0])
})

it('news import: follows a redirect, and reports the final address and charset', async () => {
	const target = await startPublisher((_, response) =>
		response.writeHead(200, { 'content-type': 'text/xml; charset="EUC-KR"' }).end('feed')
	)
	const redirect = await startRedirect(target.url)

	expect(await downloadFeed(redirect.url, LOOPBACK_OPTIONS)).toEqual({
		body: Buffer.from('feed'),
		charset: 'EUC-KR',
		url: target.url
	})
})

it('news import: stops at a redirect loop', async () => {
	const { url } = await startRedirect('/feed.xml')

	await expect(downloadFeed(url, LOOPBACK_OPTIONS)).rejects.toMatchObject({
		code: 'feed-unreachable'
	})
})

it('news import: applies the size limit after decompression', async () => {
	const body = gzipSync(Buffer.alloc(LIMITS.feedByteLength + 1))
	const { url } = await startPublisher((_, response) =>
		response.writeHead(200, { 'content-encoding': 'gzip' }).end(body)
	)

	await expect(downloadFeed(url, LOOPBACK_OPTIONS)).rejects.toMatchObject({
		code: 'feed-too-large',
		parameters: { maxMegabytes: 5 }
	})
})

it('news import: times out on a body that never ends', async () => {
	const { url } = await startPublisher((_, response) => response.write('<rss>'))

	const result = downloadFeed(url, { ...LOOPBACK_OPTIONS, timeoutMs: 200 })

	await expect(result).rejects.toMatchObject({ code: 'feed-timeout' })
})
