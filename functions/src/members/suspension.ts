import type { ApiInput } from '@core/api/operations'

import { closeRecruiterPostings } from '../jobs/close-recruiter-postings'
import type { RequestContext } from '../platform/context'
import { commitMemberChange } from './commit-member-change'
import { RESTORATION_MAIL, SUSPENSION_MAIL, appendReason } from './member-mail'

export async function suspendMember(
	context: RequestContext,
	input: ApiInput<'suspendMember'>
): Promise<void> {
	await commitMemberChange(context, {
		...input,
		action: 'suspendMember',
		fields: { accountStatus: 'suspended' },
		mail: appendReason(SUSPENSION_MAIL, input.reason)
	})
	await closeRecruiterPostings(context, input.userId)
}

export function restoreMember(
	context: RequestContext,
	{ userId }: ApiInput<'restoreMember'>
): Promise<void> {
	return commitMemberChange(context, {
		userId,
		action: 'restoreMember',
		fields: { accountStatus: 'active' },
		mail: RESTORATION_MAIL
	})
}
