import { arrayRemove, arrayUnion } from 'firebase/firestore'

import type { ApiRequest } from '@core/api/operations'
import { type WhisperTtlSec, getPairConversationId } from '@core/messaging/conversation'

import { updatePreferences } from '../settings/preferences.service'
import type { Messenger } from './messenger'

/** Resolves to the conversation's id. A conversation that this device knows opens offline too. */
export async function openPairConversation(
	{ conversations, session }: Messenger,
	peerId: string,
	whisperTtlSec: WhisperTtlSec | null = null
): Promise<string> {
	const conversationId = getPairConversationId(session.userId, peerId, whisperTtlSec)
	if (!conversations.findConversation(conversationId)) {
		conversations.addConversation(
			await session.callApi('openConversation', { peerId, whisperTtlSec })
		)
	}
	return conversationId
}

export async function createGroup(
	{ conversations, session }: Messenger,
	input: ApiRequest<'createGroup'>
): Promise<void> {
	conversations.addConversation(await session.callApi('createGroup', input))
}

export async function leaveGroup(
	{ conversations, drafts, outbox, session }: Messenger,
	conversationId: string
): Promise<void> {
	await session.callApi('leaveGroup', { conversationId })
	conversations.removeItem(conversationId)
	drafts.setState({ [conversationId]: undefined })

	const unsentEntries = outbox.store
		.getState()
		.entries.filter(({ conversationIds }) => conversationIds.includes(conversationId))
	await Promise.all(unsentEntries.map(outbox.discardEntry))
}

export function setConversationFlag(
	{ session }: Messenger,
	conversationId: string,
	list: 'pinnedConversationIds' | 'mutedConversationIds',
	isSet: boolean
): Promise<void> {
	return updatePreferences(session, {
		[list]: isSet ? arrayUnion(conversationId) : arrayRemove(conversationId)
	})
}
