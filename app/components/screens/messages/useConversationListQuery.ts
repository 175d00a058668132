import { getChoseong } from 'es-hangul'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { ApiError } from '@core/api/api-error'
import type { PagedQuery } from '@core/hooks/usePagedQuery'
import { type Conversation, findPeerId, listPeerIds } from '@core/messaging/conversation'
import { containsPhrase } from '@core/text/search'

import { useMemberNames } from '@/hooks/messaging/useMemberNames'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import { useIsOffline } from '@/hooks/useIsOffline'
import { usePreferences } from '@/hooks/usePreferences'
import { CONVERSATION_PAGE_SIZE } from '@/services/messaging/conversation-list'
import { getActivityTime } from '@/services/messaging/outbox-entry'

export const CONVERSATION_FILTERS = ['all', 'unread', 'group', 'whisper'] as const
export type ConversationFilter = (typeof CONVERSATION_FILTERS)[number]

/** Filters and search run on the device. They read this many conversations, and more on request. */
const SCAN_STEP_COUNT = 4 * CONVERSATION_PAGE_SIZE

interface ConversationListQuery extends PagedQuery<Conversation> {
	/** Null unless older conversations that might match have not been read. */
	scanOlderConversations: (() => void) | null
}

function useNameMatcher(
	conversations: Conversation[],
	searchText: string
): (conversation: Conversation) => boolean {
	const { userId } = useMessenger().session
	const isSearching = searchText.trim() !== ''
	const peerIds = isSearching ? listPeerIds(conversations, userId) : []
	const names = useMemberNames(peerIds)
	const namesById = new Map<string | null, string | undefined>(
		peerIds.map((peerId, index) => [peerId, names[index]])
	)

	return conversation => {
		if (!isSearching) return true
		const title = conversation.title ?? namesById.get(findPeerId(conversation, userId)) ?? ''
		return containsPhrase(title, searchText) || containsPhrase(getChoseong(title), searchText)
	}
}

/** The conversations that match, pinned ones first and then by their latest sent or queued message. */
export function useConversationListQuery(
	filter: ConversationFilter,
	searchText: string
): ConversationListQuery {
	const { conversations, drafts, outbox, unreadCounts } = useMessenger()
	const { items, isSynced, isLoadingMore, nextPageCursor, error } = useStore(conversations.store)
	const { entries } = useStore(outbox.store)
	const draftIds = useStore(
		drafts,
		useShallow(state => Object.keys(state).filter(id => state[id]))
	)
	const counts = useStore(unreadCounts)
	const { pinnedConversationIds } = usePreferences()
	const matchesName = useNameMatcher(items, searchText)
	const isOffline = useIsOffline()

	const getPinRank = ({ id }: Conversation): number =>
		pinnedConversationIds.includes(id) ? 0 : 1

	function matchesFilter({ id, type }: Conversation): boolean {
		if (filter === 'unread') return (counts[id]?.count ?? 0) > 0
		return filter === 'all' || filter === type
	}

	const matches = items
		.filter(
			conversation =>
				getActivityTime(conversation, entries) > 0 || draftIds.includes(conversation.id)
		)
		.filter(conversation => matchesFilter(conversation) && matchesName(conversation))
		.sort(
			(first, second) =>
				getPinRank(first) - getPinRank(second) ||
				getActivityTime(second, entries) - getActivityTime(first, entries)
		)

	const isNarrowed = filter !== 'all' || searchText.trim() !== ''
	const [scanLimit, setScanLimit] = useState(SCAN_STEP_COUNT)
	const canScan = isNarrowed && !isOffline && nextPageCursor !== null
	const isScanning = canScan && items.length < scanLimit
	useEffect(() => {
		if (isScanning) void conversations.loadMore()
	}, [conversations, isScanning, nextPageCursor])

	const hasNoData = !isSynced && !conversations.isRestored && items.length === 0
	return {
		items: matches,
		isLoading: hasNoData,
		isLoadingMore,
		error:
			hasNoData && isOffline
				? new ApiError('offline', 'No conversation list is cached')
				: error,
		updatedAt: 0,
		loadMore() {
			if (!isNarrowed || isScanning) void conversations.loadMore()
		},
		scanOlderConversations:
			canScan && !isScanning ? () => setScanLimit(items.length + SCAN_STEP_COUNT) : null,
		refresh: async () => conversations.restartListener()
	}
}
