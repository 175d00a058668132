import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { toApiError } from '@core/api/api-error'

import { QueryView, Screen, ScreenHeader } from '@/components/layout'
import { Skeleton, SkeletonGroup } from '@/components/ui'
import { useStoredSurveyDraft } from '@/hooks/surveys/useSurveyDraft'
import { useSurveyFormQuery } from '@/hooks/surveys/useSurveyQueries'
import type { ScreenProps } from '@/navigation/route-table'

import { Questionnaire } from './Questionnaire'
import { SurveyOutcomeView } from './SurveyOutcomeView'

const SKELETON_OPTION_COUNT = 4

function QuestionSkeleton(): ReactElement {
	return (
		<SkeletonGroup className='gap-3'>
			<Skeleton className='mb-3 h-1.5 w-full' />
			<Skeleton className='h-6 w-5/6' />
			<Skeleton className='mb-3 h-6 w-1/2' />
			{Array.from({ length: SKELETON_OPTION_COUNT }, (_, index) => (
				<Skeleton key={index} className='h-[52px] w-full rounded-card' />
			))}
		</SkeletonGroup>
	)
}

export function SurveyScreen({ route }: ScreenProps<{ surveyId: string }>): ReactElement {
	const { t } = useTranslation('surveys')
	const { surveyId } = route.params
	const query = useSurveyFormQuery(surveyId)
	const isDraftLoaded = useStoredSurveyDraft(surveyId).value !== undefined
	const isWithdrawn = query.isError && toApiError(query.error).code === 'not-found'
	const form = isDraftLoaded && !isWithdrawn ? query.data : undefined

	if (!form) {
		return (
			<Screen>
				<ScreenHeader title={t('title')} />
				<QueryView query={query} skeleton={<QuestionSkeleton />}>
					{() => null}
				</QueryView>
			</Screen>
		)
	}
	if (form.state !== 'open') return <SurveyOutcomeView state={form.state} reward={form.reward} />
	return <Questionnaire key={form.questionVersion} form={form} />
}
