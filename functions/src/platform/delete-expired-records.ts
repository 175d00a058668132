import { LIMITS } from '@core/limits'

import type { ServerContext } from './context'
import { deleteMatches } from './documents'

export async function deleteExpiredRecords(context: ServerContext): Promise<void> {
	const { firestore } = context
	const now = context.getTime()
	await Promise.all([
		deleteMatches(firestore.collection('signInCodes').where('expiresAt', '<', now)),
		deleteMatches(firestore.collection('rateLimits').where('expiresAt', '<', now)),
		deleteMatches(
			firestore
				.collectionGroup('notifications')
				.where('createdAt', '<', now - LIMITS.notificationLifetimeMs)
		)
	])
}
