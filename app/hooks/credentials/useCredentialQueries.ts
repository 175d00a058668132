import { type UseQueryResult, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import type { Credential, CredentialDecision, CredentialReview } from '@core/credentials/credential'

import { type PagedQuery, usePagedQuery } from '../usePagedQuery'
import { useSession } from '../useSession'

// Nothing here is persisted: applicants' details stay off the moderator's disk.
const QUERY_KEY = 'credentials'

export function useCredentialsQuery(decision: CredentialDecision | null): PagedQuery<Credential> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: [QUERY_KEY, 'list', decision],
		fetchPage: cursor => callApi('listCredentials', { decision, cursor }),
		staleTime: 0
	})
}

export function useCredentialReviewQuery(credentialId: string): UseQueryResult<CredentialReview> {
	const { callApi } = useSession()
	return useQuery({
		queryKey: [QUERY_KEY, 'review', credentialId],
		queryFn: () => callApi('getCredentialReview', { credentialId }),
		gcTime: 0
	})
}

/** The returned function approves when `rejectReason` is null. */
export function useDecideCredential(
	credentialId: string
): (rejectReason: string | null) => Promise<void> {
	const { callApi } = useSession()
	const queryClient = useQueryClient()

	return useMutation({
		mutationFn: (reason: string | null) =>
			reason === null
				? callApi('approveCredential', { credentialId })
				: callApi('rejectCredential', { credentialId, reason }),
		// After a refusal too, since another moderator may have decided.
		onSettled: () => void queryClient.invalidateQueries({ queryKey: [QUERY_KEY] })
	}).mutateAsync
}
