import type { EncryptedMessage, GroupNotice } from '@core/messaging/message'

import type { MessageBody } from './message-decryptor'
import type { OutboxEntry } from './outbox-entry'

interface DatedRow {
	id: string
	sentAt: number
}

export interface MessageRow extends DatedRow {
	type: 'message'
	senderId: string
	isOwn: boolean
	body: MessageBody
	/** `read` in a group means that at least one other member has read it. */
	status: 'received' | 'sending' | 'failed' | 'sent' | 'read'
	/** Exactly one of `message` and `outboxEntry` is set. */
	message: EncryptedMessage | null
	outboxEntry: OutboxEntry | null
	/** When an opened whisper disappears, on this device's clock. */
	endsAt: number | null
	/** Whether the row above is anything other than a message of the same sender. */
	isFirstOfRun: boolean
}

export interface NoticeRow extends DatedRow {
	type: 'notice'
	notice: GroupNotice
}

export interface KeyChangeRow extends DatedRow {
	type: 'keyChange'
	userId: string
}

export type EventRow = MessageRow | NoticeRow | KeyChangeRow

export type TimelineRow =
	EventRow | ({ type: 'day' } & DatedRow) | { type: 'unread'; id: string; count: number }

export function isMessageRow(row: TimelineRow): row is MessageRow {
	return row.type === 'message'
}

export function findMessageRow(rows: TimelineRow[], messageId: string): MessageRow | null {
	const row = rows.find(({ id }) => id === messageId)
	return row && isMessageRow(row) ? row : null
}
