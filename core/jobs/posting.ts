import type { Region } from '../reference/regions'
import { DAY_MS } from '../time/durations'
import { addDays, getSeoulDayStart } from '../time/seoul-date'
import type { ApplicantCounts } from './application'
import type { Department } from './departments'
import type { HospitalSize, PostingDetails, PostingDraft } from './posting.schema'

const MAX_OPEN_DAY_COUNT = 365

export const POSTING_STATUSES = ['open', 'draft', 'closed'] as const
export type PostingStatus = (typeof POSTING_STATUSES)[number]

export interface PostingMetadata {
	id: string
	recruiterId: string
	hospitalName: string
	updatedAt: number
}

export interface DraftPosting extends PostingMetadata, PostingDraft {
	status: 'draft'
}

export interface PublishedPosting extends PostingMetadata, PostingDetails {
	status: 'open' | 'closed'
	publishedAt: number
	/** Whether a moderator, or the deletion of its recruiter's account, has erased its text. */
	isRemoved: boolean
}

/** `jobPostings/{id}`. */
export type JobPosting = DraftPosting | PublishedPosting

/** A posting as its recruiter sees it. */
export type RecruiterPosting = JobPosting & { applicantCounts: ApplicantCounts }

/** Each key names a field of a posting. Null matches every value. */
export interface PostingFilters {
	department: Department | null
	region: Region | null
	hospitalSize: HospitalSize | null
}

export const EMPTY_POSTING_FILTERS: PostingFilters = {
	department: null,
	region: null,
	hospitalSize: null
}

export function getPostingPath(postingId: string): string {
	return `jobPostings/${postingId}`
}

/** Whether members can open the posting. A closed one stays visible. */
export function isPostingVisible(posting: JobPosting | null): posting is PublishedPosting {
	return posting !== null && posting.status !== 'draft' && !posting.isRemoved
}

/** Returns 0 on the day of `deadline`, and a negative count after it. Both are dates in Seoul. */
export function countRemainingDays(deadline: string, today: string): number {
	return (getSeoulDayStart(deadline) - getSeoulDayStart(today)) / DAY_MS
}

export function getLatestDeadline(today: string): string {
	return addDays(today, MAX_OPEN_DAY_COUNT)
}
