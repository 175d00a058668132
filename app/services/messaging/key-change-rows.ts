import { type Conversation, findPeerId } from '@core/messaging/conversation'

import type { PinnedContact } from './contact-keys'
import type { EventRow, KeyChangeRow } from './timeline-row'

function createKeyChangeRow(userId: string, sentAt: number): KeyChangeRow {
	return { type: 'keyChange', id: `keyChange/${userId}/${sentAt}`, sentAt, userId }
}

/**
 * Marks each change of a contact's key: before the first one-to-one message that uses another key
 * than the one above it, or else at the time when this device noticed the change.
 */
export function insertKeyChangeRows(
	rows: EventRow[],
	conversation: Conversation,
	userId: string,
	contacts: Partial<Record<string, PinnedContact>>
): EventRow[] {
	const peerId = findPeerId(conversation, userId)
	const result: EventRow[] = []
	let previousVersion: number | undefined
	let markedVersion: number | undefined

	for (const row of rows) {
		const version =
			peerId && row.type === 'message' ? row.message?.keyVersions?.[peerId] : undefined
		if (peerId && version && previousVersion && version !== previousVersion) {
			result.push(createKeyChangeRow(peerId, row.sentAt))
			markedVersion = version
		}
		previousVersion = version ?? previousVersion
		result.push(row)
	}

	const ownJoinTime = conversation.joinTimes[userId] ?? 0
	for (const [memberId, joinTime] of Object.entries(conversation.joinTimes)) {
		const { changedAt, latestKeyVersion } = contacts[memberId] ?? {}
		if (
			!changedAt ||
			changedAt < Math.max(joinTime, ownJoinTime) ||
			latestKeyVersion === markedVersion
		)
			continue

		const laterIndex = result.findIndex(({ sentAt }) => sentAt > changedAt)
		result.splice(
			laterIndex === -1 ? result.length : laterIndex,
			0,
			createKeyChangeRow(memberId, changedAt)
		)
	}
	return result
}
