import { REQUEST_TIMEOUT_MS } from '@core/async/timers'

import { sendMessage } from '@/services/messaging/send.service'
import { getUploadReference } from '@functions/media/upload-record'

import { listStoredMessages, startPair } from '@tests/support/messaging'
import { createPickedImage } from '@tests/support/uploads'
import { WAIT_TIMEOUT_MS, waitUntil } from '@tests/support/wait-until'

let context, sender, recipient, conversationId

beforeEach(async () => {
	;({ context, sender, recipient, conversationId } = await startPair())
})

function queuePhoto() {
	return sendMessage(sender.messenger, conversationId, { text: '', image: createPickedImage() })
}

async function listDeliveredIds() {
	await waitUntil(
		() => sender.listUnsent().every(({ failure }) => failure),
		REQUEST_TIMEOUT_MS + WAIT_TIMEOUT_MS
	)
	return (await listStoredMessages(context, conversationId)).map(({ id }) => id)
}

it('retries a message that rules refused for a transient reason', async () => {
	const { fileStore } = sender.device.dependencies
	jest.spyOn(fileStore, 'uploadFile').mockImplementationOnce(async () => {
		await getUploadReference(context, sender.listUnsent()[0].upload.path).delete()
		return { status: 200 }
	})

	const messageId = await queuePhoto()

	expect(await listDeliveredIds()).toEqual([messageId])
})

it('sends on a new stream after the open one goes silent', async () => {
	const firstId = await sender.deliverText(conversationId, 'before')
	sender.device.network.firestore.stallNextRequest(/ciphertext/)

	const secondId = await sender.queueText(conversationId, 'after')

	expect(await listDeliveredIds()).toEqual([firstId, secondId])
})

it('sends after the read of a key goes silent', async () => {
	sender.device.network.firestore.stallNextRequest(/publicKeys/)

	const messageId = await sender.queueText(conversationId, 'first contact')

	expect(await listDeliveredIds()).toEqual([messageId])
})

it('loads a timeline after the request for its listener goes silent', async () => {
	await sender.deliverText(conversationId, 'Good morning')
	await waitUntil(() => recipient.getUnreadCount(conversationId) === 1)
	recipient.device.network.firestore.stallNextRequest(/addTarget.*sentAt/)

	const timeline = await recipient.viewConversation(conversationId)

	await timeline.waitForTexts(['Good morning'])
})

it('keeps a text behind a photo that is still being encrypted', async () => {
	const messageIds = await Promise.all([queuePhoto(), sender.queueText(conversationId, 'Day 3')])

	expect(await listDeliveredIds()).toEqual(messageIds)
})

it('does not send a queued message that was discarded', async () => {
	sender.device.network.setAirplaneMode(true)
	await sender.queueText(conversationId, 'discarded')
	await sender.messenger.outbox.discardEntry(sender.listUnsent()[0])
	const keptId = await sender.queueText(conversationId, 'kept')

	sender.device.network.setAirplaneMode(false)

	expect(await listDeliveredIds()).toEqual([keptId])
})

it('derives the key of a contact whose public key was not visible at the first read', async () => {
	const { keyring } = sender.messenger
	const keySnapshot = await context.firestore.doc(`profiles/${recipient.id}/publicKeys/1`).get()
	await keySnapshot.ref.delete()
	await Promise.allSettled([keyring.getSharedKey(recipient.id, 1)])

	await keySnapshot.ref.set(keySnapshot.data())

	await waitUntil(async () =>
		expect(await keyring.getSharedKey(recipient.id, 1)).toMatchObject({ status: 'available' })
	)
})
