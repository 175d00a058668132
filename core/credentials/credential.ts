import type { MemberRole } from '../account/user'
import type { Specialty } from '../reference/specialties'

export const CREDENTIAL_DECISIONS = ['approved', 'rejected'] as const
export type CredentialDecision = (typeof CREDENTIAL_DECISIONS)[number]

export const CREDENTIAL_KINDS = { doctor: 'licence', student: 'enrolment' } as const

export const CREDENTIAL_STATUS_TONES = {
	pending: 'warning',
	approved: 'success',
	rejected: 'danger'
} as const

/** `credentials/{id}`. No client reads it directly. */
export interface Credential {
	id: string
	userId: string
	name: string
	role: MemberRole
	kind: (typeof CREDENTIAL_KINDS)[MemberRole]
	/** The licence number or the student number. */
	number: string
	specialty: Specialty | null
	school: string | null
	affiliation: string
	/** Both images are deleted, and their paths set to null, by the decision. */
	imagePath: string | null
	certificateImagePath: string | null
	/** 1 for the user's first submission. */
	submissionNumber: number
	submittedAt: number
	decision: CredentialDecision | null
	rejectReason: string | null
	reviewedBy: string | null
	reviewedAt: number | null
}

/** The copy in the user's own record: it drives the Pending screen and prefills a resubmission. */
export type CredentialSummary = Omit<
	Credential,
	'userId' | 'imagePath' | 'certificateImagePath' | 'rejectReason' | 'reviewedBy' | 'reviewedAt'
>

export interface CredentialReview {
	credential: Credential
	email: string
	/** Short-lived download URLs: the document first, then the certificate if there is one. */
	imageUrls: string[]
	/** Whether another account holds the same number, or waits for review with it. */
	duplicate: 'approved' | 'pending' | null
}
