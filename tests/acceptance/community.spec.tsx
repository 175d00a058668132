import { act, fireEvent } from '@testing-library/react-native'

import { getFieldBoardId } from '@core/community/board'
import { createId } from '@core/id'

import { createVerifiedDoctor } from '@tests/support/accounts'
import { registerCleanup } from '@tests/support/cleanup'
import { createComment, createPost } from '@tests/support/community'
import { pickLibraryImage } from '@tests/support/image-picker'
import { renderApp } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'
import { waitUntil } from '@tests/support/wait-until'

// No other test posts here, so a new post stays among the first rows.
const SPECIALTY = 'pathology'
const BOARD_NAME = 'Pathology'
const boardId = getFieldBoardId(SPECIALTY)

let context, author, reader, title

beforeEach(async () => {
	context = createSharedServerContext()
	author = await createVerifiedDoctor(context, { name: 'Seo Haneul', specialty: SPECIALTY })
	reader = await createVerifiedDoctor(context, { specialty: SPECIALTY })
	// A whole id can contain digits that the composer warns about as a phone number.
	title = `Frozen sections ${createId().slice(0, 8)}`
})

async function openBoard(app, boardName = BOARD_NAME) {
	await app.pressControl('tab', 'Community')
	fireEvent.press(await app.findByText(boardName))
	await app.findByRole('radio', { name: 'Newest' })
	return app
}

async function fillComposer(app) {
	fireEvent.press((await app.findAllByRole('button', { name: 'Write a post' }))[0])
	fireEvent.changeText(await app.findByLabelText('Title'), title)
	fireEvent.changeText(app.getByLabelText('Text'), 'How many do you read in a night?')
}

/** Records the operation and the raw response of each community call that a device makes. */
function recordCommunityCalls() {
	const calls = []
	const sendRequest = globalThis.fetch
	const spy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
		const response = await sendRequest(url, options)
		if (String(url).endsWith('handleCommunityRequest'))
			calls.push({
				operation: JSON.parse(options.body).data.operation,
				responseText: await response.clone().text()
			})
		return response
	})
	registerCleanup(() => spy.mockRestore())
	return calls
}

it('acceptance 6: another member sees only the handle of an anonymous post, and the response has no authorId', async () => {
	const authorApp = await openBoard(await renderApp(author))
	await fillComposer(authorApp)
	fireEvent(authorApp.getByRole('switch', { name: 'Anonymous' }), 'valueChange', true)
	await authorApp.pressButton('Post anonymously')
	await authorApp.findByRole('button', { name: new RegExp(title) })
	const calls = recordCommunityCalls()

	const readerApp = await openBoard(await renderApp(reader))
	fireEvent.press(await readerApp.findByText(title))
	await readerApp.findByRole('heading', { name: title })

	expect(readerApp.getByText('Anon 1')).toBeOnTheScreen()
	expect(readerApp.queryByText(author.name)).toBeNull()
	const receivedText = calls.map(call => call.responseText).join()
	expect(receivedText).toContain(title)
	expect(receivedText).not.toMatch(new RegExp(`authorId|${author.id}`))
})

it('acceptance 7: a surgeon finds the composer of the internal medicine board disabled, with the reason', async () => {
	const surgeon = await createVerifiedDoctor(context, { specialty: 'surgery' })

	const app = await openBoard(await renderApp(surgeon), 'Internal Medicine')

	expect(app.getByText('Only doctors in Internal Medicine can post here.')).toBeOnTheScreen()
	expect(app.queryByRole('button', { name: 'Write a post' })).toBeNull()
})

it('opens a board page with one call', async () => {
	await createPost(author, { boardId, title })
	const calls = recordCommunityCalls()

	await (await openBoard(await renderApp(reader))).findByText(title)

	const homeOperations = ['getCommunityHome', 'getPostingBan']
	await waitUntil(() =>
		expect(calls.map(call => call.operation).sort()).toEqual([...homeOperations, 'listPosts'])
	)
})

it('shows a cached board and post with the Offline banner after restarting offline', async () => {
	await createComment(author, await createPost(author, { boardId, title }), {
		body: 'About six.'
	})
	const app = await openBoard(await renderApp(reader))
	fireEvent.press(await app.findByText(title))
	await app.findByText('About six.')

	act(() => app.device.network.setAirplaneMode(true))
	await app.restart()
	await openBoard(app)
	fireEvent.press(await app.findByText(title))

	expect(await app.findByText('About six.')).toBeOnTheScreen()
	expect(app.getByText('Offline')).toBeOnTheScreen()
})

it('restores a draft with its photo after a restart, and publishes it', async () => {
	const app = await openBoard(await renderApp(author))
	await fillComposer(app)
	await app.pressButton('Add a photo')
	await pickLibraryImage()
	await app.findByRole('button', { name: 'Remove Photo 1' })

	await app.restart()
	await openBoard(app)
	fireEvent.press((await app.findAllByRole('button', { name: 'Write a post' }))[0])
	await app.pressButton('Post as Seo Haneul')

	await waitUntil(async () =>
		expect((await author.callApi('listMyPosts', {})).items).toMatchObject([
			{ title, imageCount: 1 }
		])
	)
})
