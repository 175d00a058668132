import { MAX_NEWS_CHANNEL_COUNT } from '@core/news/news-channel'
import { HOUR_MS } from '@core/time/durations'

import { importNewsFeeds } from '@functions/news/import-feeds'
import { listRecords } from '@functions/platform/documents'

import { createModerator } from '@tests/support/accounts'
import { buildRss, createNewsChannel } from '@tests/support/news'
import { createServerContext } from '@tests/support/server-context'
import { readAuditEntries } from '@tests/support/stored-documents'

const NOW = Date.parse('2027-01-09T00:00:00Z')

let context
let moderator

beforeEach(async () => {
	context = createServerContext()
	context.setTime(NOW)
	moderator = await createModerator(context)
})

function listItems() {
	return listRecords(context.firestore.collection('newsItems').orderBy('publishedAt', 'desc'))
}

it('news import: stores an article under its channel, dated in Seoul by default', async () => {
	const { channelId, details } = await createNewsChannel(
		moderator,
		buildRss({ description: 'Summary', pubDate: '2027-01-08 08:30:00' })
	)

	await importNewsFeeds(context)

	expect(await listItems()).toEqual([
		{
			id: expect.any(String),
			channelId,
			channel: details.name,
			title: 'Article 0',
			summary: 'Summary',
			url: 'https://news.test/0',
			publishedAt: Date.parse('2027-01-07T23:30:00Z')
		}
	])
})

it('news import: dates an article in the zone of its channel', async () => {
	await createNewsChannel(moderator, buildRss({ pubDate: '2027-01-08 08:30:00' }), {
		timeZone: 'America/New_York'
	})

	await importNewsFeeds(context)

	expect(await listItems()).toMatchObject([{ publishedAt: Date.parse('2027-01-08T13:30:00Z') }])
})

it.each(['', '2030-01-01'])(
	'news import: an article dated %j keeps the time when it was first seen',
	async pubDate => {
		await createNewsChannel(moderator, buildRss({ pubDate }))
		await importNewsFeeds(context)
		context.advanceTime(HOUR_MS)

		await importNewsFeeds(context)

		expect(await listItems()).toMatchObject([{ publishedAt: NOW }])
	}
)

it('news import: a rerun adds only the new articles', async () => {
	const { channelId, publisher } = await createNewsChannel(moderator, buildRss({}, {}))
	await importNewsFeeds(context)
	publisher.response = buildRss({}, {}, {})

	const result = await moderator.callApi('importNewsChannel', { channelId })

	expect(result).toEqual({ finishedAt: NOW, addedCount: 1, skippedCount: 0, error: null })
	expect(await listItems()).toHaveLength(3)
})

it('news import: a corrected headline replaces the old one', async () => {
	const { publisher } = await createNewsChannel(moderator, buildRss({ title: '50 mg' }))
	await importNewsFeeds(context)
	publisher.response = buildRss({ title: '5 mg' })

	await importNewsFeeds(context)

	expect(await listItems()).toMatchObject([{ title: '5 mg' }])
})

it('news import: a failing feed records its error and does not stop the others', async () => {
	await createNewsChannel(moderator, (_, response) => response.writeHead(503).end(), {
		name: 'A'
	})
	await createNewsChannel(moderator, '<html></html>', { name: 'B' })
	await createNewsChannel(moderator, buildRss({}, { link: 'javascript:alert(1)' }), { name: 'C' })

	await importNewsFeeds(context)

	expect(await moderator.callApi('listNewsChannels', {})).toMatchObject([
		{ lastImport: { error: { code: 'feed-http-error', parameters: { status: 503 } } } },
		{ lastImport: { error: { code: 'feed-malformed' } } },
		{ lastImport: { error: null, addedCount: 1, skippedCount: 1 } }
	])
})

it('news import: takes the newest 200 articles of an archive', async () => {
	const items = Array.from({ length: 250 }, (_, index) => ({
		pubDate: new Date(NOW - (250 - index) * HOUR_MS).toISOString()
	}))
	await createNewsChannel(moderator, buildRss(...items))

	await importNewsFeeds(context)

	const titles = (await listItems()).map(item => item.title)
	expect([titles.length, titles[0], titles.at(-1)]).toEqual([200, 'Article 249', 'Article 50'])
})

it('news import: stores nothing for a channel that is deleted while its feed is read', async () => {
	const { channelId } = await createNewsChannel(moderator, async (_, response) => {
		await moderator.callApi('deleteNewsChannel', { channelId })
		response.end(buildRss({}))
	})

	const result = moderator.callApi('importNewsChannel', { channelId })

	await expect(result).rejects.toMatchObject({ code: 'not-found' })
	expect(await listItems()).toEqual([])
})

describe('news channels', () => {
	it('renames the articles of a renamed channel', async () => {
		const { channelId, details } = await createNewsChannel(moderator, buildRss({}))
		await importNewsFeeds(context)

		await moderator.callApi('saveNewsChannel', {
			channelId,
			details: { ...details, name: 'Weekly' }
		})

		expect(await listItems()).toMatchObject([{ channel: 'Weekly' }])
	})

	it('deletes only the articles of a deleted channel', async () => {
		const { channelId } = await createNewsChannel(moderator, buildRss({}))
		const otherChannel = await createNewsChannel(moderator, buildRss({}))
		await importNewsFeeds(context)

		await moderator.callApi('deleteNewsChannel', { channelId })

		expect(await listItems()).toMatchObject([{ channelId: otherChannel.channelId }])
	})

	it('refuses a second channel for the same feed', async () => {
		const { publisher } = await createNewsChannel(moderator, '')

		const result = createNewsChannel(moderator, '', { feedUrl: publisher.url })

		await expect(result).rejects.toMatchObject({ code: 'feed-duplicate' })
	})

	it('refuses a channel past the limit', async () => {
		const feeds = context.firestore.collection('newsFeeds')
		await Promise.all(Array.from({ length: MAX_NEWS_CHANNEL_COUNT }, () => feeds.add({})))

		await expect(createNewsChannel(moderator, '')).rejects.toMatchObject({
			code: 'news-channel-limit'
		})
	})

	it.each([{ feedUrl: 'javascript:alert(1)' }, { timeZone: 'Seoul' }])(
		'refuses %j',
		async overrides => {
			await expect(createNewsChannel(moderator, '', overrides)).rejects.toMatchObject({
				code: 'invalid-input'
			})
		}
	)

	it('audits saving, importing and deleting', async () => {
		const { channelId } = await createNewsChannel(moderator, buildRss({}))
		await moderator.callApi('importNewsChannel', { channelId })
		await moderator.callApi('deleteNewsChannel', { channelId })

		const entries = await readAuditEntries(context)

		expect(entries.map(entry => entry.action)).toEqual([
			'deleteNewsChannel',
			'importNewsChannel',
			'saveNewsChannel'
		])
	})
})
