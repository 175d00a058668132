import { createId } from '@core/id'
import { getConversationPath } from '@core/messaging/conversation'
import { isEncryptedMessage, toMessage } from '@core/messaging/message'

import { getActiveDeviceKey } from '@/services/account/device-key.service'
import { createGroup, openPairConversation } from '@/services/messaging/conversation.service'
import { openMessenger } from '@/services/messaging/open-messenger'
import { sendMessage } from '@/services/messaging/send.service'
import { openTimeline } from '@/services/messaging/timeline'
import { isMessageRow } from '@/services/messaging/timeline-row'
import { getRecord } from '@functions/platform/documents'

import {
	storeGroup,
	storeMessages,
	storePairConversation
} from '@dev/messaging/conversation-writer'

import { type TestAccount, createDoctors } from './accounts'
import { createSharedServerContext } from './server-context'
import { type TestDevice, createSignedInDevice } from './test-device'
import { openDeviceSession } from './test-session'
import { waitUntil } from './wait-until'

export function readConversation({ firestore }, conversationId: string) {
	return getRecord(firestore.doc(getConversationPath(conversationId)))
}

/** Oldest first, with group notices. */
export async function listStoredRows({ firestore }, conversationId: string) {
	const { docs } = await firestore
		.doc(getConversationPath(conversationId))
		.collection('messages')
		.orderBy('sentAt')
		.get()
	return docs.map(toMessage)
}

export async function listStoredMessages(context, conversationId: string) {
	return (await listStoredRows(context, conversationId)).filter(isEncryptedMessage)
}

function toStoredConversation({ context }: TestAccount, target) {
	return {
		...target,
		conversationId: target.conversation.id,
		async storeMessage(sender: TestAccount, text: string, details = {}) {
			const [message] = await storeMessages(context, target, [
				{ senderId: sender.id, text, sentAt: context.getTime(), ...details }
			])
			return {
				message,
				locator: { conversationId: message.conversationId, messageId: message.id }
			}
		}
	}
}

/** A one-to-one conversation written without a client. */
export async function createStoredPair(
	creator: TestAccount,
	peer: TestAccount,
	whisperTtlSec = null
) {
	return toStoredConversation(
		creator,
		await storePairConversation(
			creator.context,
			{ id: creator.id, ...creator.keyPair },
			peer.id,
			whisperTtlSec
		)
	)
}

export async function createStoredGroup([creator, ...others]: TestAccount[], title = 'Night duty') {
	return toStoredConversation(
		creator,
		await storeGroup(
			creator.context,
			{ id: creator.id, ...creator.keyPair },
			{ title, userIds: others.map(({ id }) => id) }
		)
	)
}

/** Runs the app's messaging services for `account` on a device, without React. */
export async function startClient(account: TestAccount, existingDevice?: TestDevice) {
	const device = existingDevice ?? (await createSignedInDevice(account))
	const session = await openDeviceSession(device)
	const messenger = await openMessenger(session, getActiveDeviceKey(account.keyPair, account))

	async function viewConversation(conversationId: string, signal = session.signal) {
		const conversation = await waitUntil(() =>
			messenger.conversations.findConversation(conversationId)
		)
		const timeline = openTimeline(messenger, conversation, signal)
		const listRows = () => timeline.store.getState().rows.filter(isMessageRow)
		/** A message that is not decrypted is listed by its status. */
		const listTexts = () => listRows().map(({ body }) => body.content?.text ?? body.status)
		return {
			...timeline,
			listRows,
			listTexts,
			waitForTexts: texts => waitUntil(() => expect(listTexts()).toEqual(texts))
		}
	}

	const listUnsent = () => messenger.outbox.store.getState().entries
	const waitForEmptyOutbox = () => waitUntil(() => listUnsent().length === 0)

	return {
		id: account.id,
		account,
		device,
		messenger,
		viewConversation,
		listUnsent,
		waitForEmptyOutbox,
		waitForFailure: () => waitUntil(() => listUnsent().find(({ failure }) => failure) ?? null),
		getUnreadCount: conversationId =>
			messenger.unreadCounts.getState()[conversationId]?.count ?? 0,
		queueText: (conversationId, text) => sendMessage(messenger, conversationId, { text }),
		async deliverText(conversationId, text) {
			const messageId = await sendMessage(messenger, conversationId, { text })
			await waitForEmptyOutbox()
			return messageId
		},
		async restart() {
			await device.restart()
			return startClient(account, device)
		}
	}
}

export async function startClients(count: number) {
	const context = createSharedServerContext()
	const accounts = await createDoctors(context, count)
	const clients = await Promise.all(accounts.map(account => startClient(account)))
	await waitUntil(() =>
		clients.every(({ messenger }) => messenger.conversations.store.getState().isSynced)
	)
	return { context, clients }
}

export async function startPair(whisperTtlSec = null) {
	const {
		context,
		clients: [sender, recipient]
	} = await startClients(2)
	return {
		context,
		sender,
		recipient,
		conversationId: await openPairConversation(sender.messenger, recipient.id, whisperTtlSec)
	}
}

export async function createClientGroup([creator, ...others]) {
	const conversationId = createId()
	await createGroup(creator.messenger, {
		conversationId,
		title: 'Night duty',
		userIds: others.map(({ id }) => id)
	})
	return conversationId
}
