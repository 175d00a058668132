import { z } from 'zod'

import { idSchema } from '../id'

const REPORT_TARGET_TYPES = ['message', 'profile', 'post', 'comment', 'club', 'posting'] as const
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number]

export const REPORT_REASONS = [
	'privacy',
	'harassment',
	'misinformation',
	'impersonation',
	'spam',
	'other'
] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const
export type ReportStatus = (typeof REPORT_STATUSES)[number]

export const BAN_DAY_COUNTS = [7, 30, 365] as const

export const reportTargetSchema = z
	.object({
		type: z.enum(REPORT_TARGET_TYPES),
		id: idSchema,
		/** The conversation of a message, or the post of a comment. Null for every other type. */
		parentId: idSchema.nullable()
	})
	.refine(
		({ type, parentId }) => (parentId !== null) === (type === 'message' || type === 'comment'),
		{
			path: ['parentId'],
			message: 'Expected an id for a message or a comment, and null for any other type'
		}
	)

export type ReportTarget = z.output<typeof reportTargetSchema>

/** The content as it was when reported. It survives an edit or a delete of the original. */
export interface ReportSnapshot {
	/** Empty for content that has no title. */
	title: string
	text: string
	/** Copies, which are deleted when the case closes. */
	imagePaths: string[]
	/** For a message's image: the base64 AES-GCM key, and the base64 SHA-256 of the encrypted file. */
	imageEncryption: { key: string; digest: string } | null
	/** For a message: whether the revealed envelope matched a stored commitment. Null otherwise. */
	isVerified: boolean | null
}

/** `reports/{id}`. No client reads it directly. */
export interface Report {
	id: string
	caseId: string
	targetType: ReportTargetType
	targetId: string
	/** Null once the reporter's account is deleted. */
	reporterId: string | null
	reason: ReportReason
	note: string
	snapshot: ReportSnapshot
	status: ReportStatus
	createdAt: number
}

/** The reports on one target, as a moderator sees them. It never identifies the author. */
export interface ReportCaseSummary {
	id: string
	target: ReportTarget
	status: ReportStatus
	isAnonymous: boolean
	/** Whether the target is hidden until review. */
	isHidden: boolean
	excerpt: string
	/** These three describe the reports since the case was last opened. */
	reasons: ReportReason[]
	reportCount: number
	openedAt: number
}

export interface ReportedAuthor {
	id: string
	name: string
	email: string
}

export interface ReportView extends Pick<Report, 'id' | 'reason' | 'note' | 'createdAt'> {
	isOwnReport: boolean
}

/** One version of the content, with the reports that were filed against it. */
export interface ReportedVersion extends Pick<ReportSnapshot, 'title' | 'text' | 'isVerified'> {
	id: string
	imageUrls: string[]
	reports: ReportView[]
}

export interface ReportCaseDetail extends ReportCaseSummary {
	/** Null for anonymous content, and when the author is unknown or deleted. */
	author: ReportedAuthor | null
	canBanAuthor: boolean
	canResolveAuthor: boolean
	/** When a ban issued from this case ends. */
	authorBannedUntil: number | null
	/** Newest first. */
	versions: ReportedVersion[]
}
