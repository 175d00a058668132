import { createId } from '@core/id'
import { getPairConversationId } from '@core/messaging/conversation'

import {
	createDeletingDoctor,
	createDoctors,
	replaceDevice,
	storeBlock
} from '@tests/support/accounts'
import { listStoredMessages } from '@tests/support/messaging'
import { createServerContext } from '@tests/support/server-context'
import { createStoredUpload } from '@tests/support/uploads'

async function createShooterSender() {
	const context = createServerContext()
	const [sender, first, second] = await createDoctors(context, 3)
	const batchId = createId()

	function sendTo(recipients, imagePath = null) {
		const copies = recipients.map(({ id }) => ({
			recipientId: id,
			keyVersion: 1,
			ciphertext: 'AAAA',
			nonce: 'A'.repeat(32),
			commitment: 'A'.repeat(88)
		}))
		return sender.callApi('sendShooter', { batchId, imagePath, copies })
	}
	const listReceived = recipient =>
		listStoredMessages(context, getPairConversationId(sender.id, recipient.id))
	return { context, sender, first, second, batchId, sendTo, listReceived }
}

describe('sendShooter', () => {
	it('refuses the 51st recipient and names the limit', async () => {
		const { sendTo } = await createShooterSender()

		const result = sendTo(Array.from({ length: 51 }, () => ({ id: createId() })))

		await expect(result).rejects.toMatchObject({
			code: 'invalid-input',
			message: 'copies.length is 51; the maximum is 50'
		})
	})

	it('leaves out a blocking and an unavailable recipient alike', async () => {
		const { context, sender, first, second, sendTo, listReceived } = await createShooterSender()
		await storeBlock(second, sender)

		const result = await sendTo([first, second, await createDeletingDoctor(context)])

		expect(result).toEqual({ deliveredIds: [first.id] })
		expect(await listReceived(second)).toEqual([])
	})

	it('delivers nothing new for a repeated batch id', async () => {
		const { first, second, sendTo, listReceived } = await createShooterSender()
		await sendTo([first])

		expect(await sendTo([first, second])).toEqual({ deliveredIds: [first.id] })
		expect(await listReceived(first)).toHaveLength(1)
		expect(await listReceived(second)).toEqual([])
	})

	it('writes no copy when one is encrypted for a replaced key', async () => {
		const { first, second, sendTo, listReceived } = await createShooterSender()
		await replaceDevice(second)

		await expect(sendTo([first, second])).rejects.toMatchObject({ code: 'stale-key' })
		expect(await listReceived(first)).toEqual([])
	})

	it("keeps one recipient's image when another's copy is deleted", async () => {
		const { context, sender, first, second, batchId, sendTo, listReceived } =
			await createShooterSender()
		await sendTo([first, second], await createStoredUpload(sender.id, 'message', { context }))

		await sender.callApi('deleteMessageForEveryone', {
			conversationId: getPairConversationId(sender.id, first.id),
			messageId: batchId
		})

		const [{ imagePath }] = await listReceived(second)
		expect(await context.mediaStore.hasObject(imagePath)).toBe(true)
	})

	it("refuses another member's upload", async () => {
		const { context, first, second, sendTo } = await createShooterSender()

		await expect(
			sendTo([first], await createStoredUpload(second.id, 'message', { context }))
		).rejects.toMatchObject({ code: 'upload-missing' })
	})
})
