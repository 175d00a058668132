import type { CallApi } from '@core/api/api-client'

import { useInvalidatingApi } from '../useInvalidatingApi'

/** The root key of every query about postings, resumes and applications. */
export const JOBS_QUERY_KEY = 'jobs'

export function useJobsApi(): CallApi {
	return useInvalidatingApi(JOBS_QUERY_KEY)
}
