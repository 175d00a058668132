import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import { getUserSearchTerms } from '@core/members/user-search'

import { findUserByEmail } from '../account/find-or-create-user'
import type { RequestContext } from '../platform/context'
import { commitMemberChange } from './commit-member-change'
import { EMAIL_CHANGED_MAIL } from './member-mail'

export function changeMemberEmail(
	context: RequestContext,
	{ email, ...input }: ApiInput<'changeMemberEmail'>
): Promise<void> {
	const { firestore } = context
	return commitMemberChange(context, {
		...input,
		action: 'changeMemberEmail',
		fields: { email },
		mail: EMAIL_CHANGED_MAIL,
		async writeRelatedRecords(transaction, { id, name, lastSessionNumber }) {
			const owner = await findUserByEmail(firestore, transaction, email)
			if (owner)
				throw new ApiError('email-in-use', `The address belongs to userId=${owner.id}`)

			transaction.update(firestore.doc(`users/${id}`), {
				searchTerms: getUserSearchTerms({ name, email }),
				// Whoever controls the previous address may be signed in.
				minSessionNumber: lastSessionNumber + 1
			})
		}
	})
}
