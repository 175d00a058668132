import { type UseQueryResult, useQuery } from '@tanstack/react-query'

import type { CallApi } from '@core/api/api-client'
import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'
import type { ModerationOverview } from '@core/moderation/moderation-overview'
import type { ReportCaseDetail, ReportCaseSummary, ReportStatus } from '@core/moderation/report'

import { useInvalidatingApi } from '../useInvalidatingApi'
import { useSession } from '../useSession'

/** The root key of every moderator's query. None is persisted, so the data stays off the disk. */
export const MODERATION_QUERY_KEY = 'moderation'

export function useModerationApi(): CallApi {
	return useInvalidatingApi(MODERATION_QUERY_KEY)
}

export function useModerationOverviewQuery(): UseQueryResult<ModerationOverview> {
	const { callApi } = useSession()
	return useQuery({
		queryKey: [MODERATION_QUERY_KEY, 'overview'],
		queryFn: () => callApi('getModerationOverview', {}),
		staleTime: 0
	})
}

export function useReportCasesQuery(status: ReportStatus): PagedQuery<ReportCaseSummary> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [MODERATION_QUERY_KEY, 'reportCases', status],
		fetchPage: cursor => callApi('listReportCases', { status, cursor }),
		staleTime: 0
	})
}

export function useReportCaseQuery(caseId: string): UseQueryResult<ReportCaseDetail> {
	const { callApi } = useSession()
	return useQuery({
		queryKey: [MODERATION_QUERY_KEY, 'reportCase', caseId],
		queryFn: () => callApi('getReportCase', { caseId }),
		gcTime: 0
	})
}
