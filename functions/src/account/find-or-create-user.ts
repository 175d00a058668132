import { type User, createUserRecord } from '@core/account/user'
import { createId } from '@core/id'

import type { ServerContext } from '../platform/context'
import { listRecords } from '../platform/documents'
import { ensureAuthUser } from './auth-user'

/** `identity.email` must be normalised by `emailSchema`. */
export async function findOrCreateUser(
	context: ServerContext,
	identity: Pick<User, 'email' | 'language'>
): Promise<User> {
	const users = context.firestore.collection('users')
	const user = await context.firestore.runTransaction(async transaction => {
		const [existingUser] = await listRecords<User>(
			users.where('email', '==', identity.email).limit(1),
			transaction
		)
		if (existingUser) return existingUser

		const newUser = createUserRecord({
			...identity,
			id: createId(),
			createdAt: context.getTime()
		})
		transaction.create(users.doc(newUser.id), newUser)
		return newUser
	})
	await ensureAuthUser(context, user.id)
	return user
}
