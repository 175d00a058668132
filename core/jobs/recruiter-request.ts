import { z } from 'zod'

import { LIMITS } from '../limits'
import type { Specialty } from '../reference/specialties'
import { createLineSchema, reasonSchema } from '../text/text.schema'

export const RECRUITER_REQUEST_STATUSES = ['pending', 'approved', 'declined'] as const
export type RecruiterRequestStatus = (typeof RECRUITER_REQUEST_STATUSES)[number]

export const RECRUITER_REQUEST_TONES = {
	pending: 'warning',
	approved: 'success',
	declined: 'danger'
} as const

export const recruiterRequestDetailsSchema = z.object({
	hospitalName: createLineSchema({ max: LIMITS.organizationNameLength }),
	/** The doctor's position at the hospital, and how a moderator can confirm it. */
	note: reasonSchema
})

export type RecruiterRequestDetails = z.output<typeof recruiterRequestDetailsSchema>

/** `recruiterRequests/{id}`. No client reads it directly. The audit log names who decided it. */
export interface RecruiterRequest extends RecruiterRequestDetails {
	id: string
	userId: string
	/** These four describe the doctor at the time of the request. */
	name: string
	email: string
	specialty: Specialty | null
	affiliation: string
	status: RecruiterRequestStatus
	declineReason: string | null
	requestedAt: number
	reviewedAt: number | null
}
