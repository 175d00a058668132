import {
	type Conversation,
	getConversationPath,
	getHistoryStart
} from '@core/messaging/conversation'
import { type EncryptedMessage, type Message, isEncryptedMessage } from '@core/messaging/message'

import { attachUserUpload } from '../media/upload-attachment'
import { sendPush } from '../notifications/send-push'
import type { ServerContext } from '../platform/context'
import { findRecord } from '../platform/documents'
import { refreshConversationSummary } from './conversation-summary'
import { excludeBlockers } from './reachable-members'

export interface MessageChange {
	type: 'created' | 'updated' | 'deleted'
	message: Message
}

async function notifyRecipients(
	context: ServerContext,
	{ conversationId, senderId, sentAt }: EncryptedMessage
): Promise<void> {
	const conversation = await findRecord<Conversation>(
		context.firestore.doc(getConversationPath(conversationId))
	)
	if (!conversation) return

	const recipientIds = conversation.memberIds.filter(
		userId => userId !== senderId && getHistoryStart(conversation, userId) <= sentAt
	)
	await sendPush(context, await excludeBlockers(context, recipientIds, senderId), {
		kind: 'message',
		targetId: conversationId,
		createdAt: sentAt
	})
}

export async function handleMessageChange(
	context: ServerContext,
	{ type, message }: MessageChange
): Promise<void> {
	const isNew = type === 'created' && isEncryptedMessage(message)

	await Promise.all([
		refreshConversationSummary(context, message.conversationId, {
			sentAt: message.sentAt,
			isDeletion: type === 'deleted'
		}),
		isNew && notifyRecipients(context, message),
		isNew &&
			message.imagePath !== null &&
			attachUserUpload(context, message.senderId, message.imagePath)
	])
}
