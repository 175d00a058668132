import { LIMITS } from '../limits'
import { normalizeHospitalName } from '../text/text'
import type { EvaluationDetails } from './evaluation.schema'
import { getHospitalSearchTerms } from './hospital-search'
import { getScore } from './scores'

/** `hospitalEvaluations/{id}`. Members can read it only while `isPublished`. */
export interface HospitalEvaluation extends EvaluationDetails {
	id: string
	/** `normalizeHospitalName(hospitalName)`. */
	hospitalKey: string
	searchTerms: string[]
	/** Stored for sorting. */
	overallScore: number
	isPublished: boolean
}

/** The scores and comments of a very small group could identify its residents. */
export function isPublishable({
	respondentCount
}: Pick<EvaluationDetails, 'respondentCount'>): boolean {
	return respondentCount >= LIMITS.minEvaluationRespondentCount
}

/** Rows with the same key are versions of one evaluation. */
export function getEvaluationKey({ year, specialty, hospitalName }: EvaluationDetails): string {
	return `${year}/${specialty}/${normalizeHospitalName(hospitalName)}`
}

export function buildEvaluation(details: EvaluationDetails): Omit<HospitalEvaluation, 'id'> {
	const hospitalKey = normalizeHospitalName(details.hospitalName)
	return {
		...details,
		hospitalKey,
		searchTerms: getHospitalSearchTerms(hospitalKey),
		overallScore: getScore(details.scores, 'overall'),
		isPublished: isPublishable(details)
	}
}
