import type { ApiError } from '@core/api/api-error'
import type { Conversation } from '@core/messaging/conversation'
import { type EncryptedMessage, type Message, isEncryptedMessage } from '@core/messaging/message'
import { getMessagePosition, isAfter } from '@core/messaging/sort-position'

import type { PinnedContact } from './contact-keys'
import { toStoredRow, toUnsentRow } from './event-rows'
import { insertKeyChangeRows } from './key-change-rows'
import type { LivePagesState } from './live-pages'
import type { MessageBodies } from './message-decryptor'
import type { OutboxEntry } from './outbox-entry'
import { layOutRows, reuseUnchangedRows } from './timeline-layout'
import { type TimelineReadState, getUnreadRange } from './timeline-read-state'
import type { EventRow, TimelineRow } from './timeline-row'

export interface TimelineState {
	/** Oldest first. Unsent messages come last. */
	rows: TimelineRow[]
	/** False until the server's first snapshot. */
	isSynced: boolean
	hasOlderPage: boolean
	/** Whether older messages exist that only an earlier device of this account could read. */
	hasUnavailableHistory: boolean
	error: ApiError | null
}

export interface TimelineSources {
	userId: string
	conversation: Conversation
	messages: LivePagesState<Message>
	/** Those of every conversation. */
	outboxEntries: OutboxEntry[]
	readState: TimelineReadState
	contacts: Partial<Record<string, PinnedContact>>
	decryptMessages(messages: EncryptedMessage[]): MessageBodies
	/** Returns when an opened whisper disappears, on this device's clock. */
	getEndTime(message: EncryptedMessage): number | null
}

function hasBodyStatus(row: EventRow, status: 'otherDevice' | 'notMember'): boolean {
	return row.type === 'message' && row.body.status === status
}

function isVisible(
	message: Message,
	{ userId, conversation, messages: { nextPageCursor }, getEndTime }: TimelineSources
): boolean {
	if (nextPageCursor && isAfter(nextPageCursor, getMessagePosition(message))) return false
	if (message.deletedFor.includes(userId) || conversation.recentlyDeletedIds.includes(message.id))
		return false
	return !isEncryptedMessage(message) || (getEndTime(message) ?? Infinity) > Date.now()
}

function buildStoredRows(sources: TimelineSources): EventRow[] {
	const { userId, getEndTime } = sources
	const isWhisper = sources.conversation.type === 'whisper'
	const visibleMessages = sources.messages.items
		.filter(message => isVisible(message, sources))
		.reverse()
	const readableMessages = visibleMessages
		.filter(isEncryptedMessage)
		.filter(
			({ senderId, expiresAt }) => !isWhisper || senderId === userId || expiresAt !== null
		)

	const bodies = sources.decryptMessages(readableMessages)
	const { peerReadPosition } = sources.readState
	return visibleMessages.map(message =>
		toStoredRow(message, { userId, isWhisper, getEndTime, bodies, peerReadPosition })
	)
}

function buildUnsentRows({
	userId,
	conversation,
	messages,
	outboxEntries
}: TimelineSources): EventRow[] {
	return outboxEntries
		.filter(({ conversationIds }) => conversationIds.includes(conversation.id))
		.filter(({ id }) => !messages.items.some(message => message.id === id))
		.map(entry => toUnsentRow(entry, userId))
}

export function buildTimelineState(
	sources: TimelineSources,
	previousRows: TimelineRow[]
): TimelineState {
	const { userId, conversation, contacts, readState } = sources
	const { isSynced, nextPageCursor, error } = sources.messages

	const storedRows = buildStoredRows(sources)
	const hasUnavailableHistory = storedRows.some(row => hasBodyStatus(row, 'otherDevice'))
	const availableRows = storedRows.filter(
		row => !hasBodyStatus(row, 'otherDevice') && !hasBodyStatus(row, 'notMember')
	)
	const eventRows = [
		...insertKeyChangeRows(availableRows, conversation, userId, contacts),
		...buildUnsentRows(sources)
	]

	return {
		rows: reuseUnchangedRows(layOutRows(eventRows, getUnreadRange(readState)), previousRows),
		isSynced,
		hasOlderPage: nextPageCursor !== null && !hasUnavailableHistory,
		hasUnavailableHistory,
		error
	}
}
