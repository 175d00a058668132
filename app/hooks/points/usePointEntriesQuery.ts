import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'
import type { PointEntry } from '@core/points/point-entry'

import { fetchPointEntries } from '@/services/points/point-entry.service'

import { useCurrentUser } from '../useCurrentUser'
import { useSession } from '../useSession'

const QUERY_KEY = ['pointEntries']

/** Reloads when the balance changes, so that the ledger always explains the balance above it. */
export function usePointEntriesQuery(): PagedQuery<PointEntry> {
	const session = useSession()
	const queryClient = useQueryClient()
	const { pointBalance } = useCurrentUser()

	useEffect(() => {
		void queryClient.invalidateQueries({ queryKey: QUERY_KEY })
	}, [queryClient, pointBalance])

	return usePagedQuery({
		queryKey: QUERY_KEY,
		fetchPage: cursor => fetchPointEntries(session, cursor),
		isPersisted: true
	})
}
