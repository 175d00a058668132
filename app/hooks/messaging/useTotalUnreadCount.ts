import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { usePreferences } from '../usePreferences'
import { useMessenger } from './useMessenger'

/** Counts the unread messages of the loaded conversations that are not muted. */
export function useTotalUnreadCount(): number {
	const { conversations, unreadCounts } = useMessenger()
	const { mutedConversationIds } = usePreferences()
	const conversationIds = useStore(
		conversations.store,
		useShallow(({ items }) => items.map(({ id }) => id))
	)

	return useStore(unreadCounts, counts =>
		conversationIds
			.filter(id => !mutedConversationIds.includes(id))
			.reduce((total, id) => total + (counts[id]?.count ?? 0), 0)
	)
}
