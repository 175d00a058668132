import { eraseMessagingData } from '@functions/messaging/erase-messaging-data'

import { createDoctors } from '@tests/support/accounts'
import {
	createStoredGroup,
	createStoredPair,
	listStoredMessages,
	readConversation
} from '@tests/support/messaging'
import { createServerContext } from '@tests/support/server-context'

async function createMemberWithHistory() {
	const context = createServerContext()
	const [leaver, colleague, third] = await createDoctors(context, 3)
	const direct = await createStoredPair(leaver, colleague)
	const group = await createStoredGroup([leaver, colleague, third])
	const kept = await direct.storeMessage(colleague, 'kept')
	const photo = await direct.storeMessage(leaver, '', {
		image: { bytes: new Uint8Array(8), width: 1, height: 1 }
	})
	await group.storeMessage(leaver, 'to the group')
	return {
		context,
		leaver,
		colleague,
		third,
		direct,
		group,
		kept: kept.message,
		photo: photo.message
	}
}

describe('eraseMessagingData', () => {
	it("removes the member's messages and images, and keeps the colleague's", async () => {
		const { context, leaver, direct, kept, photo } = await createMemberWithHistory()

		await eraseMessagingData(context, leaver.id)

		expect(await listStoredMessages(context, direct.conversationId)).toEqual([kept])
		expect((await readConversation(context, direct.conversationId)).lastMessage).toEqual(kept)
		expect(await context.mediaStore.hasObject(photo.imagePath)).toBe(false)
	})

	it('removes messages from a group that the member left earlier', async () => {
		const {
			context,
			leaver,
			group: { conversationId }
		} = await createMemberWithHistory()
		await leaver.callApi('leaveGroup', { conversationId })

		await eraseMessagingData(context, leaver.id)

		expect(await listStoredMessages(context, conversationId)).toEqual([])
	})

	it('passes a group on once, after an interrupted run and a repeated one', async () => {
		const { context, leaver, colleague, third, group } = await createMemberWithHistory()
		const interruption = jest
			.spyOn(context.firestore, 'runTransaction')
			.mockRejectedValue(new Error('Interrupted'))
		await expect(eraseMessagingData(context, leaver.id)).rejects.toThrow('Interrupted')
		interruption.mockRestore()

		await eraseMessagingData(context, leaver.id)
		await eraseMessagingData(context, leaver.id)

		expect(await readConversation(context, group.conversationId)).toMatchObject({
			memberIds: [colleague.id, third.id],
			keyEpoch: 2
		})
	})
})
