import Columns2 from 'lucide-react-native/icons/columns-2'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CommentSummary } from '@/components/evaluations/CommentSummary'
import { ScoresSkeleton } from '@/components/evaluations/ScoresSkeleton'
import { QueryView, Screen, ScreenFooter, ScreenHeader, ScrollBody } from '@/components/layout'
import { Button, Chip, ChipRow, SectionHeader, Text } from '@/components/ui'
import {
	type EvaluationTarget,
	useEvaluationHistoryQuery
} from '@/hooks/evaluations/useEvaluationQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import type { ScreenProps } from '@/navigation/route-table'

import { CategoryScoresCard } from './CategoryScoresCard'
import { OverallScoreCard } from './OverallScoreCard'

export function HospitalEvaluationScreen({
	route: { params }
}: ScreenProps<EvaluationTarget>): ReactElement {
	const { t } = useTranslation(['evaluations', 'specialties'])
	const navigation = useAppNavigation()
	const [selectedYear, setSelectedYear] = useState(params.year)
	const historyQuery = useEvaluationHistoryQuery(params)
	const history = historyQuery.data
	const selectedEvaluation =
		history && (history.find(({ year }) => year === selectedYear) ?? history[0] ?? null)

	return (
		<Screen>
			<ScreenHeader
				title={params.hospitalName}
				subtitle={t(`specialties:${params.specialty}`)}
			/>
			<QueryView
				query={{ ...historyQuery, data: selectedEvaluation }}
				skeleton={<ScoresSkeleton />}
			>
				{evaluation => (
					<>
						<ScrollBody onRefresh={historyQuery.refetch}>
							<ChipRow>
								{history?.map(({ year }) => (
									<Chip
										key={year}
										role='radio'
										label={String(year)}
										isSelected={year === evaluation.year}
										onPress={() => setSelectedYear(year)}
									/>
								))}
							</ChipRow>
							<OverallScoreCard
								evaluation={evaluation}
								previousEvaluation={history?.find(
									({ year }) => year === evaluation.year - 1
								)}
							/>
							<CategoryScoresCard evaluation={evaluation} />
							<SectionHeader label={t('comments')} />
							<CommentSummary summary={evaluation.summary} />
							<Text variant='caption' tone='muted'>
								{t('source')}
							</Text>
						</ScrollBody>
						<ScreenFooter>
							<Button
								variant='secondary'
								icon={Columns2}
								label={t('compare.action')}
								onPress={() =>
									navigation.navigate('ComparisonPicker', {
										...params,
										year: evaluation.year
									})
								}
							/>
						</ScreenFooter>
					</>
				)}
			</QueryView>
		</Screen>
	)
}
