import { fireEvent } from '@testing-library/react-native'
import { openBrowserAsync } from 'expo-web-browser'

import { storeArticles } from '@functions/news/store-articles'

import { createModerator, createVerifiedStudent } from '@tests/support/accounts'
import { registerCleanup } from '@tests/support/cleanup'
import { createNewsChannel } from '@tests/support/news'
import { renderApp } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }))

let app
let channelName

// The feed parser cannot load among React Native's globals, so the article is stored already parsed.
async function createChannelWithArticle(moderator, title, url) {
	const { context } = moderator
	const { channelId, details } = await createNewsChannel(moderator, '')
	registerCleanup(() => moderator.callApi('deleteNewsChannel', { channelId }))
	const articles = [{ key: url, title, summary: '', url, publishedAt: null }]
	await context.firestore.runTransaction(transaction =>
		storeArticles(context, transaction, { id: channelId, name: details.name }, articles)
	)
	return details.name
}

async function openNews() {
	await app.pressControl('tab', 'More')
	await app.pressButton('News')
	return app.findByText('Night float')
}

beforeEach(async () => {
	const context = createSharedServerContext()
	const moderator = await createModerator(context)
	channelName = await createChannelWithArticle(
		moderator,
		'Night float',
		'https://news.test/night-float'
	)
	await createChannelWithArticle(moderator, 'Fee schedule', 'https://news.test/fees')
	app = await renderApp(await createVerifiedStudent(context))
})

describe('news', () => {
	it('lists only the chosen channel', async () => {
		await openNews()
		expect(app.getByText('Fee schedule')).toBeOnTheScreen()

		await app.pressControl('radio', channelName)

		await app.findByText('Night float')
		expect(app.queryByText('Fee schedule')).toBeNull()
	})

	it('opens an article in the in-app reader', async () => {
		fireEvent.press(await openNews())

		expect(openBrowserAsync).toHaveBeenCalledWith(
			'https://news.test/night-float',
			expect.objectContaining({ readerMode: true })
		)
	})

	it('shows the saved articles and the Offline banner after an offline restart', async () => {
		await openNews()
		app.device.network.setAirplaneMode(true)
		await app.restart()

		expect(await openNews()).toBeOnTheScreen()
		expect(app.getByText(/^Offline/)).toBeOnTheScreen()
	})
})
