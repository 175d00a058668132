import { type UseQueryResult, useQuery } from '@tanstack/react-query'

import type { Credential, CredentialDecision, CredentialReview } from '@core/credentials/credential'
import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'

import { MODERATION_QUERY_KEY } from '../moderation/useModerationQueries'
import { useSession } from '../useSession'

export function useCredentialsQuery(decision: CredentialDecision | null): PagedQuery<Credential> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [MODERATION_QUERY_KEY, 'credentials', decision],
		fetchPage: cursor => callApi('listCredentials', { decision, cursor }),
		staleTime: 0
	})
}

export function useCredentialReviewQuery(credentialId: string): UseQueryResult<CredentialReview> {
	const { callApi } = useSession()
	return useQuery({
		queryKey: [MODERATION_QUERY_KEY, 'credentialReview', credentialId],
		queryFn: () => callApi('getCredentialReview', { credentialId }),
		gcTime: 0
	})
}
