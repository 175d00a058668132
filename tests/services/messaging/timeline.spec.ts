import { LIMITS } from '@core/limits'
import { getMessagePath } from '@core/messaging/message'

import { eraseMessagingData } from '@functions/messaging/erase-messaging-data'

import { storeMessages } from '@dev/messaging/conversation-writer'
import { replaceDevice } from '@tests/support/accounts'
import { createStoredPair, startClient, startPair } from '@tests/support/messaging'
import { waitUntil } from '@tests/support/wait-until'

describe('timeline', () => {
	it('loads one page, then the rest, across equal timestamps', async () => {
		const { context, sender, recipient, conversationId } = await startPair()
		const texts = Array.from({ length: LIMITS.messagePageSize + 2 }, (_, index) =>
			String(100 + index)
		)
		const sentAt = Date.now()
		await storeMessages(
			context,
			await createStoredPair(sender.account, recipient.account),
			texts.map(text => ({ id: text, senderId: sender.id, text, sentAt }))
		)

		const timeline = await recipient.viewConversation(conversationId)
		await timeline.waitForTexts(texts.slice(2))
		await timeline.loadOlderPage()

		expect(timeline.listTexts()).toEqual(texts)
		expect(timeline.store.getState().hasOlderPage).toBe(false)
	})

	it('shows a row that cannot be decrypted between the others', async () => {
		const { context, sender, recipient, conversationId } = await startPair()
		await sender.deliverText(conversationId, 'first')
		const messageId = await sender.deliverText(conversationId, 'corrupted')
		await sender.deliverText(conversationId, 'last')
		await context.firestore
			.doc(getMessagePath({ conversationId, messageId }))
			.update({ ciphertext: '?' })

		await (
			await recipient.viewConversation(conversationId)
		).waitForTexts(['first', 'invalid', 'last'])
	})

	it('marks a message as read once the recipient has read it', async () => {
		const { sender, recipient, conversationId } = await startPair()
		await sender.deliverText(conversationId, 'read')
		const recipientTimeline = await recipient.viewConversation(conversationId)
		await recipientTimeline.waitForTexts(['read'])

		recipientTimeline.markRead()
		await sender.deliverText(conversationId, 'not read')

		const senderTimeline = await sender.viewConversation(conversationId)
		await waitUntil(() =>
			expect(senderTimeline.listRows().map(({ status }) => status)).toEqual(['read', 'sent'])
		)
	})

	it('hides a message deleted for one member from that member only', async () => {
		const { sender, recipient, conversationId } = await startPair()
		const messageId = await sender.deliverText(conversationId, 'hello')
		const timeline = await recipient.viewConversation(conversationId)
		await timeline.waitForTexts(['hello'])

		await timeline.deleteForMe(messageId)

		await timeline.waitForTexts([])
		await (await sender.viewConversation(conversationId)).waitForTexts(['hello'])
	})

	it("removes a message deleted for everyone from the recipient's timeline and preview", async () => {
		const { sender, recipient, conversationId } = await startPair()
		await sender.deliverText(conversationId, 'kept')
		const messageId = await sender.deliverText(conversationId, 'wrong person')
		const timeline = await recipient.viewConversation(conversationId)
		const getPreviewText = () =>
			recipient.messenger.previews.getState()[conversationId]?.content?.text
		await waitUntil(() => getPreviewText() === 'wrong person')

		await (await sender.viewConversation(conversationId)).deleteForEveryone(messageId)

		await timeline.waitForTexts(['kept'])
		await waitUntil(() => expect(getPreviewText()).toBe('kept'))
	})

	it('restores the list, preview, unread count and newest page with the server unreachable', async () => {
		const { sender, recipient, conversationId } = await startPair()
		await sender.deliverText(conversationId, 'cached')
		await (await recipient.viewConversation(conversationId)).waitForTexts(['cached'])
		await waitUntil(() => recipient.getUnreadCount(conversationId) === 1)
		recipient.device.network.setReachable(false)

		const restarted = await recipient.restart()

		expect(restarted.messenger.previews.getState()[conversationId].content.text).toBe('cached')
		expect(restarted.getUnreadCount(conversationId)).toBe(1)
		await (await restarted.viewConversation(conversationId)).waitForTexts(['cached'])
	})

	it("decrypts a member's own history, with empty caches, after the other account is erased", async () => {
		const { context, sender, recipient, conversationId } = await startPair()
		await sender.deliverText(conversationId, 'mine')
		await recipient.deliverText(conversationId, 'theirs')
		await context.firestore.doc(`profiles/${recipient.id}`).delete()
		await eraseMessagingData(context, recipient.id)

		const reinstalled = await startClient(sender.account)

		await (await reinstalled.viewConversation(conversationId)).waitForTexts(['mine'])
	})
})

describe('unread counts', () => {
	it("leave out the member's own messages", async () => {
		const { sender, recipient, conversationId } = await startPair()
		await sender.deliverText(conversationId, '1')
		await sender.deliverText(conversationId, '2')
		const ownId = await recipient.deliverText(conversationId, 'own')

		await waitUntil(() =>
			expect(recipient.messenger.unreadCounts.getState()[conversationId]).toEqual({
				count: 2,
				signature: expect.stringContaining(ownId)
			})
		)
	})

	it('stay cleared, and reach the sender, after reading offline and restarting', async () => {
		const { sender, recipient, conversationId } = await startPair()
		await sender.deliverText(conversationId, 'hello')
		const timeline = await recipient.viewConversation(conversationId)
		await waitUntil(
			() => recipient.getUnreadCount(conversationId) === 1 && timeline.listRows().length === 1
		)
		recipient.device.network.setAirplaneMode(true)

		timeline.markRead()
		const restarted = await recipient.restart()
		recipient.device.network.setAirplaneMode(false)

		expect(restarted.getUnreadCount(conversationId)).toBe(0)
		const senderTimeline = await sender.viewConversation(conversationId)
		await waitUntil(() => expect(senderTimeline.listRows()).toMatchObject([{ status: 'read' }]))
	})

	it('leave out messages from before this device', async () => {
		const { sender, recipient, conversationId } = await startPair()
		await sender.deliverText(conversationId, 'for the old device')
		await sender.deliverText(conversationId, 'also for the old device')
		const account = await replaceDevice(recipient.account)
		await sender.deliverText(conversationId, 'for the new device')

		const newDevice = await startClient(account)

		await waitUntil(() => expect(newDevice.getUnreadCount(conversationId)).toBe(1))
	})
})
