import assert from 'node:assert/strict'

import { type Conversation, getHistoryStart } from '@core/messaging/conversation'
import { openEnvelope } from '@core/messaging/envelope'
import type { EncryptedMessage } from '@core/messaging/message'

import { openTimeline } from '@/services/messaging/timeline'
import { isMessageRow } from '@/services/messaging/timeline-row'

import { listStoredMessages, readConversation } from '../messaging'
import { waitUntil } from '../wait-until'
import { listHeldKeys } from './key-holders'
import {
	SOAK_WAIT_TIMEOUT_MS,
	type SoakDevice,
	type SoakMember,
	type SoakState
} from './soak-state'

type OpenedMessage = EncryptedMessage & { text: string; readers: SoakDevice[] }

function assertSameTexts(texts: string[], expectedMessages: { text: string }[], subject: string) {
	const expectedTexts = expectedMessages.map(({ text }) => text)
	assert.equal(
		texts.join(),
		expectedTexts.join(),
		`${subject} has texts=${texts}; expected ${expectedTexts}`
	)
}

async function openStoredMessages(state: SoakState, conversation: Conversation) {
	const heldKeys = await listHeldKeys(state, conversation)
	const messages = await listStoredMessages(state.context, conversation.id)
	return messages.map((message): OpenedMessage => {
		const heldKey = heldKeys.find(({ key }) => openEnvelope(message, key))
		assert(heldKey, `No device can decrypt messageId=${message.id}`)
		return {
			...message,
			text: openEnvelope(message, heldKey.key).text,
			readers: heldKey.holders
		}
	})
}

/** None lost, none twice, and each sender's order kept. */
function verifyDelivery(state: SoakState, conversationId: string, messages: OpenedMessage[]) {
	const acceptedMessages = state.queuedMessages
		.filter(({ conversationIds }) => conversationIds.includes(conversationId))
		.filter(({ id }) => !state.refusedEntries.some(entry => entry.id === id))
	for (const member of state.members) {
		assertSameTexts(
			messages.filter(({ senderId }) => senderId === member.id).map(({ text }) => text),
			acceptedMessages.filter(({ sender }) => sender === member),
			`senderId=${member.id} in conversationId=${conversationId}`
		)
	}
}

/** A message is readable by exactly the active devices of those who were members when it was stored. */
function verifyReaders({ members }: SoakState, conversation: Conversation, message: OpenedMessage) {
	for (const member of members) {
		const isMember =
			conversation.id === member.temporaryGroupId
				? member.temporaryMembership.getAccessAt(message.sentAt)
				: conversation.memberIds.includes(member.id)
		for (const device of member.devices) {
			const isEntitled = isMember && device.activity.getAccessAt(message.sentAt)
			if (isEntitled === null) continue
			assert.equal(
				message.readers.includes(device),
				isEntitled,
				`Access to messageId=${message.id} by userId=${member.id} with keyVersion=${device.account.keyVersion} should be ${isEntitled}`
			)
		}
	}
}

/** The member's timeline shows each message that their device can read, once and in stored order. */
async function verifyTimeline(
	member: SoakMember,
	conversation: Conversation,
	messages: OpenedMessage[]
) {
	const expectedMessages = messages
		.filter(({ readers }) => readers.includes(member.devices.at(-1)))
		.filter(({ sentAt }) => sentAt >= getHistoryStart(conversation, member.id))
	const controller = new AbortController()
	const { store, loadOlderPage } =
		conversation.id === member.permanentGroupId
			? member.timeline
			: openTimeline(member.client.messenger, conversation, controller.signal)

	await waitUntil(async () => {
		if (store.getState().hasOlderPage) await loadOlderPage()
		const { isSynced, rows } = store.getState()
		const texts = rows
			.filter(isMessageRow)
			.filter(({ status }) => status !== 'failed')
			.map(({ body }) => body.content?.text ?? body.status)
		assertSameTexts(
			texts,
			expectedMessages,
			`The timeline of userId=${member.id} in conversationId=${conversation.id}`
		)
		return isSynced
	}, SOAK_WAIT_TIMEOUT_MS).finally(() => controller.abort())
}

/** Throws at the first violation. Resolves to the number of stored messages. */
export async function verifyConversation(state: SoakState, conversationId: string) {
	const conversation: Conversation = await readConversation(state.context, conversationId)
	const messages = await openStoredMessages(state, conversation)

	verifyDelivery(state, conversationId, messages)
	for (const message of messages) {
		verifyReaders(state, conversation, message)
		const { imagePath } = message
		if (imagePath)
			assert(
				await state.context.mediaStore.hasObject(imagePath),
				`No object has path=${imagePath}`
			)
	}
	await Promise.all(
		state.members
			.filter(({ id }) => conversation.memberIds.includes(id))
			.map(member => verifyTimeline(member, conversation, messages))
	)
	return messages.length
}
