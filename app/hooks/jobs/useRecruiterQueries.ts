import { type UseQueryResult, useQuery } from '@tanstack/react-query'

import type { ApiOutput } from '@core/api/operations'
import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'
import type { PostingStatus, RecruiterPosting } from '@core/jobs/posting'
import type { RecruiterRequest, RecruiterRequestStatus } from '@core/jobs/recruiter-request'

import { MODERATION_QUERY_KEY } from '../moderation/useModerationQueries'
import { useSession } from '../useSession'
import { JOBS_QUERY_KEY } from './useJobsApi'

export function useRecruiterPostingsQuery(
	status: PostingStatus | null
): PagedQuery<RecruiterPosting> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [JOBS_QUERY_KEY, 'recruiterPostings', status],
		fetchPage: cursor => callApi('listRecruiterPostings', { status, cursor }),
		isPersisted: true,
		staleTime: 0
	})
}

export function useRecruiterPostingQuery(postingId: string): UseQueryResult<RecruiterPosting> {
	const { callApi } = useSession()
	return useQuery({
		queryKey: [JOBS_QUERY_KEY, 'recruiterPosting', postingId],
		queryFn: () => callApi('getRecruiterPosting', { postingId }),
		// The editor starts from this, so a copy from an earlier visit must not be reused.
		gcTime: 0
	})
}

export function useOwnRecruiterRequestQuery(): UseQueryResult<ApiOutput<'getOwnRecruiterRequest'>> {
	const { callApi } = useSession()
	return useQuery({
		queryKey: [JOBS_QUERY_KEY, 'ownRecruiterRequest'],
		queryFn: () => callApi('getOwnRecruiterRequest', {}),
		staleTime: 0
	})
}

export function useRecruiterRequestsQuery(
	status: RecruiterRequestStatus
): PagedQuery<RecruiterRequest> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [MODERATION_QUERY_KEY, 'recruiterRequests', status],
		fetchPage: cursor => callApi('listRecruiterRequests', { status, cursor }),
		staleTime: 0
	})
}
