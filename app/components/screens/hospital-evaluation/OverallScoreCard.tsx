import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { HospitalEvaluation } from '@core/evaluations/evaluation'
import { MAX_SCORE, formatScore, getScoreDifference } from '@core/evaluations/scores'

import { Badge, Card, Text } from '@/components/ui'

interface OverallScoreCardProps {
	evaluation: HospitalEvaluation
	/** The published evaluation of the year before, if there is one. */
	previousEvaluation: HospitalEvaluation | undefined
}

function ChangeBadge({ difference, year }: { difference: number; year: number }): ReactElement {
	const { t } = useTranslation('evaluations')
	if (difference === 0) return <Badge label={t('noChange', { year })} />

	const hasIncreased = difference > 0
	return (
		<Badge
			icon={hasIncreased ? TrendingUp : TrendingDown}
			tone={hasIncreased ? 'success' : 'danger'}
			label={t('change', {
				difference: (hasIncreased ? '+' : '−') + formatScore(Math.abs(difference)),
				year
			})}
		/>
	)
}

export function OverallScoreCard({
	evaluation,
	previousEvaluation
}: OverallScoreCardProps): ReactElement {
	const { t } = useTranslation('evaluations')
	return (
		<Card className='flex-row items-center gap-3'>
			<Text
				variant='display'
				maxFontSizeMultiplier={1.3}
				className='text-[40px] leading-[46px]'
			>
				{formatScore(evaluation.overallScore)}
			</Text>
			<View className='flex-1 gap-0.5'>
				<View className='flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1'>
					<Text weight='semibold'>{t('overallOutOf', { maxScore: MAX_SCORE })}</Text>
					{previousEvaluation && (
						<ChangeBadge
							year={previousEvaluation.year}
							difference={getScoreDifference(
								evaluation.scores,
								previousEvaluation.scores,
								'overall'
							)}
						/>
					)}
				</View>
				<Text variant='caption' tone='muted'>
					{t('respondentCount', { total: evaluation.respondentCount })}
				</Text>
			</View>
		</Card>
	)
}
