import type { PublishedPosting } from './posting'

/** Each value is also an API error code. */
export type ApplicationRefusal =
	'already-applied' | 'posting-closed' | 'deadline-passed' | 'own-posting'

interface ApplicationAttempt {
	applicantId: string
	hasApplied: boolean
	/** The date in Seoul. */
	today: string
}

/** Returns null when the member may apply. */
export function getApplicationRefusal(
	posting: PublishedPosting,
	{ applicantId, hasApplied, today }: ApplicationAttempt
): ApplicationRefusal | null {
	if (hasApplied) return 'already-applied'
	if (posting.status === 'closed') return 'posting-closed'
	if (posting.deadline < today) return 'deadline-passed'
	return posting.recruiterId === applicantId ? 'own-posting' : null
}
