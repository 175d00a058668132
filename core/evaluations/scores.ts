export const MAX_SCORE = 5

export const SCORE_CATEGORIES = ['hours', 'education', 'welfare', 'safety'] as const
export type ScoreCategory = (typeof SCORE_CATEGORIES)[number]
export type Scores = Record<ScoreCategory, number>

export const SCORE_METRICS = ['overall', ...SCORE_CATEGORIES] as const
export type ScoreMetric = (typeof SCORE_METRICS)[number]

/** Rounds half up. The default is the precision that screens show. */
export function roundScore(score: number, fractionDigits = 1): number {
	const factor = 10 ** fractionDigits
	// `toFixed` removes the binary error that leaves a mean of 3.85 just below the half.
	return Math.round(Number((score * factor).toFixed(6))) / factor
}

export function createScores(getValue: (category: ScoreCategory) => number): Scores {
	return Object.fromEntries(
		SCORE_CATEGORIES.map(category => [category, getValue(category)])
	) as Scores
}

/** `overall` is the mean of the four categories. */
export function getScore(scores: Scores, metric: ScoreMetric): number {
	if (metric !== 'overall') return scores[metric]
	const sum = SCORE_CATEGORIES.reduce((total, category) => total + scores[category], 0)
	return sum / SCORE_CATEGORIES.length
}

export function formatScore(score: number): string {
	return roundScore(score).toFixed(1)
}

/** Subtracts the scores as they are shown, so that the three figures agree on screen. */
export function getScoreDifference(
	scores: Scores,
	baseScores: Scores,
	metric: ScoreMetric
): number {
	return roundScore(
		roundScore(getScore(scores, metric)) - roundScore(getScore(baseScores, metric))
	)
}
