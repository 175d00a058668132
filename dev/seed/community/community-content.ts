import type { ApiInput } from '@core/api/operations'
import type { ReportReason } from '@core/moderation/report'

import { SEED_ACCOUNTS } from '../seed-accounts'

/** A key of `SEED_ACCOUNTS`, or the id of one of `SEED_COLLEAGUES`. */
export type SeedMember = keyof typeof SEED_ACCOUNTS | `seed-${string}`

export interface SeedContent {
	author: SeedMember
	isAnonymous?: boolean
	body: string
	report?: { reason: ReportReason; note: string; reporterCount: number }
}

export interface SeedComment extends SeedContent {
	/** Replies to the comment before it. */
	isReply?: boolean
}

export interface SeedPost extends SeedContent {
	id: string
	boardId: string
	title: string
	minutesAgo: number
	likeCount: number
	imageSvgs?: string[]
	comments?: SeedComment[]
}

export interface SeedClub extends ApiInput<'createClub'> {
	owner: SeedMember
	members: SeedMember[]
}

export function getSeedMemberId(member: SeedMember): string {
	return member in SEED_ACCOUNTS ? SEED_ACCOUNTS[member as keyof typeof SEED_ACCOUNTS].id : member
}
