import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { type Page, cursorSchema } from '../api/page'
import { idSchema } from '../id'
import { LIMITS } from '../limits'
import { MAX_CIPHERTEXT_LENGTH } from '../messaging/envelope'
import { createTextSchema, reasonSchema } from '../text/text.schema'
import type { ModerationOverview } from './moderation-overview'
import {
	BAN_DAY_COUNTS,
	REPORT_REASONS,
	REPORT_STATUSES,
	type ReportCaseDetail,
	type ReportCaseSummary,
	type ReportedAuthor,
	reportTargetSchema
} from './report'

export const reportDetailsSchema = z.object({
	reason: z.enum(REPORT_REASONS),
	note: createTextSchema({ min: 0, max: LIMITS.reasonLength })
})

const caseSchema = z.object({ caseId: idSchema })

export const moderationContract = {
	/** The handler applies the rate limit, since a report is identified by its target and reporter. */
	createReport: {
		access: 'member',
		input: reportDetailsSchema.extend({
			target: reportTargetSchema,
			/** For a message: its base64 plaintext envelope. */
			revealedEnvelope: z.base64().max(MAX_CIPHERTEXT_LENGTH).nullable().default(null)
		}),
		output: z.custom<{ isDuplicate: boolean }>()
	},
	getModerationOverview: {
		access: 'moderator',
		input: z.object({}),
		output: z.custom<ModerationOverview>()
	},
	/** Open cases come privacy first, then oldest first. Closed cases come newest first. */
	listReportCases: {
		access: 'moderator',
		input: z.object({ status: z.enum(REPORT_STATUSES), cursor: cursorSchema }),
		output: z.custom<Page<ReportCaseSummary>>()
	},
	getReportCase: { access: 'moderator', input: caseSchema, output: z.custom<ReportCaseDetail>() },
	/** Also restores a hidden post. */
	dismissReports: { access: 'moderator', input: caseSchema, output: z.void() },
	removeReportedContent: { access: 'moderator', input: caseSchema, output: z.void() },
	/** Leaves the case open, so that the content still gets its own decision. */
	banAuthor: {
		access: 'moderator',
		input: caseSchema.extend({ dayCount: z.literal(BAN_DAY_COUNTS) }),
		output: z.void()
	},
	resolveAuthor: {
		access: 'moderator',
		input: caseSchema.extend({ reason: reasonSchema }),
		output: z.custom<ReportedAuthor>()
	}
} satisfies DomainContract
