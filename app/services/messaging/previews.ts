import { type StoreApi, createStore } from 'zustand/vanilla'

import { isEncryptedMessage } from '@core/messaging/message'

import type { Session } from '../session/session'
import type { ConversationList } from './conversation-list'
import type { Keyring } from './keyring'
import { type MessageBody, createListDecryptor } from './message-decryptor'

/** The decrypted last message by conversation id. Whispers and group notices have none. */
export type Previews = StoreApi<Partial<Record<string, MessageBody>>>

export function watchPreviews(
	session: Session,
	conversations: ConversationList,
	keyring: Keyring
): Previews {
	const previews: Previews = createStore(() => ({}))
	const decryptMessages = createListDecryptor(keyring, session, refreshPreviews)

	function refreshPreviews(): void {
		const lastMessages = conversations.store
			.getState()
			.items.flatMap(({ type, lastMessage }) =>
				type !== 'whisper' && lastMessage ? [lastMessage] : []
			)
			.filter(isEncryptedMessage)
			.filter(({ deletedFor }) => !deletedFor.includes(session.userId))
		const entries = [...decryptMessages(lastMessages)].map(([{ conversationId }, body]) => [
			conversationId,
			body
		])
		previews.setState(Object.fromEntries(entries), true)
	}

	refreshPreviews()
	conversations.store.subscribe(refreshPreviews)
	return previews
}
