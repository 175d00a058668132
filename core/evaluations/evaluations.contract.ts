import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { type Page, cursorSchema } from '../api/page'
import { idSchema } from '../id'
import { LIMITS } from '../limits'
import { SPECIALTIES } from '../reference/specialties'
import { createLineSchema } from '../text/text.schema'
import { type HospitalEvaluation, getEvaluationKey } from './evaluation'
import {
	EVALUATION_LIMITS,
	evaluationDetailsSchema,
	evaluationYearSchema
} from './evaluation.schema'

export const evaluationsContract = {
	/** Every year that has a row, newest first. */
	listEvaluationYears: { access: 'moderator', input: z.object({}), output: z.custom<number[]>() },
	/** Published and unpublished rows, by hospital. */
	listEvaluations: {
		access: 'moderator',
		input: z.object({
			year: evaluationYearSchema,
			specialty: z.enum(SPECIALTIES).nullable(),
			searchText: createLineSchema({ min: 0, max: LIMITS.searchQueryLength }),
			cursor: cursorSchema
		}),
		output: z.custom<Page<HospitalEvaluation>>()
	},
	/** `evaluationId` is the row being edited, or null for a new one. */
	saveEvaluation: {
		access: 'moderator',
		input: z.object({ evaluationId: idSchema.nullable(), details: evaluationDetailsSchema }),
		output: z.void()
	},
	deleteEvaluation: {
		access: 'moderator',
		input: z.object({ evaluationId: idSchema }),
		output: z.void()
	},
	/** Creates or updates one batch of rows. The batches of a file share an `importId`. */
	importEvaluations: {
		access: 'moderator',
		input: z.object({
			importId: idSchema,
			rows: z
				.array(evaluationDetailsSchema)
				.min(1)
				.max(EVALUATION_LIMITS.importBatchRowCount)
				.refine(
					rows => new Set(rows.map(getEvaluationKey)).size === rows.length,
					'two rows have the same year, specialty and hospitalName'
				)
		}),
		output: z.custom<{ createdCount: number }>()
	}
} satisfies DomainContract
