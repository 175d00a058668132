import { doc, serverTimestamp, setDoc } from 'firebase/firestore'
import { shallow } from 'zustand/vanilla/shallow'

import { ApiError, isConnectionError, toApiError } from '@core/api/api-error'
import { type Conversation, getKeyReference } from '@core/messaging/conversation'
import { sealEnvelope } from '@core/messaging/envelope'
import { buildMessageFields, getMessagePath } from '@core/messaging/message'

import { awaitResponse } from '../connection/firestore-streams'
import { getKeyBytes } from './keyring'
import type { DeliveryScope } from './messenger'
import type { OutboxEntry } from './outbox-entry'
import { publishGroupKey } from './publish-group-key'

async function writeMessage(
	scope: DeliveryScope,
	conversation: Conversation,
	{ id, content, upload }: OutboxEntry
): Promise<void> {
	const { firestore, userId: senderId } = scope.session
	const conversationId = conversation.id

	scope.contactKeys.assertTrustedKeys(conversation.keyVersions)
	if (conversation.type === 'group') await publishGroupKey(scope, conversation)
	const keyReference = getKeyReference(conversation)
	const key = getKeyBytes(await scope.keyring.getMessageKey(conversationId, keyReference))

	const fields = buildMessageFields({
		...sealEnvelope({ id, conversationId, senderId }, content, key),
		...keyReference,
		conversationId,
		senderId,
		imagePath: upload?.path ?? null,
		shooterBatchId: null
	})
	const reference = doc(firestore, getMessagePath({ conversationId, messageId: id }))
	await awaitResponse(firestore, setDoc(reference, { ...fields, sentAt: serverTimestamp() }))
}

async function deliverToConversation(
	scope: DeliveryScope,
	conversation: Conversation,
	entry: OutboxEntry
): Promise<void> {
	try {
		await writeMessage(scope, conversation, entry)
	} catch (cause) {
		const error = toApiError(cause)
		if (isConnectionError(error)) throw error

		// Rules give no reason for a refusal, and they also refuse a create that has already committed.
		const delivery = await scope.session.callApi('checkDelivery', {
			conversationId: conversation.id,
			messageId: entry.id
		})
		if (delivery.isStored) return

		const current = delivery.conversation
		const hasNewKey =
			current.keyEpoch !== conversation.keyEpoch ||
			!shallow(current.keyVersions, conversation.keyVersions)
		if (hasNewKey) return deliverToConversation(scope, current, entry)

		// The server found no reason, and rules also refuse when one of their own lookups fails.
		throw error.code === 'permission-denied'
			? new ApiError('unavailable', error.message)
			: error
	}
}

/** With the conversation and its key cached, this is one `setDoc`. */
export async function deliverMessage(
	scope: DeliveryScope,
	entry: OutboxEntry,
	conversationId: string
): Promise<void> {
	const cachedConversation = scope.conversations.findConversation(conversationId)
	if (cachedConversation) return deliverToConversation(scope, cachedConversation, entry)

	const delivery = await scope.session.callApi('checkDelivery', {
		conversationId,
		messageId: entry.id
	})
	if (!delivery.isStored) await deliverToConversation(scope, delivery.conversation, entry)
}
