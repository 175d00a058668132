import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { type QuotedMessage, fetchQuotedMessage } from '@/services/messaging/message.service'
import type { Timeline } from '@/services/messaging/timeline'
import { findMessageRow } from '@/services/messaging/timeline-row'

import { useMessenger } from './useMessenger'

/** `original` is null while it loads, and when it was deleted or cannot be read. */
export function useQuotedMessage(
	{ conversationId, store }: Timeline,
	messageId: string
): { original: QuotedMessage | null; isLoading: boolean } {
	const messenger = useMessenger()
	const { conversations } = messenger
	const loadedRow = useStore(store, ({ rows }) => findMessageRow(rows, messageId))
	const isDeleted = useStore(conversations.store, () =>
		conversations.findConversation(conversationId)?.recentlyDeletedIds.includes(messageId)
	)

	// The flag is part of the key, so an earlier result is not shown for a message deleted since.
	const shouldFetch = !loadedRow && !isDeleted
	const { data, isLoading } = useQuery({
		queryKey: ['quotedMessage', conversationId, messageId, shouldFetch],
		queryFn: () => fetchQuotedMessage(messenger, { conversationId, messageId }),
		enabled: shouldFetch,
		gcTime: 0
	})
	return { original: loadedRow ?? data ?? null, isLoading }
}
