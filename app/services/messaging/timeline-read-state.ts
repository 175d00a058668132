import { collection, limit, orderBy, query } from 'firebase/firestore'
import { type StoreApi, createStore } from 'zustand/vanilla'

import {
	type ConversationMember,
	getConversationPath,
	getReadPosition
} from '@core/messaging/conversation'
import type { Message } from '@core/messaging/message'
import type { SortPosition } from '@core/messaging/sort-position'

import { maintainListener } from '@/libs/firebase/maintain-listener'

import { retryWithBackoff } from '../connection/retry-with-backoff'
import { observeRecords } from '../firestore/listeners'
import type { LivePages } from './live-pages'
import type { Messenger } from './messenger'
import type { UnreadRange } from './timeline-layout'

export interface TimelineReadState {
	/** The user's read cursor when the timeline opened. Null until it is known. */
	initialCursor: SortPosition | null
	/** The newest message of the server's first snapshot. */
	initialNewestPosition: SortPosition | null
	initialUnreadCount: number
	/** The furthest read cursor of the other members. */
	peerReadPosition: SortPosition | null
}

export function getUnreadRange({
	initialCursor,
	initialNewestPosition,
	initialUnreadCount
}: TimelineReadState): UnreadRange | null {
	return (
		initialCursor &&
		initialNewestPosition && {
			after: initialCursor,
			until: initialNewestPosition,
			listedCount: initialUnreadCount
		}
	)
}

export function watchReadState(
	{ readCursors, session, unreadCounts }: Messenger,
	conversationId: string,
	messages: LivePages<Message>,
	signal: AbortSignal
): StoreApi<TimelineReadState> {
	const store = createStore<TimelineReadState>(() => ({
		initialCursor: null,
		initialNewestPosition: null,
		initialUnreadCount: unreadCounts.getState()[conversationId]?.count ?? 0,
		peerReadPosition: null
	}))

	// A refusal of either read also ends the message listener, which reports it.
	retryWithBackoff(() => readCursors.getCursor(conversationId), {
		connection: session.connection,
		signal,
		// Marking the timeline as read waits for this cursor.
		shouldRetry: () => true
	}).then(
		initialCursor => store.setState({ initialCursor }),
		() => undefined
	)
	// One of the two furthest cursors is another member's, whatever the size of the group.
	const furthestReaders = query(
		collection(session.firestore, getConversationPath(conversationId), 'members'),
		orderBy('lastReadAt', 'desc'),
		limit(2)
	)
	maintainListener<ConversationMember[]>(
		signal,
		observer => observeRecords(furthestReaders, observer),
		{
			onValue(members) {
				const peer = members.find(({ userId }) => userId !== session.userId)
				if (peer) store.setState({ peerReadPosition: getReadPosition(peer) })
			},
			onError: () => undefined
		}
	)

	messages.store.subscribe(({ isSynced, newestPosition }, previousState) => {
		if (isSynced && !previousState.isSynced)
			store.setState({ initialNewestPosition: newestPosition })
	})
	return store
}
