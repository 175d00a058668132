import { ApiError } from '@core/api/api-error'
import { deriveSharedKey } from '@core/crypto/shared-key'
import { getUserBlockPath } from '@core/directory/user-block'
import { LIMITS } from '@core/limits'
import { getPairConversationId } from '@core/messaging/conversation'
import { openEnvelope } from '@core/messaging/envelope'

import { loadMessageImage } from '@/services/messaging/message-image.service'
import { fetchSafetyNumber } from '@/services/messaging/safety-number.service'
import { sendMessage, sendShooter } from '@/services/messaging/send.service'

import { replaceDevice, storeBlock } from '@tests/support/accounts'
import { listStoredMessages, startClient, startClients, startPair } from '@tests/support/messaging'
import { createPickedImage } from '@tests/support/uploads'
import { waitUntil } from '@tests/support/wait-until'

describe('outbox', () => {
	it('keeps messages through an offline restart, then delivers each once and in order', async () => {
		const { sender, recipient, conversationId } = await startPair()
		sender.device.network.setAirplaneMode(true)
		for (const text of ['1', '2', '3']) await sender.queueText(conversationId, text)

		const restarted = await sender.restart()
		const timeline = await restarted.viewConversation(conversationId)
		expect(timeline.listRows().map(({ status }) => status)).toEqual([
			'sending',
			'sending',
			'sending'
		])
		sender.device.network.setAirplaneMode(false)
		await restarted.waitForEmptyOutbox()

		await (await recipient.viewConversation(conversationId)).waitForTexts(['1', '2', '3'])
	})

	it('sends the same text twice as two messages', async () => {
		const { sender, recipient, conversationId } = await startPair()

		await Promise.all([
			sender.queueText(conversationId, '네'),
			sender.queueText(conversationId, '네')
		])

		await (await recipient.viewConversation(conversationId)).waitForTexts(['네', '네'])
	})

	it('stores one row, shown as sent, when the response to a committed write is lost', async () => {
		const { context, sender, conversationId } = await startPair()
		const timeline = await sender.viewConversation(conversationId)
		sender.device.network.firestore.loseResponses(/ciphertext/)
		await sender.queueText(conversationId, 'once')
		await waitUntil(async () =>
			expect(await listStoredMessages(context, conversationId)).toHaveLength(1)
		)
		expect(sender.listUnsent()).toHaveLength(1)

		sender.device.network.firestore.restoreConnections()
		await sender.waitForEmptyOutbox()

		await waitUntil(() => expect(timeline.listRows()).toMatchObject([{ status: 'sent' }]))
		expect(await listStoredMessages(context, conversationId)).toHaveLength(1)
	})

	it('shows a message exactly once at every step from sending to sent', async () => {
		const { sender, conversationId } = await startPair()
		const timeline = await sender.viewConversation(conversationId)
		await waitUntil(() => timeline.store.getState().isSynced)
		await sender.queueText(conversationId, 'hello')
		const rowCounts = new Set()
		timeline.store.subscribe(() => rowCounts.add(timeline.listRows().length))

		await waitUntil(() => timeline.listRows()[0]?.status === 'sent')

		expect([...rowCounts]).toEqual([1])
	})

	it("encrypts a queued message for the recipient's new device only", async () => {
		const { context, sender, recipient, conversationId } = await startPair()
		await sender.deliverText(conversationId, 'before')
		sender.device.network.setAirplaneMode(true)
		await sender.queueText(conversationId, 'queued')
		const newDevice = await startClient(await replaceDevice(recipient.account))

		sender.device.network.setAirplaneMode(false)

		await (await newDevice.viewConversation(conversationId)).waitForTexts(['queued'])
		const oldKey = deriveSharedKey(
			sender.account.publicKey,
			recipient.account.keyPair.secretKey
		)
		const messages = await listStoredMessages(context, conversationId)
		expect(messages.map(message => openEnvelope(message, oldKey))).toMatchObject([
			{ text: 'before' },
			null
		])
	})

	it('marks a refused message as failed, and delivers it on a retry', async () => {
		const { context, sender, recipient, conversationId } = await startPair()
		await storeBlock(recipient.account, sender.account)
		await sender.queueText(conversationId, 'refused')
		const failedEntry = await sender.waitForFailure()
		expect(failedEntry.failure.code).toBe('recipient-unavailable')
		await context.firestore.doc(getUserBlockPath(recipient.id, sender.id)).delete()

		await sender.messenger.outbox.retryEntry(failedEntry)

		await (await recipient.viewConversation(conversationId)).waitForTexts(['refused'])
	})

	it('delivers the messages behind one that fails', async () => {
		const { sender, recipient, conversationId } = await startPair()
		sender.device.network.setAirplaneMode(true)
		await sendMessage(sender.messenger, conversationId, {
			text: '',
			image: createPickedImage()
		})
		await sender.queueText(conversationId, 'behind')
		await sender.device.dependencies.fileStore.deleteAllFiles()

		sender.device.network.setAirplaneMode(false)

		await (await recipient.viewConversation(conversationId)).waitForTexts(['behind'])
		expect((await sender.waitForFailure()).failure.code).toBe('staged-file-missing')
	})

	it('delivers an image that was queued before an offline restart', async () => {
		const { sender, recipient, conversationId } = await startPair()
		const image = createPickedImage()
		sender.device.network.setAirplaneMode(true)
		const messageId = await sendMessage(sender.messenger, conversationId, {
			text: 'day 3',
			image
		})
		await sender.restart()

		sender.device.network.setAirplaneMode(false)

		const timeline = await recipient.viewConversation(conversationId)
		await timeline.waitForTexts(['day 3'])
		const bytes = await loadMessageImage(
			recipient.messenger,
			{ conversationId, messageId },
			timeline.listRows()[0].body.content.image
		)
		expect(Buffer.from(bytes).toString('base64')).toBe(image.base64)
	})

	it.each([
		['blank', ' \n'],
		['oversized', '가'.repeat(LIMITS.messageTextLength + 1)]
	])('refuses %s text', async (_, text) => {
		const { sender, conversationId } = await startPair()

		await expect(sender.queueText(conversationId, text)).rejects.toMatchObject({
			code: 'invalid-input'
		})
	})
})

describe('shooter', () => {
	it('stores one row for each recipient when the response is lost', async () => {
		const {
			context,
			clients: [sender, ...recipients]
		} = await startClients(3)
		const countRows = () =>
			Promise.all(
				recipients.map(
					async ({ id }) =>
						(await listStoredMessages(context, getPairConversationId(sender.id, id)))
							.length
				)
			)
		sender.device.network.functions.loseResponses(/sendShooter/)
		const batchId = await sendShooter(
			sender.messenger,
			recipients.map(({ id }) => id),
			{ text: 'Rounds at 7', image: createPickedImage() }
		)
		await waitUntil(async () => expect(await countRows()).toEqual([1, 1]))

		sender.device.network.functions.restoreConnections()
		await sender.waitForEmptyOutbox()

		expect(await countRows()).toEqual([1, 1])
		expect(sender.messenger.shooterResults.getState()[batchId]).toEqual({
			deliveredCount: 2,
			unreachedIds: []
		})
	})

	async function startVerifiedPair() {
		const pair = await startPair()
		const { messenger } = pair.sender
		const { keyVersion } = await fetchSafetyNumber(messenger, pair.recipient.id)
		messenger.contactKeys.setVerifiedKeyVersion(pair.recipient.id, keyVersion)
		return pair
	}

	/** Leaves the sender offline, with a delivered shooter still in the outbox. */
	async function changeVerifiedKeyAfterLostResponse() {
		const { context, sender, recipient, conversationId } = await startVerifiedPair()
		const { network } = sender.device
		network.functions.loseResponses(/sendShooter/)
		const batchId = await sendShooter(sender.messenger, [recipient.id], { text: 'Rounds at 7' })
		await waitUntil(async () =>
			expect(await listStoredMessages(context, conversationId)).toHaveLength(1)
		)
		network.setAirplaneMode(true)
		await replaceDevice(recipient.account)
		return { sender, batchId }
	}

	it('counts as sent when a verified key changes after its response was lost', async () => {
		const { sender, batchId } = await changeVerifiedKeyAfterLostResponse()

		sender.device.network.setAirplaneMode(false)
		await sender.waitForEmptyOutbox()

		expect(sender.messenger.shooterResults.getState()[batchId].deliveredCount).toBe(1)
	})

	it('does not take a server error in the delivery check for an absent copy', async () => {
		const { sender } = await changeVerifiedKeyAfterLostResponse()
		jest.spyOn(sender.messenger.session, 'callApi').mockRejectedValue(
			new ApiError('internal', 'The handler failed')
		)

		sender.device.network.setAirplaneMode(false)

		expect((await sender.waitForFailure()).failure.code).toBe('internal')
	})

	it('is held back when a verified key changes before it is sent', async () => {
		const { sender, recipient } = await startVerifiedPair()
		sender.device.network.setAirplaneMode(true)
		await sendShooter(sender.messenger, [recipient.id], { text: 'Rounds at 7' })
		await replaceDevice(recipient.account)

		sender.device.network.setAirplaneMode(false)

		expect((await sender.waitForFailure()).failure.code).toBe('verified-key-changed')
	})

	it('keeps its order among direct messages that were queued offline', async () => {
		const { sender, recipient, conversationId } = await startPair()
		sender.device.network.setAirplaneMode(true)
		await sender.queueText(conversationId, '1')
		await sendShooter(sender.messenger, [recipient.id], {
			text: '2',
			image: createPickedImage()
		})
		await sender.queueText(conversationId, '3')

		sender.device.network.setAirplaneMode(false)

		await (await recipient.viewConversation(conversationId)).waitForTexts(['1', '2', '3'])
	})
})
