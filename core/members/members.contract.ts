import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { type Page, cursorSchema } from '../api/page'
import { idSchema } from '../id'
import { LIMITS } from '../limits'
import { createLineSchema, reasonSchema } from '../text/text.schema'
import { type AuditEntryView, auditFiltersSchema } from './audit-log'
import { MEMBER_FILTERS, type MemberDetail, type MemberSummary, type UserIdentity } from './member'
import { emailChangeSchema, pointAdjustmentSchema, recruiterGrantSchema } from './member.schema'

const userKeySchema = z.object({ userId: idSchema })
const userWithReasonSchema = userKeySchema.extend({ reason: reasonSchema })

export const membersContract = {
	getCurrentModerator: {
		access: 'moderator',
		input: z.object({}),
		output: z.custom<UserIdentity>()
	},
	/** Newest account first. An empty `query` matches every account. */
	searchMembers: {
		access: 'moderator',
		input: z.object({
			query: createLineSchema({ min: 0, max: LIMITS.emailLength }),
			filter: z.enum(MEMBER_FILTERS),
			cursor: cursorSchema
		}),
		output: z.custom<Page<MemberSummary>>()
	},
	getMemberDetail: {
		access: 'moderator',
		input: userKeySchema,
		output: z.custom<MemberDetail>()
	},
	/** Also closes a recruiter's postings, which restoring the account does not reopen. */
	suspendMember: { access: 'moderator', input: userWithReasonSchema, output: z.void() },
	restoreMember: { access: 'moderator', input: userKeySchema, output: z.void() },
	/** Rejects every credential of the member, who can then submit a new one. */
	revokeVerification: { access: 'moderator', input: userWithReasonSchema, output: z.void() },
	/** Also ends every sign-in of the account. */
	changeMemberEmail: {
		access: 'moderator',
		input: userKeySchema.extend(emailChangeSchema.shape),
		output: z.void()
	},
	grantRecruiterRights: {
		access: 'moderator',
		input: userKeySchema.extend(recruiterGrantSchema.shape),
		output: z.void()
	},
	revokeRecruiterRights: { access: 'moderator', input: userWithReasonSchema, output: z.void() },
	grantModeratorRights: { access: 'moderator', input: userKeySchema, output: z.void() },
	revokeModeratorRights: { access: 'moderator', input: userKeySchema, output: z.void() },
	adjustMemberPoints: {
		access: 'moderator',
		input: pointAdjustmentSchema.extend({ userId: idSchema, entryId: idSchema }),
		output: z.void()
	},
	/** Newest first. */
	listAuditEntries: {
		access: 'moderator',
		input: auditFiltersSchema.extend({ cursor: cursorSchema }),
		output: z.custom<Page<AuditEntryView>>()
	}
} satisfies DomainContract
