import type { User } from '@core/account/user'

import type { ServerContext } from '../platform/context'
import { getRecord } from '../platform/documents'

/** Returns a custom token whose `sessionNumber` claim exceeds that of every earlier sign-in. */
export async function createSessionToken(
	{ auth, firestore }: ServerContext,
	userId: string
): Promise<string> {
	const reference = firestore.doc(`users/${userId}`)
	const sessionNumber = await firestore.runTransaction(async transaction => {
		const user = await getRecord<User>(reference, transaction)
		const lastSessionNumber = user.lastSessionNumber + 1
		transaction.update(reference, { lastSessionNumber })
		return lastSessionNumber
	})
	return auth.createCustomToken(userId, { sessionNumber })
}
