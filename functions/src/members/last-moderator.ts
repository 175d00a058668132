import type { Firestore, Transaction } from 'firebase-admin/firestore'

import { hasModeratorRights } from '@core/account/access'
import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'

import { listRecords } from '../platform/documents'

/** Call it in the transaction that ends `user`'s rights, so that two moderators cannot remove each other. */
export async function assertNotLastModerator(
	firestore: Firestore,
	transaction: Transaction,
	user: User
): Promise<void> {
	if (!hasModeratorRights(user)) return

	const moderators = await listRecords<User>(
		firestore.collection('users').where('isModerator', '==', true),
		transaction
	)
	if (!moderators.some(other => other.id !== user.id && hasModeratorRights(other))) {
		throw new ApiError('last-moderator', `userId=${user.id} is the only active moderator`)
	}
}
