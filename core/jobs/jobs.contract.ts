import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { type Page, cursorSchema } from '../api/page'
import { idSchema } from '../id'
import { reasonSchema } from '../text/text.schema'
import { statusChangeSchema } from './application'
import { POSTING_STATUSES, type RecruiterPosting } from './posting'
import { postingDetailsSchema, postingDraftSchema } from './posting.schema'
import {
	RECRUITER_REQUEST_STATUSES,
	type RecruiterRequest,
	recruiterRequestDetailsSchema
} from './recruiter-request'
import { type StaffSummary, staffInvitationSchema } from './staff'

const postingKeySchema = z.object({ postingId: idSchema })
const requestKeySchema = z.object({ requestId: idSchema })

export const jobsContract = {
	/** Sends a snapshot of the caller's stored resume. */
	submitApplication: { access: 'member', input: postingKeySchema, output: z.void() },
	withdrawApplication: { access: 'member', input: postingKeySchema, output: z.void() },

	/** The caller's postings for their hospital, most recently changed first. `status: null` lists all. */
	listRecruiterPostings: {
		access: 'recruiter',
		input: z.object({ status: z.enum(POSTING_STATUSES).nullable(), cursor: cursorSchema }),
		output: z.custom<Page<RecruiterPosting>>()
	},
	getRecruiterPosting: {
		access: 'recruiter',
		input: postingKeySchema,
		output: z.custom<RecruiterPosting>()
	},
	savePostingDraft: {
		access: 'recruiter',
		input: postingKeySchema.extend({ draft: postingDraftSchema }),
		output: z.void()
	},
	deletePostingDraft: { access: 'recruiter', input: postingKeySchema, output: z.void() },
	/** Opens a new posting or a draft with `details`, or replaces the details of an open posting. */
	publishPosting: {
		access: 'recruiter',
		input: postingKeySchema.extend({ details: postingDetailsSchema }),
		output: z.void()
	},
	closePosting: { access: 'recruiter', input: postingKeySchema, output: z.void() },
	setApplicationStatus: {
		access: 'recruiter',
		input: statusChangeSchema.extend({ postingId: idSchema, applicantId: idSchema }),
		output: z.void()
	},

	requestRecruiterRights: {
		access: 'member',
		input: recruiterRequestDetailsSchema.extend(requestKeySchema.shape),
		output: z.void()
	},
	/** The caller's latest request. */
	getOwnRecruiterRequest: {
		access: 'member',
		input: z.object({}),
		output: z.custom<{ request: RecruiterRequest | null }>()
	},
	/** Pending requests come oldest first, and decided ones newest first. */
	listRecruiterRequests: {
		access: 'moderator',
		input: z.object({ status: z.enum(RECRUITER_REQUEST_STATUSES), cursor: cursorSchema }),
		output: z.custom<Page<RecruiterRequest>>()
	},
	approveRecruiterRequest: { access: 'moderator', input: requestKeySchema, output: z.void() },
	declineRecruiterRequest: {
		access: 'moderator',
		input: requestKeySchema.extend({ reason: reasonSchema }),
		output: z.void()
	},
	/** Inviting a staff account again restores its rights and sends the e-mail again. */
	inviteStaff: {
		access: 'moderator',
		input: staffInvitationSchema,
		output: z.custom<{ userId: string }>()
	},
	/** `termsVersion` is the date of the terms and privacy notice that the caller accepted. */
	acceptStaffTerms: {
		access: 'active',
		input: z.object({ termsVersion: z.iso.date() }),
		output: z.void()
	},
	/** Newest first. */
	listStaff: {
		access: 'moderator',
		input: z.object({ cursor: cursorSchema }),
		output: z.custom<Page<StaffSummary>>()
	}
} satisfies DomainContract
