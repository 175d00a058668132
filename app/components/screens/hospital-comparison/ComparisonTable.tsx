import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Hospital from 'lucide-react-native/icons/hospital'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { HospitalEvaluation } from '@core/evaluations/evaluation'
import {
	SCORE_METRICS,
	type ScoreMetric,
	type Scores,
	formatScore,
	getScore,
	getScoreDifference
} from '@core/evaluations/scores'

import { CommentSummary } from '@/components/evaluations/CommentSummary'
import { MetricHeading } from '@/components/evaluations/MetricHeading'
import { ScoreBar } from '@/components/evaluations/ScoreBar'
import { Badge, Card, IconTile, SectionHeader, Text, type Tone } from '@/components/ui'
import { useSpecialtyAverage } from '@/hooks/evaluations/useEvaluationQueries'

interface ComparisonColumn {
	evaluation: HospitalEvaluation
	otherScores: Scores
	tone: Tone
}

interface ScoreCellProps extends ComparisonColumn {
	metric: ScoreMetric
	averageScores: Scores | null
}

function ScoreCell({
	evaluation,
	otherScores,
	tone,
	metric,
	averageScores
}: ScoreCellProps): ReactElement {
	const { t } = useTranslation('evaluations')
	const score = formatScore(getScore(evaluation.scores, metric))
	const difference = getScoreDifference(evaluation.scores, otherScores, metric)
	const labelParts = [evaluation.hospitalName, t(`metrics.${metric}`), score]
	if (difference > 0)
		labelParts.push(t('compare.higher', { difference: formatScore(difference) }))

	return (
		<View accessible role='group' aria-label={labelParts.join(', ')} className='flex-1 gap-1.5'>
			<View className='flex-row flex-wrap items-center gap-x-2'>
				<Text variant='title' tone={difference < 0 ? 'muted' : 'default'}>
					{score}
				</Text>
				{difference > 0 && (
					<Badge icon={ArrowUp} tone={tone} label={formatScore(difference)} />
				)}
			</View>
			<ScoreBar
				metric={metric}
				scores={evaluation.scores}
				averageScores={averageScores}
				tone={tone}
			/>
		</View>
	)
}

export function ComparisonTable({
	evaluations: [first, second]
}: {
	evaluations: [HospitalEvaluation, HospitalEvaluation]
}): ReactElement {
	const { t } = useTranslation('evaluations')
	const averageScores = useSpecialtyAverage(first)
	const columns: ComparisonColumn[] = [
		{ evaluation: first, otherScores: second.scores, tone: 'primary' },
		{ evaluation: second, otherScores: first.scores, tone: 'info' }
	]

	return (
		<>
			<View className='flex-row gap-2.5'>
				{columns.map(({ evaluation, tone }) => (
					<Card key={tone} className='flex-1 gap-1'>
						<IconTile icon={Hospital} tone={tone} size='sm' className='mb-1' />
						<Text weight='semibold'>{evaluation.hospitalName}</Text>
						<Text variant='caption' tone='muted'>
							{t('residentCount', { total: evaluation.respondentCount })}
						</Text>
					</Card>
				))}
			</View>
			<Card className='gap-5'>
				{SCORE_METRICS.map(metric => (
					<View key={metric} className='gap-1'>
						<MetricHeading metric={metric} averageScores={averageScores} />
						<View className='flex-row gap-10'>
							{columns.map(column => (
								<ScoreCell
									key={column.tone}
									{...column}
									metric={metric}
									averageScores={averageScores}
								/>
							))}
						</View>
					</View>
				))}
			</Card>
			<SectionHeader label={t('comments')} />
			{columns.map(({ evaluation, tone }) => (
				<CommentSummary
					key={tone}
					summary={evaluation.summary}
					heading={
						<Text variant='label' tone={tone}>
							{evaluation.hospitalName}
						</Text>
					}
				/>
			))}
		</>
	)
}
