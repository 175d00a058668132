import type { Firestore, Transaction } from 'firebase-admin/firestore'

import { type User, createUserRecord } from '@core/account/user'
import { createId } from '@core/id'

import type { ServerContext } from '../platform/context'
import { listRecords } from '../platform/documents'
import { ensureAuthUser } from './auth-user'

export type UserStore = Pick<ServerContext, 'firestore' | 'getTime'>

/** `email` must be normalised by `emailSchema`. */
type SignInIdentity = Pick<User, 'email' | 'language'>

export async function findUserByEmail(
	firestore: Firestore,
	transaction: Transaction,
	email: string
): Promise<User | null> {
	const [user] = await listRecords<User>(
		firestore.collection('users').where('email', '==', email).limit(1),
		transaction
	)
	return user ?? null
}

export function findOrCreateUserRecord(
	{ firestore, getTime }: UserStore,
	identity: SignInIdentity
): Promise<User> {
	return firestore.runTransaction(async transaction => {
		const existingUser = await findUserByEmail(firestore, transaction, identity.email)
		if (existingUser) return existingUser

		const newUser = createUserRecord({ ...identity, id: createId(), createdAt: getTime() })
		transaction.create(firestore.doc(`users/${newUser.id}`), newUser)
		return newUser
	})
}

export async function findOrCreateUser(
	context: ServerContext,
	identity: SignInIdentity
): Promise<User> {
	const user = await findOrCreateUserRecord(context, identity)
	await ensureAuthUser(context, user.id)
	return user
}
