import { act, fireEvent } from '@testing-library/react-native'

import { getMemberPath } from '@core/messaging/conversation'

import { openAccountStorage } from '@/services/storage/account-storage'

import { setAppState } from '@tests/support/app-state'
import { listStoredMessages } from '@tests/support/messaging'
import {
	createColleagues,
	openMessageOptions,
	sendText,
	waitForTextRemoval
} from '@tests/support/messaging-ui'
import { renderApp } from '@tests/support/render-app'
import { waitUntil } from '@tests/support/wait-until'

const SECRET = 'Between us only'

async function openWhisperConversation(whisperTtlSec = 10) {
	const colleagues = await createColleagues({ whisperTtlSec, firstText: SECRET })
	const app = await renderApp(colleagues.seoyeon)
	await app.pressButton(/Park Jiho/)
	await app.findByText('Tap to open')
	return { ...colleagues, app }
}

/** Decrypts every stored value with the device's own storage key. */
async function readDecryptedStorage(device, userId) {
	const storages = Object.values(await openAccountStorage(device.dependencies, userId))
	const values = await Promise.all(
		storages.map(async storage =>
			Promise.all((await storage.listKeys('')).map(storage.readValue))
		)
	)
	return JSON.stringify(values)
}

describe('whisper', () => {
	it('acceptance 4: 10 s after B opens it, a whisper is gone from both devices and the server', async () => {
		const {
			app: senderApp,
			context,
			conversationId,
			jiho,
			seoyeon
		} = await openWhisperConversation()
		const recipientApp = await renderApp(jiho)
		await sendText(senderApp, 'The post is still open', 'Whisper')
		await recipientApp.pressButton(/Kim Seoyeon/)
		await recipientApp.findByText('Tap to open')
		expect(recipientApp.queryByText('The post is still open')).toBeNull()

		const openedAt = Date.now()
		await recipientApp.pressButton(/Tap to open/)
		await Promise.all([
			recipientApp.findByText('The post is still open'),
			senderApp.findByRole('timer'),
			recipientApp.findByRole('timer')
		])

		await Promise.all(
			[senderApp, recipientApp].map(app => waitForTextRemoval(app, 'The post is still open'))
		)
		expect(Date.now() - openedAt).toBeGreaterThanOrEqual(10_000)
		await waitUntil(async () =>
			(await listStoredMessages(context, conversationId)).every(
				({ senderId }) => senderId !== seoyeon.id
			)
		)
	})

	it('is neither rendered nor stored after the app is killed during the countdown and restarts offline', async () => {
		const { app, context, conversationId, seoyeon } = await openWhisperConversation()
		const [{ ciphertext }] = await listStoredMessages(context, conversationId)
		await app.pressButton(/Tap to open/)
		await app.findByText(SECRET)

		app.device.network.setAirplaneMode(true)
		await app.restart()
		await app.pressButton(/Park Jiho/)

		expect(
			await app.findByText('Messages will appear when you are back online.')
		).toBeOnTheScreen()
		expect(app.queryByText(SECRET, { includeHiddenElements: true })).toBeNull()
		const storedText = await readDecryptedStorage(app.device, seoyeon.id)
		expect(
			[conversationId, SECRET, ciphertext].map(value => storedText.includes(value))
		).toEqual([true, false, false])
	})

	it('stays unopened and unread when it arrives in an open conversation of a backgrounded app', async () => {
		const { app, context, conversationId, jiho, seoyeon, storeMessage } =
			await openWhisperConversation()
		const readCursorId = async () =>
			(await context.firestore.doc(getMemberPath(conversationId, seoyeon.id)).get()).get(
				'lastReadMessageId'
			)
		const firstId = await waitUntil(readCursorId)
		act(() => setAppState('background'))

		await storeMessage(jiho, 'A second whisper')

		await app.findAllByLabelText(/1 unread/, { includeHiddenElements: true })
		expect(await readCursorId()).toBe(firstId)
		expect(await listStoredMessages(context, conversationId)).toMatchObject([
			{ expiresAt: null },
			{ expiresAt: null }
		])
	})

	it('starts with the chosen timer, which its conversation shows as a badge', async () => {
		const app = await renderApp((await createColleagues()).seoyeon)
		await app.findByText('Good morning')

		await app.pressButton('New whisper')
		await app.pressControl('radio', '1 min')
		fireEvent.press((await app.findAllByRole('button', { name: /Park Jiho/ }))[0])

		await app.findByPlaceholderText('Whisper')
		expect(app.getByText('1 min')).toBeOnTheScreen()
	})

	it('offers no copy and no reply', async () => {
		const { app } = await openWhisperConversation(3600)
		await app.pressButton(/Tap to open/)

		await openMessageOptions(app, SECRET)

		expect(app.queryAllByRole('button', { name: /^(Copy|Reply)$/ })).toHaveLength(0)
	})

	it('answers a screenshot with a notice', async () => {
		const { app } = await openWhisperConversation()

		act(() => app.device.dependencies.screenCapture.emitScreenshot())

		expect(await app.findByText('Please delete that screenshot.')).toBeOnTheScreen()
	})
})
