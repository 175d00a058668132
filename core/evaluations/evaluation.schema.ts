import { z } from 'zod'

import { LIMITS } from '../limits'
import { SPECIALTIES } from '../reference/specialties'
import { normalizeHospitalName } from '../text/text'
import { createLineSchema, createTextSchema } from '../text/text.schema'
import { MAX_SCORE, roundScore } from './scores'

export const EVALUATION_LIMITS = {
	minYear: 2000,
	maxYear: 2099,
	respondentCount: 9999,
	summaryLength: 2000,
	/** With their index entries, this many rows stay inside Firestore's 10 MiB for one commit. */
	importBatchRowCount: 100
} as const

export const evaluationYearSchema = z
	.int()
	.min(EVALUATION_LIMITS.minYear)
	.max(EVALUATION_LIMITS.maxYear)

const scoreSchema = z
	.number()
	.min(0)
	.max(MAX_SCORE)
	.overwrite(score => roundScore(score, 2))

/** One row of the association's file, or of the console's form. */
export const evaluationDetailsSchema = z.object({
	year: evaluationYearSchema,
	hospitalName: createLineSchema({ max: LIMITS.organizationNameLength }).refine(
		name => name === '' || normalizeHospitalName(name) !== '',
		{
			message: 'hospitalName has no letter or digit',
			params: { errorCode: 'evaluation-hospital-unnamed' }
		}
	),
	specialty: z.enum(SPECIALTIES),
	scores: z.object({
		hours: scoreSchema,
		education: scoreSchema,
		welfare: scoreSchema,
		safety: scoreSchema
	}),
	respondentCount: z.int().min(0).max(EVALUATION_LIMITS.respondentCount),
	summary: createTextSchema({ min: 0, max: EVALUATION_LIMITS.summaryLength })
})

export type EvaluationDetails = z.output<typeof evaluationDetailsSchema>
