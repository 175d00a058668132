import { useQueryClient } from '@tanstack/react-query'

import type { CallApi } from '@core/api/api-client'

import { useSession } from '../useSession'

/** The root key of every query about postings, resumes and applications. */
export const JOBS_QUERY_KEY = 'jobs'

/** Returns a `callApi` that refreshes those queries, even after a refusal: the other party may have acted. */
export function useJobsApi(): CallApi {
	const session = useSession()
	const queryClient = useQueryClient()

	function refreshQueries(): void {
		void queryClient.invalidateQueries({ queryKey: [JOBS_QUERY_KEY] })
	}

	return (operation, input) => session.callApi(operation, input).finally(refreshQueries)
}
