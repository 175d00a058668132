import { fireEvent } from '@testing-library/react-native'
import { openBrowserAsync } from 'expo-web-browser'

import { createModerator, createVerifiedStudent } from '@tests/support/accounts'
import { registerCleanup } from '@tests/support/cleanup'
import { buildRss, createNewsChannel } from '@tests/support/news'
import { renderApp } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }))

let app
let channelName

async function importChannel(moderator, article) {
	const { channelId, details } = await createNewsChannel(moderator, buildRss(article))
	registerCleanup(() => moderator.callApi('deleteNewsChannel', { channelId }))
	await moderator.callApi('importNewsChannel', { channelId })
	return details.name
}

async function openNews() {
	fireEvent.press(await app.findByRole('tab', { name: 'More' }))
	await app.pressButton('News')
	return app.findByText('Night float')
}

beforeEach(async () => {
	const context = createSharedServerContext()
	// Here packages resolve to their React Native builds, and that of axios cannot use Node's agents.
	context.feedFetcher = {
		fetchFeed: async url => ({ url, body: Buffer.from(await (await fetch(url)).arrayBuffer()) })
	}
	const moderator = await createModerator(context)
	channelName = await importChannel(moderator, {
		title: 'Night float',
		link: 'https://news.test/night-float'
	})
	await importChannel(moderator, { title: 'Fee schedule' })
	app = await renderApp(await createVerifiedStudent(context))
})

describe('news', () => {
	it('lists only the chosen channel', async () => {
		await openNews()
		expect(app.getByText('Fee schedule')).toBeOnTheScreen()

		fireEvent.press(await app.findByRole('radio', { name: channelName }))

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
