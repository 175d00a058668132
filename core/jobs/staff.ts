import { z } from 'zod'

import type { User } from '../account/user'
import { LANGUAGES } from '../i18n/define-strings'
import { LIMITS } from '../limits'
import { createLineSchema, emailSchema } from '../text/text.schema'

export const staffInvitationSchema = z.object({
	email: emailSchema,
	name: createLineSchema({ max: LIMITS.nameLength }),
	hospitalName: createLineSchema({ max: LIMITS.organizationNameLength }),
	/** The language of the invitation e-mail. */
	language: z.enum(LANGUAGES)
})

export type StaffInvitation = z.output<typeof staffInvitationSchema>

export interface StaffSummary extends Pick<User, 'id' | 'name' | 'email' | 'createdAt'> {
	hospitalName: string | null
	hasRecruiterRights: boolean
	hasSignedIn: boolean
}
