import { z } from 'zod'

import { LIMITS } from '../limits'
import { REGIONS } from '../reference/regions'
import { createLineSchema, createTextSchema } from '../text/text.schema'
import { contactSchema } from './contact.schema'
import { DEPARTMENTS } from './departments'

export const MAX_SALARY_TEXT_LENGTH = 60

export const HOSPITAL_SIZES = ['clinic', 'hospital', 'general', 'tertiary'] as const
export type HospitalSize = (typeof HOSPITAL_SIZES)[number]

/** What a recruiter writes. The hospital's name comes from their rights. */
export const postingDetailsSchema = contactSchema.extend({
	title: createLineSchema({ max: LIMITS.titleLength }),
	department: z.enum(DEPARTMENTS),
	region: z.enum(REGIONS),
	hospitalSize: z.enum(HOSPITAL_SIZES),
	salaryText: createLineSchema({ max: MAX_SALARY_TEXT_LENGTH }),
	body: createTextSchema({ max: LIMITS.descriptionLength }),
	/** The last day to apply, in Seoul. */
	deadline: z.iso.date()
})

const { department, region, hospitalSize, deadline } = postingDetailsSchema.shape

/** A draft needs only its title. */
export const postingDraftSchema = postingDetailsSchema.extend({
	department: department.nullable().default(null),
	region: region.nullable().default(null),
	hospitalSize: hospitalSize.nullable().default(null),
	deadline: deadline.nullable().default(null),
	salaryText: createLineSchema({ min: 0, max: MAX_SALARY_TEXT_LENGTH }),
	body: createTextSchema({ min: 0, max: LIMITS.descriptionLength }),
	contactEmail: createLineSchema({ min: 0, max: LIMITS.emailLength })
})

export type PostingDetails = z.output<typeof postingDetailsSchema>
export type PostingDraft = z.output<typeof postingDraftSchema>
