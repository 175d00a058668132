import { QueryCache, QueryClient } from '@tanstack/react-query'
import { type Auth, onAuthStateChanged } from 'firebase/auth'

import { toApiError } from '@core/api/api-error'
import type { OperationName } from '@core/api/operations'
import { SECOND_MS } from '@core/time/durations'

const ACCESS_CHECK_OPERATION: OperationName = 'getCurrentModerator'

export function createQueryClient(auth: Auth): QueryClient {
	const queryClient = new QueryClient({
		defaultOptions: {
			// `callApi` fails at once when offline, so requests are not paused.
			queries: {
				networkMode: 'always',
				refetchOnReconnect: true,
				staleTime: 15 * SECOND_MS,
				retry: (failureCount, error) =>
					failureCount === 0 && toApiError(error).code === 'unavailable'
			},
			mutations: { networkMode: 'always' }
		},
		queryCache: new QueryCache({
			// A refusal can mean that another moderator has just removed the caller's rights.
			onError(error, { queryKey }): void {
				const isRefusal = toApiError(error).code === 'permission-denied'
				if (isRefusal && queryKey[0] !== ACCESS_CHECK_OPERATION) {
					void queryClient.invalidateQueries({ queryKey: [ACCESS_CHECK_OPERATION] })
				}
			}
		})
	})
	onAuthStateChanged(auth, user => {
		if (!user) queryClient.clear()
	})
	return queryClient
}
