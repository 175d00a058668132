import type { Specialty } from '../reference/specialties'
import { isPublishable } from './evaluation'
import type { EvaluationDetails } from './evaluation.schema'
import { type Scores, createScores, roundScore } from './scores'

type SpecialtyTotals = Partial<Record<Specialty, { hospitalCount: number; scoreSums: Scores }>>

/**
 * `evaluationYears/{year}`: exists while the year has a published row. It counts published rows
 * only, or a member could recover an unpublished row by subtracting the others.
 */
export interface EvaluationYear {
	year: number
	specialtyTotals: SpecialtyTotals
}

/** Adds `row` to the totals with `sign` 1, and takes it out with -1. */
export function applyRowToTotals(
	totals: SpecialtyTotals,
	row: EvaluationDetails,
	sign: 1 | -1
): SpecialtyTotals {
	if (!isPublishable(row)) return totals

	const { [row.specialty]: total, ...otherTotals } = totals
	const hospitalCount = (total?.hospitalCount ?? 0) + sign
	if (hospitalCount <= 0) return otherTotals

	const scoreSums = createScores(category =>
		roundScore((total?.scoreSums[category] ?? 0) + sign * row.scores[category], 2)
	)
	return { ...otherTotals, [row.specialty]: { hospitalCount, scoreSums } }
}

/** Each hospital has the same weight. */
export function getSpecialtyAverage(
	{ specialtyTotals }: EvaluationYear,
	specialty: Specialty
): Scores | null {
	const total = specialtyTotals[specialty]
	return total ? createScores(category => total.scoreSums[category] / total.hospitalCount) : null
}
