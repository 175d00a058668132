import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MAX_SCORE, type ScoreMetric, type Scores, getScore } from '@core/evaluations/scores'

import { ProgressBar, type Tone } from '@/components/ui'

interface ScoreBarProps {
	metric: ScoreMetric
	scores: Scores
	/** Drawn as a tick. */
	averageScores?: Scores | null
	tone?: Tone
}

export function ScoreBar({ metric, scores, averageScores, tone }: ScoreBarProps): ReactElement {
	const { t } = useTranslation('evaluations')
	return (
		<ProgressBar
			value={getScore(scores, metric) / MAX_SCORE}
			marker={averageScores && getScore(averageScores, metric) / MAX_SCORE}
			tone={tone}
			accessibilityLabel={t(`metrics.${metric}`)}
		/>
	)
}
