import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { LIMITS } from '../limits'
import { mediaPathSchema } from '../media/media-path'
import { createLineSchema, createTextSchema } from '../text/text.schema'

export const profileDetailsSchema = z.object({
	affiliation: createLineSchema({ min: 0, max: LIMITS.organizationNameLength }),
	biography: createTextSchema({ min: 0, max: LIMITS.biographyLength }),
	photoPath: mediaPathSchema.nullable()
})

export const settingsContract = {
	updateProfile: { access: 'member', input: profileDetailsSchema, output: z.void() }
} satisfies DomainContract
