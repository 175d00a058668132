import type { EncryptedMessage, Message } from '@core/messaging/message'
import { type SortPosition, getMessagePosition, isAfter } from '@core/messaging/sort-position'

import { type MessageBodies, type MessageBody, UNOPENED_BODY } from './message-decryptor'
import type { OutboxEntry } from './outbox-entry'
import type { EventRow, MessageRow } from './timeline-row'

interface StoredRowContext {
	userId: string
	isWhisper: boolean
	/** A message that is absent here is an unopened whisper. */
	bodies: MessageBodies
	/** The furthest read cursor of the other members. */
	peerReadPosition: SortPosition | null
	getEndTime(message: EncryptedMessage): number | null
}

function getStatus(
	message: EncryptedMessage,
	{ userId, isWhisper, peerReadPosition }: StoredRowContext
): MessageRow['status'] {
	if (message.senderId !== userId) return 'received'
	const isRead = isWhisper
		? message.expiresAt !== null
		: peerReadPosition !== null && !isAfter(getMessagePosition(message), peerReadPosition)
	return isRead ? 'read' : 'sent'
}

export function toStoredRow(message: Message, context: StoredRowContext): EventRow {
	const { id, sentAt, senderId } = message
	if (message.kind === 'notice') return { type: 'notice', id, sentAt, notice: message.notice }

	return {
		type: 'message',
		id,
		sentAt,
		senderId,
		isOwn: senderId === context.userId,
		body: context.bodies.get(message) ?? UNOPENED_BODY,
		status: getStatus(message, context),
		message,
		outboxEntry: null,
		endsAt: context.getEndTime(message),
		isFirstOfRun: true
	}
}

// Rows are compared shallowly, so an entry must give the same body each time.
const unsentBodies = new WeakMap<OutboxEntry, MessageBody>()

export function toUnsentRow(entry: OutboxEntry, userId: string): MessageRow {
	const body = unsentBodies.get(entry) ?? { status: 'decrypted', content: entry.content }
	unsentBodies.set(entry, body)

	return {
		type: 'message',
		id: entry.id,
		sentAt: entry.createdAt,
		senderId: userId,
		isOwn: true,
		body,
		status: entry.failure ? 'failed' : 'sending',
		message: null,
		outboxEntry: entry,
		endsAt: null,
		isFirstOfRun: true
	}
}
