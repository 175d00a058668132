import type { User } from '@core/account/user'
import type { ApiInput } from '@core/api/operations'

import { appendAuditEntry } from '../moderation/audit-log'
import { assertSameRequest } from '../platform/assert-same-request'
import type { RequestContext } from '../platform/context'
import { getRecord } from '../platform/documents'
import { applyPointChange } from '../points/apply-point-change'
import { assertActionAvailable } from './member-actions'

export function adjustMemberPoints(
	context: RequestContext,
	input: ApiInput<'adjustMemberPoints'>
): Promise<void> {
	const action = 'adjustMemberPoints'
	const target = context.firestore.doc(`users/${input.userId}`)

	return context.firestore.runTransaction(async transaction => {
		assertActionAvailable(action, await getRecord<User>(target, transaction))
		const { entry, isRetry } = await applyPointChange(context, transaction, {
			...input,
			kind: 'adjustment'
		})
		if (isRetry) return assertSameRequest(entry, { delta: input.delta, reason: input.reason })
		appendAuditEntry(context, transaction, {
			action,
			target,
			reason: input.reason,
			subjectUserId: input.userId
		})
	})
}
