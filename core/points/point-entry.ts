export type PointEntryKind = 'surveyReward' | 'adjustment'

/** `users/{userId}/pointEntries/{id}`: append-only. The deltas add up to the user's `pointBalance`. */
export interface PointEntry {
	id: string
	userId: string
	kind: PointEntryKind
	delta: number
	/** The survey's title, or the moderator's reason. */
	reason: string
	balanceAfter: number
	createdAt: number
}
