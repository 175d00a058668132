import {
	type QueryKey,
	type UseQueryOptions,
	type UseQueryResult,
	useQuery
} from '@tanstack/react-query'

import type { Profile } from '@core/directory/profile'
import { MINUTE_MS } from '@core/time/durations'

import { fetchProfile } from '@/services/directory/profile.service'
import type { Session } from '@/services/session/session'

import { useSession } from '../useSession'

export function getProfileKey(userId: string): QueryKey {
	return ['profile', userId]
}

export function getProfileQueryOptions(
	session: Session,
	userId: string
): UseQueryOptions<Profile | null> {
	return {
		queryKey: getProfileKey(userId),
		queryFn: () => fetchProfile(session, userId),
		staleTime: 10 * MINUTE_MS,
		meta: { isPersisted: true }
	}
}

/** The data is null for a member who has left the directory. */
export function useProfileQuery(userId: string): UseQueryResult<Profile | null> {
	return useQuery(getProfileQueryOptions(useSession(), userId))
}
