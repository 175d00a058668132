import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { refreshAccount } from '@/services/account/account.service'

import { useSession } from '../useSession'

/** Reads the token's claims once per start, unless the cache already shows a verified account. */
export function useInitialAccountQuery(): UseQueryResult<null> {
	const session = useSession()
	const [isEnabled] = useState(() => !session.account.getState().hasVerifiedClaim)

	return useQuery({
		queryKey: ['initialAccount'],
		queryFn: () => refreshAccount(session).then(() => null),
		enabled: isEnabled,
		staleTime: 'static'
	})
}
