import { createHash } from 'node:crypto'

import type { EvaluationDetails } from '@core/evaluations/evaluation.schema'
import { MAX_SCORE, type Scores, createScores, roundScore } from '@core/evaluations/scores'
import type { Specialty } from '@core/reference/specialties'

import { SEED_HOSPITALS } from '../seed-people'

interface HospitalProfile {
	hospitalName: string
	scores: Scores
	yearlyChange: number
	respondentCount: number
	summary: string
}

const YEAR_COUNT = 3

const EVALUATED_SPECIALTIES: Specialty[] = [
	'internalMedicine',
	'surgery',
	'pediatrics',
	'emergencyMedicine',
	'anesthesiology',
	'orthopedicSurgery',
	'radiology',
	'psychiatry',
	'familyMedicine'
]

const HOSPITALS: HospitalProfile[] = [
	{
		hospitalName: SEED_HOSPITALS.hanbit,
		scores: { hours: 3.1, education: 4.5, welfare: 3.8, safety: 4.2 },
		yearlyChange: 0.3,
		respondentCount: 36,
		summary:
			'Plenty of supervised hands-on work from the second year. Night duty is heavy in winter, but the day off after it is respected.'
	},
	{
		hospitalName: SEED_HOSPITALS.nuri,
		scores: { hours: 3.9, education: 3.4, welfare: 3.9, safety: 3.6 },
		yearlyChange: 0.1,
		respondentCount: 18,
		summary:
			'Hospitalists cover the wards at night, so handover ends on time. Rare cases are referred out, and research support is thin.'
	},
	{
		hospitalName: SEED_HOSPITALS.saebom,
		scores: { hours: 3.3, education: 3.8, welfare: 4.3, safety: 3.9 },
		yearlyChange: 0.2,
		respondentCount: 22,
		summary:
			'New call rooms and a nursery on site. Leave is easy to take, and teaching rounds are protected twice a week.'
	},
	{
		hospitalName: SEED_HOSPITALS.daon,
		scores: { hours: 2.6, education: 3, welfare: 2.8, safety: 3.2 },
		yearlyChange: -0.25,
		respondentCount: 9,
		summary:
			'Unfilled posts leave more nights for those who remain. Seniors are approachable and responsibility comes early.'
	},
	{
		hospitalName: SEED_HOSPITALS.haneul,
		scores: { hours: 2.3, education: 4.4, welfare: 3.1, safety: 3.7 },
		yearlyChange: 0.15,
		respondentCount: 41,
		summary:
			'증례가 다양하고 교수진의 지도가 꼼꼼합니다. 입원 환자가 많아 퇴근이 늦어지는 날이 잦습니다.'
	},
	{
		hospitalName: SEED_HOSPITALS.pureun,
		scores: { hours: 4.1, education: 3.1, welfare: 3.5, safety: 3.8 },
		yearlyChange: -0.1,
		respondentCount: 12,
		summary:
			'당직 다음 날 휴식이 잘 지켜지고 의국 분위기가 좋습니다. 학회 참석 지원은 부족하다는 의견이 많습니다.'
	},
	{
		hospitalName: 'Areum University Hospital',
		scores: { hours: 2.5, education: 4, welfare: 3, safety: 3.5 },
		yearlyChange: 0.05,
		respondentCount: 28,
		summary:
			'A strong simulation centre and a clear curriculum. Paperwork often runs past the end of the shift.'
	},
	{
		hospitalName: 'Byeolmaru Medical Center',
		scores: { hours: 3, education: 3.3, welfare: 3.2, safety: 2.7 },
		yearlyChange: -0.2,
		respondentCount: 15,
		summary:
			'Busy, with a wide mix of patients. Residents ask for more security staff at night.'
	},
	// Most of its departments have too few respondents to be published.
	{
		hospitalName: '온새미로병원',
		scores: { hours: 3.6, education: 2.8, welfare: 3.3, safety: 3.4 },
		yearlyChange: 0,
		respondentCount: 4,
		summary: '규모가 작아 서로 잘 챙겨 주지만 경험할 수 있는 술기는 제한적입니다.'
	}
]

/** Returns a number from -1 to 1 that is the same for the same `parts`. */
function computeVariation(...parts: (string | number)[]): number {
	return createHash('sha256').update(parts.join('/')).digest().readInt8() / 128
}

function buildRow(
	{ hospitalName, scores, yearlyChange, respondentCount, summary }: HospitalProfile,
	specialty: Specialty,
	{ year, yearsAgo }: { year: number; yearsAgo: number }
): EvaluationDetails {
	return {
		year,
		hospitalName,
		specialty,
		summary,
		respondentCount: Math.round(
			respondentCount * (1 + 0.3 * computeVariation(hospitalName, specialty, yearsAgo))
		),
		scores: createScores(category => {
			const score =
				scores[category] -
				yearsAgo * yearlyChange +
				0.3 * computeVariation(hospitalName, specialty, category) +
				0.15 * computeVariation(hospitalName, specialty, category, yearsAgo)
			return roundScore(Math.min(score, MAX_SCORE))
		})
	}
}

/** Returns the rows of each year, newest first. All hospitals and figures are fictional. */
export function buildRowsByYear(latestYear: number): EvaluationDetails[][] {
	return Array.from({ length: YEAR_COUNT }, (_, yearsAgo) =>
		HOSPITALS.flatMap(hospital =>
			EVALUATED_SPECIALTIES.map(specialty =>
				buildRow(hospital, specialty, { year: latestYear - yearsAgo, yearsAgo })
			)
		)
	)
}
