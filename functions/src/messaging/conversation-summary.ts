import { toRecord } from '@core/api/page'
import { type Conversation, getConversationPath } from '@core/messaging/conversation'
import { type Message, isEncryptedMessage, toMessage } from '@core/messaging/message'

import type { ServerContext } from '../platform/context'
import { hasFieldValues } from '../platform/has-field-values'
import { retryOnConflict } from '../platform/retry-on-conflict'

const RECENTLY_DELETED_ID_COUNT = 50

interface SummaryChange {
	/** The time of the message that changed. It counts as activity even if the row is gone. */
	sentAt: number
	isDeletion: boolean
}

/** Devices cache conversations on disk, where no whisper may be. */
function toLastMessage({ type }: Conversation, message: Message): Message {
	return type === 'whisper' && isEncryptedMessage(message)
		? { ...message, ciphertext: '', nonce: '' }
		: message
}

/** Recomputes the summary from the current rows, so repeated and reordered calls agree. */
export function refreshConversationSummary(
	{ firestore }: ServerContext,
	conversationId: string,
	{ sentAt, isDeletion }: SummaryChange
): Promise<void> {
	const reference = firestore.doc(getConversationPath(conversationId))

	return retryOnConflict(async () => {
		// The conversation is read first: its precondition must cover the time of the queries.
		const snapshot = await reference.get()
		if (!snapshot.exists) return
		const conversation = toRecord<Conversation>(snapshot)
		const [messages, tombstones] = await Promise.all([
			reference.collection('messages').orderBy('sentAt', 'desc').limit(1).get(),
			isDeletion
				? reference
						.collection('deletedMessages')
						.orderBy('deletedAt', 'desc')
						.limit(RECENTLY_DELETED_ID_COUNT)
						.get()
				: null
		])

		const [newestMessage] = messages.docs.map(toMessage)
		const summary: Partial<Conversation> = {
			lastMessage: newestMessage ? toLastMessage(conversation, newestMessage) : null,
			lastActivityAt: Math.max(
				conversation.lastActivityAt,
				sentAt,
				newestMessage?.sentAt ?? 0
			),
			recentlyDeletedIds:
				tombstones?.docs.map(({ id }) => id) ?? conversation.recentlyDeletedIds
		}
		if (hasFieldValues(conversation, summary)) return
		await reference.update(summary, { lastUpdateTime: snapshot.updateTime })
	})
}
