import { z } from 'zod'

import { LIMITS } from '../limits'
import { createLineSchema, createTextSchema } from '../text/text.schema'
import { CLUB_TOPICS } from './club'

export const postTextSchema = z.object({
	title: createLineSchema({ max: LIMITS.postTitleLength }),
	body: createTextSchema({ max: LIMITS.postBodyLength })
})

export const commentBodySchema = createTextSchema({ max: LIMITS.commentLength })

export const clubDetailsSchema = z.object({
	name: createLineSchema({ max: LIMITS.clubNameLength }),
	description: createTextSchema({ max: LIMITS.clubDescriptionLength }),
	topic: z.enum(CLUB_TOPICS)
})

export const newClubSchema = clubDetailsSchema.extend({ isStudentClub: z.boolean() })
