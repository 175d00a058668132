import type { User } from '../account/user'
import { isSameHospital } from '../text/text'
import type { ResumeContent, ResumeEntry } from './resume.schema'

// Sorts after every `YYYY-MM`.
const OPEN_END_MONTH = '9999-99'

/** `resumes/{userId}`. Only its owner reads and writes it. */
export interface Resume extends ResumeContent {
	userId: string
	updatedAt: number
}

/** What a recruiter receives. The identity comes from the verified record, not from the resume. */
export type ResumeSnapshot = ResumeContent & Pick<User, 'name' | 'role' | 'specialty' | 'school'>

export function getResumePath(userId: string): string {
	return `resumes/${userId}`
}

export function buildResumeSnapshot(
	{ name, role, specialty, school }: User,
	{ contactEmail, contactPhone, introduction, entries }: ResumeContent
): ResumeSnapshot {
	return { name, role, specialty, school, contactEmail, contactPhone, introduction, entries }
}

function getSortKey({ from, to }: ResumeEntry): string {
	return `${to ?? OPEN_END_MONTH} ${from ?? ''}`
}

/** Orders current entries first, then the most recently ended. */
export function compareResumeEntries(first: ResumeEntry, second: ResumeEntry): number {
	return getSortKey(second).localeCompare(getSortKey(first))
}

/** Whether the applicant works or trains at `hospitalName` on the `YYYY-MM-DD` date `today`. */
export function isOwnHospital(
	hospitalName: string,
	{ affiliation, entries }: { affiliation: string; entries: ResumeEntry[] },
	today: string
): boolean {
	const currentEmployers = entries
		.filter(({ type }) => type === 'experience' || type === 'training')
		.filter(({ to }) => to === null || to >= today.slice(0, 7))
		.map(({ org }) => org)
	return [affiliation, ...currentEmployers].some(name => isSameHospital(name, hospitalName))
}
