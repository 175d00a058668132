import { useQueries } from '@tanstack/react-query'
import { useState } from 'react'

import type { Profile } from '@core/directory/profile'
import { listPeerIds } from '@core/messaging/conversation'

import { getProfileQueryOptions } from '../directory/useProfileQuery'
import { useMessenger } from './useMessenger'

const RECENT_PROFILE_COUNT = 5

/** The people of the latest one-to-one conversations. The order is fixed at mount, so rows do not move under a finger. */
export function useRecentProfiles(): Profile[] {
	const { conversations, session } = useMessenger()
	const [peerIds] = useState(() => {
		const activeConversations = conversations.store
			.getState()
			.items.filter(({ lastActivityAt }) => lastActivityAt > 0)
		return listPeerIds(activeConversations, session.userId).slice(0, RECENT_PROFILE_COUNT)
	})
	const queries = useQueries({
		queries: peerIds.map(userId => getProfileQueryOptions(session, userId))
	})
	return queries.flatMap(({ data }) => data ?? [])
}
