import { type UseQueryResult, useQuery } from '@tanstack/react-query'

import { useSession } from '../useSession'

/** The data is null while the permission is denied. It is read again when the app returns from system settings. */
export function usePushTokenQuery(): UseQueryResult<string | null> {
	const { pushGateway } = useSession()
	return useQuery({
		queryKey: ['pushToken'],
		queryFn: () => pushGateway.register(),
		staleTime: 0
	})
}
