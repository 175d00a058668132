import Hospital from 'lucide-react-native/icons/hospital'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { HospitalEvaluation } from '@core/evaluations/evaluation'
import { SCORE_METRICS, type ScoreMetric, formatScore, getScore } from '@core/evaluations/scores'

import { Card, IconTile, Text, getSeededTone } from '@/components/ui'

interface EvaluationCardProps {
	evaluation: HospitalEvaluation
	/** The score that is shown large. The other four follow below. */
	mainMetric: ScoreMetric
	onPress: () => void
}

export function EvaluationCard({
	evaluation,
	mainMetric,
	onPress
}: EvaluationCardProps): ReactElement {
	const { t } = useTranslation(['evaluations', 'specialties'])
	const { hospitalName, hospitalKey, specialty, respondentCount, scores } = evaluation

	return (
		<Card onPress={onPress} className='gap-3'>
			<View className='flex-row items-center gap-3'>
				<IconTile icon={Hospital} tone={getSeededTone(hospitalKey)} />
				<View className='flex-1 gap-0.5'>
					<Text variant='headline' numberOfLines={2}>
						{hospitalName}
					</Text>
					<Text variant='caption' tone='muted'>
						{t(`specialties:${specialty}`)} ·{' '}
						{t('residentCount', { total: respondentCount })}
					</Text>
				</View>
				<View className='items-end'>
					<Text variant='title' tone='primary'>
						{formatScore(getScore(scores, mainMetric))}
					</Text>
					<Text variant='micro' tone='muted'>
						{t(`shortMetrics.${mainMetric}`)}
					</Text>
				</View>
			</View>
			<View className='flex-row rounded-control bg-background px-1 py-2'>
				{SCORE_METRICS.filter(metric => metric !== mainMetric).map(metric => (
					<View key={metric} className='flex-1 items-center'>
						<Text
							variant='micro'
							tone='muted'
							numberOfLines={1}
							maxFontSizeMultiplier={1.3}
						>
							{t(`shortMetrics.${metric}`)}
						</Text>
						<Text variant='secondary' weight='semibold'>
							{formatScore(getScore(scores, metric))}
						</Text>
					</View>
				))}
			</View>
		</Card>
	)
}
