import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query'

import { useLanguage } from '@core/hooks/useLanguage'
import type { ResumeContent } from '@core/jobs/resume.schema'

import { type OwnResume, fetchOwnResume, saveResume } from '@/services/jobs/resume.service'

import { useCurrentUser } from '../useCurrentUser'
import { useSession } from '../useSession'
import { JOBS_QUERY_KEY } from './useJobsApi'

const RESUME_KEY = [JOBS_QUERY_KEY, 'resume']

export function useResumeQuery(): UseQueryResult<OwnResume> {
	const session = useSession()
	const user = useCurrentUser()
	const language = useLanguage()
	return useQuery({
		queryKey: RESUME_KEY,
		queryFn: () => fetchOwnResume(session, user, language),
		staleTime: 0,
		meta: { isPersisted: true }
	})
}

export function useSaveResume(): (content: ResumeContent) => Promise<void> {
	const session = useSession()
	const queryClient = useQueryClient()
	return async content => {
		await saveResume(session, content)
		queryClient.setQueryData<OwnResume>(
			RESUME_KEY,
			resume => resume && { ...resume, content, isStored: true }
		)
	}
}
