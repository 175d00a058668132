import type { Profile } from '@core/directory/profile'
import { toSearchTerm } from '@core/directory/profile-search'
import { useDebouncedValue } from '@core/hooks/useDebouncedValue'
import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'

import { searchProfiles } from '@/services/directory/profile.service'

import { useSession } from '../useSession'

export function useMemberSearchQuery(searchText: string): PagedQuery<Profile> {
	const session = useSession()
	const term = useDebouncedValue(toSearchTerm(searchText))

	return usePagedQuery({
		queryKey: ['memberSearch', term],
		fetchPage: cursor => searchProfiles(session, term, cursor),
		isPersisted: term === '',
		shouldKeepPreviousItems: true
	})
}
