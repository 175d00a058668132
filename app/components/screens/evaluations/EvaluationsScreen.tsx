import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView, Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { EmptyState } from '@/components/ui'
import { useEvaluationYearsQuery } from '@/hooks/evaluations/useEvaluationQueries'

import { EvaluationList } from './EvaluationList'

export function EvaluationsScreen(): ReactElement {
	const { t } = useTranslation(['evaluations', 'common'])
	const yearsQuery = useEvaluationYearsQuery()
	const evaluationYears = yearsQuery.data ?? []
	const [latestYear] = evaluationYears

	return (
		<Screen>
			<ScreenHeader title={t('title')} />
			{latestYear ? (
				<EvaluationList
					years={evaluationYears.map(({ year }) => year)}
					latestYear={latestYear}
				/>
			) : (
				<QueryView query={yearsQuery}>
					{() => (
						<ScrollBody onRefresh={yearsQuery.refetch}>
							<EmptyState
								icon={ChartNoAxesColumn}
								title={t('emptyTitle')}
								message={t('emptyMessage')}
								action={{ label: t('common:refresh'), onPress: yearsQuery.refetch }}
							/>
						</ScrollBody>
					)}
				</QueryView>
			)}
		</Screen>
	)
}
