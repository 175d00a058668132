import { HOUR_MS } from '../time/durations'

/** A post needs ten times the engagement to rank with one that is this much newer. */
const TENFOLD_AGE_MS = 24 * HOUR_MS

interface ScoredPost {
	likeCount: number
	commentCount: number
	createdAt: number
}

/** The score does not depend on the current time, so it changes only with a like or a comment. */
export function computeHotScore({ likeCount, commentCount, createdAt }: ScoredPost): number {
	return Math.log10(1 + likeCount + commentCount) + createdAt / TENFOLD_AGE_MS
}
