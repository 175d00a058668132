import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type ScoreMetric, type Scores, formatScore, getScore } from '@core/evaluations/scores'

import { Text, cn } from '@/components/ui'

interface MetricHeadingProps {
	metric: ScoreMetric
	averageScores: Scores | null
	className?: string
}

export function MetricHeading({
	metric,
	averageScores,
	className
}: MetricHeadingProps): ReactElement {
	const { t } = useTranslation('evaluations')
	return (
		<View className={cn('flex-row flex-wrap items-center justify-between gap-x-3', className)}>
			<Text weight='semibold'>{t(`metrics.${metric}`)}</Text>
			{averageScores && (
				<Text variant='caption' tone='muted'>
					{t('specialtyAverage', { score: formatScore(getScore(averageScores, metric)) })}
				</Text>
			)}
		</View>
	)
}
