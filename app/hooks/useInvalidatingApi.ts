import { useQueryClient } from '@tanstack/react-query'

import type { CallApi } from '@core/api/api-client'

import { useSession } from './useSession'

/** Returns a `callApi` that invalidates the queries under `rootKey`, even after a refusal: someone else may have acted. */
export function useInvalidatingApi(rootKey: string): CallApi {
	const session = useSession()
	const queryClient = useQueryClient()

	function invalidateQueries(): void {
		void queryClient.invalidateQueries({ queryKey: [rootKey] })
	}

	return (operation, input) => session.callApi(operation, input).finally(invalidateQueries)
}
