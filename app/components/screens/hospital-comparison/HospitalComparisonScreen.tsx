import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ScoresSkeleton } from '@/components/evaluations/ScoresSkeleton'
import { QueryView, Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import {
	type ComparisonTarget,
	useEvaluationPairQuery
} from '@/hooks/evaluations/useEvaluationQueries'
import type { ScreenProps } from '@/navigation/route-table'

import { ComparisonTable } from './ComparisonTable'

export function HospitalComparisonScreen({
	route: { params }
}: ScreenProps<ComparisonTarget>): ReactElement {
	const { t } = useTranslation(['evaluations', 'specialties'])
	const query = useEvaluationPairQuery(params)

	return (
		<Screen>
			<ScreenHeader
				title={t('compare.title')}
				subtitle={`${t(`specialties:${params.specialty}`)} · ${params.year}`}
			/>
			<QueryView query={query} skeleton={<ScoresSkeleton />}>
				{evaluations => (
					<ScrollBody onRefresh={query.refetch}>
						<ComparisonTable evaluations={evaluations} />
					</ScrollBody>
				)}
			</QueryView>
		</Screen>
	)
}
