import { doc, updateDoc } from 'firebase/firestore'

import {
	type ConversationMember,
	getMemberPath,
	getReadPosition
} from '@core/messaging/conversation'
import { type SortPosition, isAfter } from '@core/messaging/sort-position'

import { fetchRecord } from '../firestore/documents'
import type { Session } from '../session/session'
import { type StoredMap, openStoredMap } from './stored-state'

interface ReadCursor {
	position: SortPosition
	/** False until the server has answered the write of `position`. */
	isSynced: boolean
}

/** Only the account's one active device moves its cursors, so each is read from the server once. */
export interface ReadCursors {
	store: StoredMap<ReadCursor>
	getCursor(conversationId: string): Promise<SortPosition>
	advanceCursor(conversationId: string, position: SortPosition): void
}

export async function openReadCursors(session: Session): Promise<ReadCursors> {
	const { firestore, userId } = session
	const store = await openStoredMap<ReadCursor>(session, 'readCursors')

	function findPosition(conversationId: string): SortPosition | undefined {
		return store.getState()[conversationId]?.position
	}

	/** Offline, the SDK holds the write until it reconnects. A refusal is final: the member has left. */
	async function writeCursor(conversationId: string, position: SortPosition): Promise<void> {
		const fields = { lastReadAt: position.time, lastReadMessageId: position.id }
		await Promise.allSettled([
			updateDoc(doc(firestore, getMemberPath(conversationId, userId)), fields)
		])
		if (findPosition(conversationId) === position)
			store.setState({ [conversationId]: { position, isSynced: true } })
	}

	for (const [conversationId, cursor] of Object.entries(store.getState())) {
		if (cursor?.isSynced === false) void writeCursor(conversationId, cursor.position)
	}

	return {
		store,
		async getCursor(conversationId) {
			const knownPosition = findPosition(conversationId)
			if (knownPosition) return knownPosition

			const member = await fetchRecord<ConversationMember>(
				doc(firestore, getMemberPath(conversationId, userId))
			)
			const position = member ? getReadPosition(member) : { time: 0, id: '' }
			if (!findPosition(conversationId))
				store.setState({ [conversationId]: { position, isSynced: true } })
			return position
		},
		advanceCursor(conversationId, position) {
			const knownPosition = findPosition(conversationId)
			if (knownPosition && !isAfter(position, knownPosition)) return
			store.setState({ [conversationId]: { position, isSynced: false } })
			void writeCursor(conversationId, position)
		}
	}
}
