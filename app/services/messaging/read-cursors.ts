import { doc, updateDoc } from 'firebase/firestore'

import {
	type ConversationMember,
	getMemberPath,
	getReadPosition
} from '@core/messaging/conversation'
import { type SortPosition, isAfter } from '@core/messaging/sort-position'

import { retryWithBackoff } from '../connection/retry-with-backoff'
import { commitWrite, fetchRecord } from '../firestore/documents'
import type { Session } from '../session/session'
import { type StoredMap, openStoredMap } from './stored-state'

interface ReadCursor {
	position: SortPosition
	/** False while `position` has still to be written to the server. */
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

	function markSynced(conversationId: string, position: SortPosition): void {
		if (findPosition(conversationId) === position)
			store.setState({ [conversationId]: { position, isSynced: true } })
	}

	/** Retries until `position` is stored or superseded, and rejects when the server refuses it. */
	function syncCursor(conversationId: string, position: SortPosition): Promise<void> {
		return retryWithBackoff(async () => {
			if (findPosition(conversationId) !== position) return
			await commitWrite(session, () =>
				updateDoc(doc(firestore, getMemberPath(conversationId, userId)), {
					lastReadAt: position.time,
					lastReadMessageId: position.id
				})
			)
			markSynced(conversationId, position)
		}, session)
	}

	for (const [conversationId, cursor] of Object.entries(store.getState())) {
		if (cursor?.isSynced !== false) continue
		// A refusal at the start is final: the member has left.
		syncCursor(conversationId, cursor.position).catch(() => {
			if (!session.signal.aborted) markSynced(conversationId, cursor.position)
		})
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
			// After a refusal the cursor stays unsynced, and the next start writes it again.
			syncCursor(conversationId, position).catch(() => undefined)
		}
	}
}
