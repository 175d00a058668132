import { getPreferencesPath } from '@core/settings/user-preferences'

import { handleMessageChange } from '@functions/messaging/handle-message-change'

import { createDoctors, storeBlock } from '@tests/support/accounts'
import { createStoredGroup, createStoredPair, readConversation } from '@tests/support/messaging'
import { createServerContext } from '@tests/support/server-context'

async function createConversationWithHistory(texts, whisperTtlSec = null) {
	const context = createServerContext()
	const [sender, recipient] = await createDoctors(context, 2)
	const { conversationId, storeMessage } = await createStoredPair(
		sender,
		recipient,
		whisperTtlSec
	)
	const messages = []
	for (const text of texts) messages.push((await storeMessage(sender, text)).message)
	await context.firestore
		.doc(`conversations/${conversationId}`)
		.update({ lastMessage: null, lastActivityAt: 0 })

	const runTrigger = (type, message) => handleMessageChange(context, { type, message })
	return {
		context,
		sender,
		recipient,
		conversationId,
		messages,
		runTrigger,
		readSummary: () => readConversation(context, conversationId)
	}
}

describe('handleMessageChange', () => {
	it('ends on the newest message when it runs concurrently, twice and out of order', async () => {
		const { messages, runTrigger, readSummary } = await createConversationWithHistory([
			'1',
			'2',
			'3',
			'4',
			'5'
		])

		await Promise.all(
			[...messages, ...messages].reverse().map(message => runTrigger('created', message))
		)

		expect(await readSummary()).toMatchObject({
			lastMessage: messages[4],
			lastActivityAt: messages[4].sentAt
		})
	})

	it('does not restore a deleted message when its create event arrives last', async () => {
		const {
			sender,
			conversationId,
			messages: [kept, deleted],
			runTrigger,
			readSummary
		} = await createConversationWithHistory(['kept', 'deleted'])
		await sender.callApi('deleteMessageForEveryone', { conversationId, messageId: deleted.id })

		await runTrigger('deleted', deleted)
		await runTrigger('created', deleted)

		expect(await readSummary()).toMatchObject({
			lastMessage: kept,
			recentlyDeletedIds: [deleted.id]
		})
	})

	it('copies no ciphertext of a whisper into the conversation', async () => {
		const { messages, runTrigger, readSummary } = await createConversationWithHistory(
			['secret'],
			10
		)

		await runTrigger('created', messages[0])

		expect((await readSummary()).lastMessage).toMatchObject({
			id: messages[0].id,
			ciphertext: ''
		})
	})

	it('pushes only the conversation id to the recipient', async () => {
		const { context, recipient, conversationId, messages, runTrigger } =
			await createConversationWithHistory(['hello'])

		await runTrigger('created', messages[0])

		expect(context.sentPushes).toEqual([
			{
				userId: recipient.id,
				payload: {
					kind: 'message',
					targetId: conversationId,
					createdAt: messages[0].sentAt
				}
			}
		])
	})

	it('pushes to no group member who muted it, blocked the sender or joined later', async () => {
		const context = createServerContext()
		const [sender, listener, muter, blocker, newcomer] = await createDoctors(context, 5)
		const { conversationId, storeMessage } = await createStoredGroup([
			sender,
			listener,
			muter,
			blocker
		])
		await context.firestore
			.doc(getPreferencesPath(muter.id))
			.set({ mutedConversationIds: [conversationId] })
		await storeBlock(blocker, sender)
		const { message } = await storeMessage(sender, 'hello')
		await sender.callApi('addGroupMembers', { conversationId, userIds: [newcomer.id] })

		await handleMessageChange(context, { type: 'created', message })

		expect(context.sentPushes.map(({ userId }) => userId)).toEqual([listener.id])
	})
})
