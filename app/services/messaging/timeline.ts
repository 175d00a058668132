import { type StoreApi, createStore } from 'zustand/vanilla'

import type { Conversation } from '@core/messaging/conversation'
import { type EncryptedMessage, isEncryptedMessage } from '@core/messaging/message'
import { type SortPosition, getMessagePosition } from '@core/messaging/sort-position'

import { createListDecryptor } from './message-decryptor'
import type { Messenger } from './messenger'
import { watchMessages } from './timeline-messages'
import { watchReadState } from './timeline-read-state'
import { type TimelineSources, type TimelineState, buildTimelineState } from './timeline-state'
import { startWhisperCountdown } from './whisper-countdown'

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
	let readPosition: SortPosition | null = null

	function readSources(): TimelineSources {
		const { entries, deliveredEntries } = outbox.store.getState()
		return {
			userId,
			conversation,
			decryptMessages,
			messages: messages.store.getState(),
			outboxEntries: [...deliveredEntries.filter(({ id }) => !seenIds.has(id)), ...entries],
			readState: readState.getState(),
			contacts: contactKeys.store.getState(),
			// An opened whisper counts as expired until the server's time is known.
			getEndTime: ({ expiresAt }) =>
				expiresAt === null ? null : (countdown?.toDeviceTime(expiresAt) ?? 0)
		}
	}

	function refreshState(): void {
		if (!signal.aborted) store.setState(({ rows }) => buildTimelineState(readSources(), rows))
	}

	function handleConversationChange(): void {
		const latestConversation = conversations.findConversation(conversationId)
		if (!latestConversation || latestConversation === conversation) return
		conversation = latestConversation
		contactKeys.recordKeyVersions(conversation.keyVersions)
		refreshState()
	}

	/** The unread marker needs the cursor's earlier position, so an open timeline waits until that is known. */
	function advanceReadCursor(): void {
		if (!readPosition || session.signal.aborted) return
		if (readState.getState().initialCursor || signal.aborted)
			messenger.readCursors.advanceCursor(conversationId, readPosition)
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
	const store = createStore(() => buildTimelineState(readSources(), []))

	messages.store.subscribe(({ items }) => {
		items.forEach(({ id }) => seenIds.add(id))
		countdown?.setExpiryTimes(
			items.filter(isEncryptedMessage).flatMap(({ expiresAt }) => expiresAt ?? [])
		)
		refreshState()
	})
	readState.subscribe(refreshState)
	readState.subscribe(advanceReadCursor)
	const subscriptions = [
		outbox.store.subscribe(refreshState),
		contactKeys.store.subscribe(refreshState),
		conversations.store.subscribe(handleConversationChange)
	]
	signal.addEventListener('abort', () => {
		subscriptions.forEach(unsubscribe => unsubscribe())
		advanceReadCursor()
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
			if (newestMessage) readPosition = getMessagePosition(newestMessage)
			advanceReadCursor()
		},
		async openWhisper(messageId) {
			if (countdown)
				updateMessage(messageId, { expiresAt: await countdown.openWhisper(messageId) })
		},
		async deleteForMe(messageId) {
			await session.callApi('deleteMessageForMe', { conversationId, messageId })
			updateMessage(messageId, { deletedFor: [userId] })
			await messenger.imageFiles.removeFile({ conversationId, messageId })
		},
		async deleteForEveryone(messageId) {
			await session.callApi('deleteMessageForEveryone', { conversationId, messageId })
			messages.removeItem(messageId)
		}
	}
}
