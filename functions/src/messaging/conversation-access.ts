import type { Transaction } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import { type Conversation, getConversationPath } from '@core/messaging/conversation'
import {
	type EncryptedMessage,
	type MessageLocator,
	getMessagePath,
	isEncryptedMessage,
	toMessage
} from '@core/messaging/message'

import type { ReadContext } from '../platform/context'
import { findRecord } from '../platform/documents'

/** An outsider gets the same answer whether or not the conversation exists. */
export function assertMembership(
	conversation: Conversation | null,
	userId: string
): asserts conversation is Conversation {
	if (!conversation?.memberIds.includes(userId)) {
		throw new ApiError('not-found', `userId=${userId} is not a member of the conversation`)
	}
}

export function assertConversationType(
	{ id, type }: Conversation,
	expectedType: Conversation['type']
): void {
	if (type !== expectedType) {
		throw new ApiError(
			'invalid-input',
			`conversationId=${id} has type=${type}; expected ${expectedType}`
		)
	}
}

export async function getCallerConversation(
	{ caller, firestore }: ReadContext,
	conversationId: string,
	transaction?: Transaction
): Promise<Conversation> {
	const conversation = await findRecord<Conversation>(
		firestore.doc(getConversationPath(conversationId)),
		transaction
	)
	assertMembership(conversation, caller.id)
	return conversation
}

/** `message` is null when the row is absent or is a notice. */
export async function findCallerMessage(
	context: ReadContext,
	locator: MessageLocator,
	transaction?: Transaction
): Promise<{ conversation: Conversation; message: EncryptedMessage | null }> {
	const reference = context.firestore.doc(getMessagePath(locator))
	const [conversation, snapshot] = await Promise.all([
		getCallerConversation(context, locator.conversationId),
		transaction ? transaction.get(reference) : reference.get()
	])
	const message = snapshot.exists ? toMessage(snapshot) : null
	return { conversation, message: message && isEncryptedMessage(message) ? message : null }
}
