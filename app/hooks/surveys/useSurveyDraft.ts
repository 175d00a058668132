import { useState } from 'react'

import type { Answers } from '@core/surveys/answers'
import type { SurveyForm } from '@core/surveys/survey'

import { useStoredValue } from '../useStoredValue'
import { useToast } from '../useToast'

export interface SurveyDraft {
	questionVersion: number
	questionIndex: number
	answers: Answers
}

export function useStoredSurveyDraft(
	surveyId: string
): ReturnType<typeof useStoredValue<SurveyDraft>> {
	return useStoredValue(`surveyDraft:${surveyId}`)
}

/**
 * The answers so far, saved to disk at each change. The stored draft seeds the state once, so mount
 * the caller after it has loaded. A draft of earlier questions is ignored.
 */
export function useSurveyDraft({ id, questionVersion }: SurveyForm): {
	draft: SurveyDraft
	updateDraft(changes: Partial<SurveyDraft>): void
} {
	const { showError } = useToast()
	const { value: storedDraft, saveValue } = useStoredSurveyDraft(id)
	const [draft, setDraft] = useState<SurveyDraft>(
		storedDraft?.questionVersion === questionVersion
			? storedDraft
			: { questionVersion, questionIndex: 0, answers: {} }
	)

	function updateDraft(changes: Partial<SurveyDraft>): void {
		const nextDraft = { ...draft, ...changes }
		setDraft(nextDraft)
		saveValue(nextDraft).catch(showError)
	}

	return { draft, updateDraft }
}
