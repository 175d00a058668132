import type { ServerContext } from '../platform/context'
import { deleteMatches } from '../platform/documents'
import { deleteAuthUser } from './auth-user'

/** Keeps `profiles/{uid}/publicKeys`, which colleagues need for their history, and `users/{uid}`, which the caller deletes last. */
export async function eraseAccountData(context: ServerContext, userId: string): Promise<void> {
	const { firestore } = context
	const subcollections = await firestore.doc(`users/${userId}`).listCollections()

	await Promise.all([
		...subcollections.map(deleteMatches),
		deleteMatches(firestore.collection('credentials').where('userId', '==', userId)),
		firestore.doc(`profiles/${userId}`).delete(),
		firestore.doc(`hiddenProfiles/${userId}`).delete(),
		deleteAuthUser(context, userId)
	])
}
