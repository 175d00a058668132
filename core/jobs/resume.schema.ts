import { z } from 'zod'

import { LIMITS } from '../limits'
import { createLineSchema, createTextSchema } from '../text/text.schema'
import { contactSchema } from './contact.schema'

export const MAX_INTRODUCTION_LENGTH = 1000
export const MAX_ENTRY_NOTE_LENGTH = 300

export const RESUME_ENTRY_TYPES = ['experience', 'training', 'education', 'licence'] as const
export type ResumeEntryType = (typeof RESUME_ENTRY_TYPES)[number]

const monthSchema = z.string().regex(/^\d{4}-(?:0[1-9]|1[0-2])$/)

export const resumeEntrySchema = z
	.object({
		type: z.enum(RESUME_ENTRY_TYPES),
		org: createLineSchema({ max: LIMITS.organizationNameLength }),
		from: monthSchema.nullable(),
		/** Null while the entry is current. */
		to: monthSchema.nullable(),
		note: createTextSchema({ min: 0, max: MAX_ENTRY_NOTE_LENGTH })
	})
	.refine(({ from, to }) => from === null || to === null || from <= to, {
		path: ['to'],
		message: 'Expected a month that is not before from',
		params: { errorCode: 'resume-period-reversed' }
	})

export const resumeContentSchema = contactSchema.extend({
	introduction: createTextSchema({ min: 0, max: MAX_INTRODUCTION_LENGTH }),
	entries: z.array(resumeEntrySchema).min(1).max(LIMITS.resumeEntryCount)
})

export type ResumeEntry = z.output<typeof resumeEntrySchema>
export type ResumeContent = z.output<typeof resumeContentSchema>
