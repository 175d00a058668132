import { type UseQueryResult, useQuery } from '@tanstack/react-query'

import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'
import type { Application, ApplicationKey, ApplicationStatus } from '@core/jobs/application'

import {
	fetchApplicantPage,
	fetchApplication,
	fetchOwnApplicationPage
} from '@/services/jobs/application.service'

import { useSession } from '../useSession'
import { JOBS_QUERY_KEY } from './useJobsApi'

// Only a member's own applications are persisted: a withdrawn resume must not survive on a recruiter's disk.

export function useOwnApplicationsQuery(): PagedQuery<Application> {
	const session = useSession()
	return usePagedQuery({
		queryKey: [JOBS_QUERY_KEY, 'ownApplications'],
		fetchPage: cursor => fetchOwnApplicationPage(session, cursor),
		isPersisted: true,
		staleTime: 0
	})
}

export function useApplicantsQuery(
	postingId: string,
	status: ApplicationStatus | null
): PagedQuery<Application> {
	const session = useSession()
	return usePagedQuery({
		queryKey: [JOBS_QUERY_KEY, 'applicants', postingId, status],
		fetchPage: cursor => fetchApplicantPage(session, { postingId, status }, cursor),
		staleTime: 0
	})
}

export function useApplicationQuery(key: ApplicationKey): UseQueryResult<Application | null> {
	const session = useSession()
	return useQuery({
		queryKey: [JOBS_QUERY_KEY, 'application', key],
		queryFn: () => fetchApplication(session, key),
		staleTime: 0,
		gcTime: 0,
		meta: { isPersisted: key.applicantId === session.userId }
	})
}
