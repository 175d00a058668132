import {
	Timestamp,
	collection,
	documentId,
	orderBy,
	query,
	startAfter,
	startAt,
	where
} from 'firebase/firestore'

import {
	type Conversation,
	findPeerId,
	getConversationPath,
	getHistoryStart
} from '@core/messaging/conversation'
import { SYSTEM_SENDER_ID } from '@core/messaging/message'
import { type SortPosition, getMessagePosition, isAfter } from '@core/messaging/sort-position'

import type { ActiveDeviceKey } from '../account/device-key.service'
import { retryWithBackoff } from '../connection/retry-with-backoff'
import { fetchCount } from '../firestore/documents'
import type { Session } from '../session/session'
import type { ConversationList } from './conversation-list'
import type { ReadCursors } from './read-cursors'
import { type StoredMap, openStoredMap } from './stored-state'

interface UnreadCount {
	count: number
	/** Identifies the inputs of the count, so that it is queried again only when one changes. */
	signature: string
}

export type UnreadCounts = StoredMap<UnreadCount>

interface UnreadCountSources {
	session: Session
	deviceKey: ActiveDeviceKey
	conversations: ConversationList
	readCursors: ReadCursors
}

async function countIncomingMessages(
	{ firestore, userId }: Session,
	conversation: Conversation,
	after: SortPosition
): Promise<number> {
	const time = Timestamp.fromMillis(after.time)
	const messages = collection(firestore, getConversationPath(conversation.id), 'messages')
	const range = [
		orderBy('sentAt'),
		orderBy(documentId()),
		after.id === '' ? startAt(time) : startAfter(time, after.id)
	]

	const peerId = findPeerId(conversation, userId)
	if (peerId !== null)
		return fetchCount(query(messages, where('senderId', '==', peerId), ...range))

	const [totalCount, excludedCount] = await Promise.all([
		fetchCount(query(messages, ...range)),
		fetchCount(query(messages, where('senderId', 'in', [userId, SYSTEM_SENDER_ID]), ...range))
	])
	return Math.max(0, totalCount - excludedCount)
}

export async function watchUnreadCounts({
	session,
	deviceKey,
	conversations,
	readCursors
}: UnreadCountSources): Promise<UnreadCounts> {
	const store = await openStoredMap<UnreadCount>(session, 'unreadCounts')
	const countingIds = new Set<string>()
	const deviceStart = deviceKey.keyVersion > 1 ? deviceKey.registeredAt : 0

	/** Messages from before the member joined, or from before this device, are never unread. */
	function getUnreadStart(conversation: Conversation): SortPosition {
		const floor = {
			time: Math.max(deviceStart, getHistoryStart(conversation, session.userId)),
			id: ''
		}
		const cursor = readCursors.store.getState()[conversation.id]?.position
		return cursor && isAfter(cursor, floor) ? cursor : floor
	}

	function hasNewerMessage(conversation: Conversation): boolean {
		return (
			conversation.lastMessage !== null &&
			isAfter(getMessagePosition(conversation.lastMessage), getUnreadStart(conversation))
		)
	}

	function getSignature(conversation: Conversation): string {
		return [
			conversation.lastMessage?.id,
			conversation.recentlyDeletedIds[0],
			getUnreadStart(conversation).id
		].join()
	}

	async function queryCount(conversation: Conversation): Promise<UnreadCount> {
		await readCursors.getCursor(conversation.id)
		const signature = getSignature(conversation)
		const count = hasNewerMessage(conversation)
			? await countIncomingMessages(session, conversation, getUnreadStart(conversation))
			: 0
		return { count, signature }
	}

	/** One query runs at a time for a conversation, so a burst of messages costs two. */
	async function refreshCount(conversation: Conversation): Promise<void> {
		const { id } = conversation
		const storedCount = store.getState()[id]
		if (!hasNewerMessage(conversation))
			return storedCount && store.setState({ [id]: undefined })
		if (storedCount?.signature === getSignature(conversation) || countingIds.has(id)) return

		countingIds.add(id)
		const unreadCount = await retryWithBackoff(() => queryCount(conversation), session).catch(
			() => null
		)
		countingIds.delete(id)

		// Without a count, the session has ended or the member was removed.
		const latestConversation = conversations.findConversation(id)
		if (!unreadCount || !latestConversation) return
		if (hasNewerMessage(latestConversation)) store.setState({ [id]: unreadCount })
		await refreshCount(latestConversation)
	}

	function refreshCounts(): void {
		for (const conversation of conversations.store.getState().items)
			void refreshCount(conversation)
	}

	refreshCounts()
	conversations.store.subscribe(refreshCounts)
	readCursors.store.subscribe(refreshCounts)
	return store
}
