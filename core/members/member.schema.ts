import { z } from 'zod'

import { LIMITS } from '../limits'
import { createLineSchema, emailSchema, reasonSchema } from '../text/text.schema'

const MAX_POINT_ADJUSTMENT = 1_000_000

export const emailChangeSchema = z.object({ email: emailSchema, reason: reasonSchema })

export const recruiterGrantSchema = z.object({
	hospitalName: createLineSchema({ max: LIMITS.organizationNameLength })
})

export const pointAdjustmentSchema = z.object({
	delta: z
		.int()
		.min(-MAX_POINT_ADJUSTMENT)
		.max(MAX_POINT_ADJUSTMENT)
		.refine(delta => delta !== 0, {
			message: 'Expected a value other than 0',
			params: { errorCode: 'adjustment-zero' }
		}),
	reason: reasonSchema
})
