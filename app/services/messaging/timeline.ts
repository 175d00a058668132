import { type StoreApi, createStore } from 'zustand/vanilla'

import type { ApiError } from '@core/api/api-error'
import type { Conversation } from '@core/messaging/conversation'
import { type EncryptedMessage, type Message, isEncryptedMessage } from '@core/messaging/message'
import { getMessagePosition, isAfter } from '@core/messaging/sort-position'

import { toStoredRow, toUnsentRow } from './event-rows'
import { insertKeyChangeRows } from './key-change-rows'
import { createListDecryptor } from './message-decryptor'
import type { Messenger } from './messenger'
import { layOutRows, reuseUnchangedRows } from './timeline-layout'
import { watchMessages } from './timeline-messages'
import { getUnreadRange, watchReadState } from './timeline-read-state'
import type { EventRow, TimelineRow } from './timeline-row'
import { startWhisperCountdown } from './whisper-countdown'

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

export interface Timeline {
	conversationId: string
	store: StoreApi<TimelineState>
	loadOlderPage(): Promise<void>
	retryLoading(): Promise<void>
	/** Moves the read cursor to the newest message. */
	markRead(): void
	openWhisper(messageId: string): Promise<void>
	deleteForMe(messageId: string): Promise<void>
	deleteForEveryone(messageId: string): Promise<void>
}

function hasBodyStatus(row: EventRow, status: 'otherDevice' | 'notMember'): boolean {
	return row.type === 'message' && row.body.status === status
}

/** Follows one conversation of any type until `signal` aborts. Opening it reads one page. */
export function openTimeline(
	messenger: Messenger,
	initialConversation: Conversation,
	signal: AbortSignal
): Timeline {
	const { contactKeys, conversations, keyring, outbox, session } = messenger
	const { userId, connection } = session
	const conversationId = initialConversation.id
	const isWhisper = initialConversation.type === 'whisper'

	const messages = watchMessages(session, initialConversation, signal)
	const readState = watchReadState(messenger, conversationId, messages, signal)
	const countdown = isWhisper
		? startWhisperCountdown(session, conversationId, refreshState)
		: null
	const decryptMessages = createListDecryptor(keyring, { connection, signal }, refreshState)
	const seenIds = new Set(initialConversation.recentlyDeletedIds)
	let conversation = initialConversation

	/** An opened whisper counts as expired until the server's time is known. */
	function getEndTime({ expiresAt }: EncryptedMessage): number | null {
		return expiresAt === null ? null : (countdown?.toDeviceTime(expiresAt) ?? 0)
	}

	function isVisible(message: Message): boolean {
		const { nextPageCursor } = messages.store.getState()
		if (nextPageCursor && isAfter(nextPageCursor, getMessagePosition(message))) return false
		if (
			message.deletedFor.includes(userId) ||
			conversation.recentlyDeletedIds.includes(message.id)
		)
			return false
		return !isEncryptedMessage(message) || (getEndTime(message) ?? Infinity) > Date.now()
	}

	function buildStoredRows(): EventRow[] {
		const visibleMessages = messages.store.getState().items.filter(isVisible).reverse()
		const readableMessages = visibleMessages
			.filter(isEncryptedMessage)
			.filter(
				({ senderId, expiresAt }) => !isWhisper || senderId === userId || expiresAt !== null
			)
		const context = {
			userId,
			isWhisper,
			getEndTime,
			bodies: decryptMessages(readableMessages),
			peerReadPosition: readState.getState().peerReadPosition
		}
		return visibleMessages.map(message => toStoredRow(message, context))
	}

	function buildUnsentRows(): EventRow[] {
		const { items } = messages.store.getState()
		const { entries, deliveredEntries } = outbox.store.getState()
		return [...deliveredEntries.filter(({ id }) => !seenIds.has(id)), ...entries]
			.filter(({ conversationIds }) => conversationIds.includes(conversationId))
			.filter(({ id }) => !items.some(message => message.id === id))
			.map(entry => toUnsentRow(entry, userId))
	}

	function buildState(previousRows: TimelineRow[]): TimelineState {
		const { isSynced, nextPageCursor, error } = messages.store.getState()
		const storedRows = buildStoredRows()
		const hasUnavailableHistory = storedRows.some(row => hasBodyStatus(row, 'otherDevice'))
		const availableRows = storedRows.filter(
			row => !hasBodyStatus(row, 'otherDevice') && !hasBodyStatus(row, 'notMember')
		)

		const eventRows = [
			...insertKeyChangeRows(
				availableRows,
				conversation,
				userId,
				contactKeys.store.getState()
			),
			...buildUnsentRows()
		]
		return {
			rows: reuseUnchangedRows(
				layOutRows(eventRows, getUnreadRange(readState.getState())),
				previousRows
			),
			isSynced,
			hasOlderPage: nextPageCursor !== null && !hasUnavailableHistory,
			hasUnavailableHistory,
			error
		}
	}

	function refreshState(): void {
		if (!signal.aborted) store.setState(({ rows }) => buildState(rows))
	}

	function handleConversationChange(): void {
		const latestConversation = conversations.findConversation(conversationId)
		if (!latestConversation || latestConversation === conversation) return
		conversation = latestConversation
		contactKeys.recordKeyVersions(conversation.keyVersions)
		refreshState()
	}

	/** The listener covers the newest page only, so the result of an operation is also applied here. */
	function updateMessage(
		messageId: string,
		changes: Partial<Pick<EncryptedMessage, 'expiresAt' | 'deletedFor'>>
	): void {
		const message = messages.store.getState().items.find(({ id }) => id === messageId)
		if (message) messages.putItem({ ...message, ...changes })
	}

	contactKeys.recordKeyVersions(conversation.keyVersions)
	const store = createStore(() => buildState([]))

	messages.store.subscribe(({ items }) => {
		items.forEach(({ id }) => seenIds.add(id))
		countdown?.setExpiryTimes(
			items.filter(isEncryptedMessage).flatMap(({ expiresAt }) => expiresAt ?? [])
		)
		refreshState()
	})
	readState.subscribe(refreshState)
	const subscriptions = [
		outbox.store.subscribe(refreshState),
		contactKeys.store.subscribe(refreshState),
		conversations.store.subscribe(handleConversationChange)
	]
	signal.addEventListener('abort', () => {
		subscriptions.forEach(unsubscribe => unsubscribe())
		// The countdown outlives the timeline, and must not keep its plaintext in memory.
		decryptMessages([])
		store.setState({ rows: [] })
	})

	return {
		conversationId,
		store,
		loadOlderPage: messages.loadMore,
		retryLoading() {
			messages.restartListener()
			return messages.loadMore()
		},
		markRead() {
			const [newestMessage] = messages.store.getState().items
			if (newestMessage)
				messenger.readCursors.advanceCursor(
					conversationId,
					getMessagePosition(newestMessage)
				)
		},
		async openWhisper(messageId) {
			if (countdown)
				updateMessage(messageId, { expiresAt: await countdown.openWhisper(messageId) })
		},
		async deleteForMe(messageId) {
			await session.callApi('deleteMessageForMe', { conversationId, messageId })
			updateMessage(messageId, { deletedFor: [userId] })
		},
		async deleteForEveryone(messageId) {
			await session.callApi('deleteMessageForEveryone', { conversationId, messageId })
			messages.removeItem(messageId)
		}
	}
}
