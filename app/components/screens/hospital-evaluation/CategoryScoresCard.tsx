import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { HospitalEvaluation } from '@core/evaluations/evaluation'
import { SCORE_CATEGORIES, formatScore } from '@core/evaluations/scores'

import { MetricHeading } from '@/components/evaluations/MetricHeading'
import { ScoreBar } from '@/components/evaluations/ScoreBar'
import { Card, Text } from '@/components/ui'
import { useSpecialtyAverage } from '@/hooks/evaluations/useEvaluationQueries'

export function CategoryScoresCard({
	evaluation
}: {
	evaluation: HospitalEvaluation
}): ReactElement {
	const averageScores = useSpecialtyAverage(evaluation)
	return (
		<Card className='gap-5'>
			{SCORE_CATEGORIES.map(category => (
				<View key={category} className='gap-2'>
					<View className='flex-row items-center gap-3'>
						<MetricHeading
							metric={category}
							averageScores={averageScores}
							className='flex-1'
						/>
						<Text variant='headline'>{formatScore(evaluation.scores[category])}</Text>
					</View>
					<ScoreBar
						metric={category}
						scores={evaluation.scores}
						averageScores={averageScores}
					/>
				</View>
			))}
		</Card>
	)
}
