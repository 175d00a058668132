import { type UseQueryResult, skipToken, useQuery } from '@tanstack/react-query'

import type { Club, ClubMember } from '@core/community/club'
import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'

import { useSession } from '../useSession'
import { COMMUNITY_KEYS } from './community-cache'

/** It stays idle while `clubId` is null. */
export function useClubQuery(clubId: string | null): UseQueryResult<Club> {
	const { callApi } = useSession()
	return useQuery({
		queryKey: [...COMMUNITY_KEYS.clubs, 'detail', clubId],
		queryFn: clubId === null ? skipToken : (): Promise<Club> => callApi('getClub', { clubId }),
		meta: { isPersisted: true }
	})
}

export function useClubSearchQuery(phrase: string): PagedQuery<Club> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [...COMMUNITY_KEYS.clubs, 'search', phrase],
		fetchPage: cursor => callApi('searchClubs', { phrase, cursor }),
		isPersisted: phrase === '',
		shouldKeepPreviousItems: true
	})
}

export function useMyClubsQuery(): PagedQuery<Club> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [...COMMUNITY_KEYS.clubs, 'own'],
		fetchPage: cursor => callApi('listMyClubs', { cursor }),
		isPersisted: true
	})
}

export function useClubMembersQuery(clubId: string): PagedQuery<ClubMember> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [...COMMUNITY_KEYS.clubs, 'members', clubId],
		fetchPage: cursor => callApi('listClubMembers', { clubId, cursor }),
		isPersisted: true
	})
}
