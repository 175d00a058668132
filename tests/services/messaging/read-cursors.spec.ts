import { ApiError } from '@core/api/api-error'
import { REQUEST_TIMEOUT_MS } from '@core/async/timers'
import { getMemberPath } from '@core/messaging/conversation'

import { registerCleanup } from '@tests/support/cleanup'
import { startPair } from '@tests/support/messaging'
import { WAIT_TIMEOUT_MS, waitUntil } from '@tests/support/wait-until'

let recipient, conversationId, messageId, memberReference

beforeEach(async () => {
	const pair = await startPair()
	;({ recipient, conversationId } = pair)
	messageId = await pair.sender.deliverText(conversationId, 'hello')
	memberReference = pair.context.firestore.doc(getMemberPath(conversationId, recipient.id))
	await waitUntil(() => recipient.getUnreadCount(conversationId) === 1)
})

async function viewMessage(signal) {
	const timeline = await recipient.viewConversation(conversationId, signal)
	await timeline.waitForTexts(['hello'])
	return timeline
}

async function readStoredMessageId() {
	return (await memberReference.get()).get('lastReadMessageId')
}

it('stores a cursor after the request that writes it stalls', async () => {
	const timeline = await viewMessage()
	recipient.device.network.firestore.stallNextRequest(/lastReadMessageId/)

	timeline.markRead()

	expect(await waitUntil(readStoredMessageId, REQUEST_TIMEOUT_MS + WAIT_TIMEOUT_MS)).toBe(
		messageId
	)
})

it('stores a refused cursor at the next start', async () => {
	const timeline = await viewMessage()
	await memberReference.update({ lastReadAt: Number.MAX_SAFE_INTEGER })
	timeline.markRead()
	// The server answers a client's writes in order, so the refusal has arrived after this one.
	await recipient.deliverText(conversationId, 'reply')
	await memberReference.update({ lastReadAt: 0 })

	await recipient.restart()

	expect(await waitUntil(readStoredMessageId)).toBe(messageId)
})

describe('a timeline that is read before its cursor has loaded', () => {
	let controller, getCursor, timeline

	beforeEach(async () => {
		controller = new AbortController()
		registerCleanup(() => controller.abort())
		getCursor = jest.spyOn(recipient.messenger.readCursors, 'getCursor')
		getCursor.mockRejectedValue(new ApiError('unavailable', 'The read timed out'))
		timeline = await viewMessage(controller.signal)
		timeline.markRead()
	})

	it('shows the unread marker after the cursor loads', async () => {
		getCursor.mockRestore()

		await waitUntil(() =>
			expect(timeline.store.getState().rows.map(({ type }) => type)).toContain('unread')
		)
	})

	it('stores the new cursor when it closes', async () => {
		controller.abort()

		expect(await waitUntil(readStoredMessageId)).toBe(messageId)
	})

	it('stores the new cursor after the old one loads', async () => {
		getCursor.mockRestore()

		expect(await waitUntil(readStoredMessageId)).toBe(messageId)
	})
})
