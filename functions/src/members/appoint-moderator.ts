import { ApiError } from '@core/api/api-error'
import { OPERATOR_ID } from '@core/members/audit-log'
import type { AuditEntry } from '@core/moderation/audit-entry'

import { type UserStore, findOrCreateUserRecord } from '../account/find-or-create-user'

/** For an operator with project credentials. The address needs no account yet. */
export async function appointModerator(store: UserStore, email: string): Promise<void> {
	const { firestore } = store
	const { id, accountStatus, isModerator } = await findOrCreateUserRecord(store, {
		email,
		language: 'ko'
	})
	if (accountStatus !== 'active') {
		throw new ApiError(
			'conflict',
			`userId=${id} has accountStatus=${accountStatus}; expected active`
		)
	}
	if (isModerator) return

	const entry: Omit<AuditEntry, 'id'> = {
		moderatorId: OPERATOR_ID,
		action: 'grantModeratorRights',
		targetType: 'users',
		targetId: id,
		reason: null,
		subjectUserId: id,
		createdAt: store.getTime()
	}
	await firestore
		.batch()
		.update(firestore.doc(`users/${id}`), { isModerator: true })
		.create(firestore.collection('auditLogs').doc(), entry)
		.commit()
}
