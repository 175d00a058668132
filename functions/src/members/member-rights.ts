import type { ApiInput } from '@core/api/operations'
import type { RecruiterRequest } from '@core/jobs/recruiter-request'

import { closeRecruiterPostings } from '../jobs/close-recruiter-postings'
import { RECRUITER_APPROVAL_MAIL } from '../jobs/jobs-mail'
import { syncHospitalSpelling } from '../jobs/sync-hospital-spelling'
import type { RequestContext } from '../platform/context'
import { commitMemberChange } from './commit-member-change'
import {
	MODERATOR_GRANTED_MAIL,
	MODERATOR_REVOKED_MAIL,
	RECRUITER_REVOKED_MAIL,
	appendReason
} from './member-mail'

export async function grantRecruiterRights(
	context: RequestContext,
	{ userId, hospitalName }: ApiInput<'grantRecruiterRights'>
): Promise<void> {
	await commitMemberChange(context, {
		userId,
		action: 'grantRecruiterRights',
		fields: { isRecruiter: true, recruiterHospitalName: hospitalName },
		mail: RECRUITER_APPROVAL_MAIL,
		// A pending request could otherwise leave the queue only by being declined.
		async writeRelatedRecords(transaction) {
			const pendingRequests = await transaction.get(
				context.firestore
					.collection('recruiterRequests')
					.where('userId', '==', userId)
					.where('status', '==', 'pending')
			)
			const approval: Partial<RecruiterRequest> = {
				status: 'approved',
				hospitalName,
				reviewedAt: context.getTime()
			}
			for (const request of pendingRequests.docs) transaction.update(request.ref, approval)
		}
	})
	await syncHospitalSpelling(context, userId)
}

export async function revokeRecruiterRights(
	context: RequestContext,
	input: ApiInput<'revokeRecruiterRights'>
): Promise<void> {
	await commitMemberChange(context, {
		...input,
		action: 'revokeRecruiterRights',
		fields: { isRecruiter: false, recruiterHospitalName: null },
		mail: appendReason(RECRUITER_REVOKED_MAIL, input.reason)
	})
	await closeRecruiterPostings(context, input.userId)
}

export function grantModeratorRights(
	context: RequestContext,
	{ userId }: ApiInput<'grantModeratorRights'>
): Promise<void> {
	return commitMemberChange(context, {
		userId,
		action: 'grantModeratorRights',
		fields: { isModerator: true },
		mail: MODERATOR_GRANTED_MAIL
	})
}

export function revokeModeratorRights(
	context: RequestContext,
	{ userId }: ApiInput<'revokeModeratorRights'>
): Promise<void> {
	return commitMemberChange(context, {
		userId,
		action: 'revokeModeratorRights',
		fields: { isModerator: false },
		mail: MODERATOR_REVOKED_MAIL
	})
}
