import { ApiError } from '@core/api/api-error'
import type { ApiInput, ApiOutput } from '@core/api/operations'
import { getConversationPath } from '@core/messaging/conversation'
import { type MessageLocator, getMessagePath } from '@core/messaging/message'
import { SECOND_MS } from '@core/time/durations'

import type { RequestContext, ServerContext } from '../platform/context'
import { findCallerMessage, getCallerConversation } from './conversation-access'
import { removeMatchingMessages } from './remove-messages'

export async function openWhisper(
	context: RequestContext,
	locator: MessageLocator
): Promise<ApiOutput<'openWhisper'>> {
	const { caller, firestore } = context

	const expiresAt = await firestore.runTransaction(async transaction => {
		const { conversation, message } = await findCallerMessage(context, locator, transaction)
		if (!message || conversation.whisperTtlSec === null) {
			throw new ApiError('not-found', `messageId=${locator.messageId} is not a whisper`)
		}
		if (message.senderId === caller.id) {
			throw new ApiError(
				'permission-denied',
				`The caller sent messageId=${message.id}; only its recipient opens it`
			)
		}
		if (message.expiresAt !== null) return message.expiresAt

		const fields = { expiresAt: context.getTime() + conversation.whisperTtlSec * SECOND_MS }
		transaction.update(firestore.doc(getMessagePath(locator)), fields)
		return fields.expiresAt
	})
	return { expiresAt, serverTime: context.getTime() }
}

export async function purgeWhispers(
	context: RequestContext,
	{ conversationId }: ApiInput<'purgeWhispers'>
): Promise<ApiOutput<'purgeWhispers'>> {
	await getCallerConversation(context, conversationId)
	const messages = context.firestore
		.doc(getConversationPath(conversationId))
		.collection('messages')
	await removeMatchingMessages(context, messages.where('expiresAt', '<=', context.getTime()))
	return { serverTime: context.getTime() }
}

export function purgeExpiredWhispers(context: ServerContext): Promise<void> {
	return removeMatchingMessages(
		context,
		context.firestore.collectionGroup('messages').where('expiresAt', '<=', context.getTime())
	)
}
