import type { jobsContract } from '@core/jobs/jobs.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { setApplicationStatus, withdrawApplication } from './application-status'
import { closePosting, deletePostingDraft, publishPosting, savePostingDraft } from './edit-posting'
import { getRecruiterPosting, listRecruiterPostings } from './recruiter-postings'
import { getOwnRecruiterRequest, requestRecruiterRights } from './request-recruiter-rights'
import {
	approveRecruiterRequest,
	declineRecruiterRequest,
	listRecruiterRequests
} from './review-recruiter-request'
import { acceptStaffTerms, inviteStaff, listStaff } from './staff'
import { submitApplication } from './submit-application'

export const jobsHandlers: DomainHandlers<typeof jobsContract> = {
	submitApplication,
	withdrawApplication,
	listRecruiterPostings,
	getRecruiterPosting,
	savePostingDraft,
	deletePostingDraft,
	publishPosting,
	closePosting,
	setApplicationStatus,
	requestRecruiterRights,
	getOwnRecruiterRequest,
	listRecruiterRequests,
	approveRecruiterRequest,
	declineRecruiterRequest,
	inviteStaff,
	acceptStaffTerms,
	listStaff
}
