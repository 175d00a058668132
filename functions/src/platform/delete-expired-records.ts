import { LIMITS } from '@core/limits'

import type { ServerContext } from './context'
import { deleteMatches } from './documents'

const EXPIRING_COLLECTIONS = ['signInCodes', 'rateLimits', 'postingBans']

export async function deleteExpiredRecords(context: ServerContext): Promise<void> {
	const { firestore } = context
	const now = context.getTime()
	await Promise.all([
		...EXPIRING_COLLECTIONS.map(name =>
			deleteMatches(firestore.collection(name).where('expiresAt', '<', now))
		),
		deleteMatches(
			firestore
				.collectionGroup('notifications')
				.where('createdAt', '<', now - LIMITS.notificationLifetimeMs)
		)
	])
}
