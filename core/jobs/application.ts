import { z } from 'zod'

import { LIMITS } from '../limits'
import { createTextSchema } from '../text/text.schema'
import type { ResumeSnapshot } from './resume'

export const APPLICATION_STATUSES = [
	'submitted',
	'reviewing',
	'interview',
	'accepted',
	'rejected',
	'withdrawn'
] as const
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number]

export const PARTY_ID_FIELDS = { applicant: 'applicantId', recruiter: 'recruiterId' } as const
export type ApplicationParty = keyof typeof PARTY_ID_FIELDS

const TRANSITIONS: Record<ApplicationStatus, Record<ApplicationParty, ApplicationStatus[]>> = {
	submitted: { recruiter: ['reviewing', 'interview', 'rejected'], applicant: ['withdrawn'] },
	reviewing: { recruiter: ['interview', 'accepted', 'rejected'], applicant: ['withdrawn'] },
	interview: { recruiter: ['accepted', 'rejected'], applicant: [] },
	accepted: { recruiter: [], applicant: [] },
	rejected: { recruiter: [], applicant: [] },
	withdrawn: { recruiter: [], applicant: [] }
}

export const statusChangeSchema = z.object({
	status: z.enum(APPLICATION_STATUSES),
	/** The recruiter's words to the applicant. Empty when there are none. */
	note: createTextSchema({ min: 0, max: LIMITS.reasonLength })
})

export type StatusChange = z.output<typeof statusChangeSchema>

export interface StatusHistoryEntry extends StatusChange {
	changedAt: number
}

/** `applications/{postingId}_{applicantId}`. The id admits one application per posting and member. */
export interface Application {
	id: string
	postingId: string
	applicantId: string
	recruiterId: string
	applicantName: string
	/** These two are as the applicant saw them when consenting. */
	postingTitle: string
	hospitalName: string
	/** Null once withdrawn. */
	resumeSnapshot: ResumeSnapshot | null
	status: ApplicationStatus
	/** Oldest first, starting with `submitted`. */
	history: StatusHistoryEntry[]
	createdAt: number
	updatedAt: number
}

export type ApplicationKey = Pick<Application, 'postingId' | 'applicantId'>

/** A status that no application has reached is absent. */
export type ApplicantCounts = Partial<Record<ApplicationStatus, number>>

export function getApplicationId({ postingId, applicantId }: ApplicationKey): string {
	return `${postingId}_${applicantId}`
}

export function getApplicationPath(key: ApplicationKey): string {
	return `applications/${getApplicationId(key)}`
}

export function getNextStatuses(
	status: ApplicationStatus,
	party: ApplicationParty
): ApplicationStatus[] {
	return TRANSITIONS[status][party]
}

export function isFinalStatus(status: ApplicationStatus): boolean {
	return getNextStatuses(status, 'recruiter').length === 0
}

export function canWithdraw(status: ApplicationStatus): boolean {
	return getNextStatuses(status, 'applicant').includes('withdrawn')
}

export function sumApplicantCounts(counts: ApplicantCounts): number {
	return Object.values(counts).reduce((total, count) => total + count, 0)
}
