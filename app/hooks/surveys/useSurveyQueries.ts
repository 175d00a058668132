import {
	type UseMutationResult,
	type UseQueryResult,
	useMutation,
	useQuery,
	useQueryClient
} from '@tanstack/react-query'

import { toApiError } from '@core/api/api-error'
import type { ApiRequest } from '@core/api/operations'
import { type PagedQuery, updatePagedItems, usePagedQuery } from '@core/hooks/usePagedQuery'
import type { SurveyForm, SurveySummary } from '@core/surveys/survey'

import { useSession } from '../useSession'
import { useStoredSurveyDraft } from './useSurveyDraft'

export const OPEN_SURVEYS_QUERY_KEY = ['openSurveys']

type SurveySubmission = Omit<ApiRequest<'submitSurveyResponse'>, 'surveyId'>
type SurveyOutcome = { state: 'answered'; reward: number } | { state: 'full' | 'closed' }

function getFormQueryKey(surveyId: string): string[] {
	return ['surveyForm', surveyId]
}

export function useOpenSurveysQuery(): PagedQuery<SurveySummary> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: OPEN_SURVEYS_QUERY_KEY,
		fetchPage: cursor => callApi('listOpenSurveys', { cursor }),
		isPersisted: true,
		staleTime: 0
	})
}

export function useSurveyFormQuery(surveyId: string): UseQueryResult<SurveyForm> {
	const { callApi } = useSession()
	return useQuery({
		queryKey: getFormQueryKey(surveyId),
		queryFn: () => callApi('getSurveyForm', { surveyId }),
		staleTime: 0,
		meta: { isPersisted: true }
	})
}

/** Also resolves when the survey filled or closed first. The form's `state` then gives the outcome. */
export function useSubmitSurveyMutation(
	surveyId: string
): UseMutationResult<SurveyOutcome, Error, SurveySubmission> {
	const { callApi } = useSession()
	const queryClient = useQueryClient()
	const { saveValue: saveDraft } = useStoredSurveyDraft(surveyId)
	const queryKey = getFormQueryKey(surveyId)

	return useMutation({
		async mutationFn(submission): Promise<SurveyOutcome> {
			try {
				const { reward } = await callApi('submitSurveyResponse', {
					surveyId,
					...submission
				})
				return { state: 'answered', reward }
			} catch (error) {
				const { code } = toApiError(error)
				if (code === 'survey-full') return { state: 'full' }
				if (code === 'survey-closed') return { state: 'closed' }
				if (code === 'survey-changed') void queryClient.invalidateQueries({ queryKey })
				throw error
			}
		},
		onSuccess(outcome) {
			queryClient.setQueryData<SurveyForm>(queryKey, form => form && { ...form, ...outcome })
			updatePagedItems<SurveySummary>(queryClient, OPEN_SURVEYS_QUERY_KEY, surveys =>
				surveys.filter(survey => survey.id !== surveyId)
			)
			// A full or closed survey keeps its draft, since a moderator can reopen it.
			if (outcome.state === 'answered') void saveDraft(null)
		}
	})
}
