import { type ComponentType, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Route, Routes, useParams } from 'react-router'

import type { SurveyWithState } from '@core/surveys/survey'

import { ErrorState, PageFrame, Skeleton } from '@admin/components/ui'
import { useApiQuery } from '@admin/hooks/useApiQuery'

import { SurveyList } from './SurveyList'
import { SurveyBuilder } from './builder/SurveyBuilder'
import { SurveyResults } from './results/SurveyResults'

/** Waits for a fresh copy, since the builder would otherwise start from cached values and save them back. */
function SurveyLoader({
	view: View
}: {
	view: ComponentType<{ survey: SurveyWithState }>
}): ReactElement {
	const { t } = useTranslation('console')
	const { surveyId = '' } = useParams()
	const query = useApiQuery('getSurvey', { surveyId }, { refetchOnMount: 'always' })
	// `isFetchedAfterMount` is also true after a failed fetch.
	const [cachedAt] = useState(query.dataUpdatedAt)
	if (query.data && query.dataUpdatedAt !== cachedAt)
		return <View key={surveyId} survey={query.data} />

	return (
		<PageFrame title={t('pages.surveys')} backPath='/surveys'>
			{query.error ? (
				<ErrorState error={query.error} onRetry={query.refetch} />
			) : (
				<Skeleton count={3} className='h-40 rounded-card' />
			)}
		</PageFrame>
	)
}

export function SurveysPage(): ReactElement {
	return (
		<Routes>
			<Route path='new' element={<SurveyBuilder survey={null} />} />
			<Route path=':surveyId' element={<SurveyLoader key='results' view={SurveyResults} />} />
			<Route
				path=':surveyId/edit'
				element={<SurveyLoader key='builder' view={SurveyBuilder} />}
			/>
			<Route path='*' element={<SurveyList />} />
		</Routes>
	)
}
