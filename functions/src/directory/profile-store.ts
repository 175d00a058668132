import type { Firestore, Transaction } from 'firebase-admin/firestore'

import { isMember } from '@core/account/access'
import type { User } from '@core/account/user'
import type { Profile } from '@core/directory/profile'

import { deleteUploads, releaseUploads } from '../media/upload-removal'
import type { ServerContext } from '../platform/context'
import { findRecord } from '../platform/documents'
import { type ProfileDetails, buildProfile } from './build-profile'

// A profile is in `profiles` while its owner is an active member. During a suspension or a pending
// deletion its details wait in `hiddenProfiles`, which no client reads.

const EMPTY_DETAILS: ProfileDetails = { affiliation: '', biography: '', photoPath: null }

export async function readProfileDetails(
	firestore: Firestore,
	transaction: Transaction,
	userId: string
): Promise<ProfileDetails> {
	const [profile, hiddenDetails] = await Promise.all([
		findRecord<Profile>(firestore.doc(`profiles/${userId}`), transaction),
		findRecord<ProfileDetails>(firestore.doc(`hiddenProfiles/${userId}`), transaction)
	])
	const { affiliation, biography, photoPath } = profile ?? hiddenDetails ?? EMPTY_DETAILS
	return { affiliation, biography, photoPath }
}

/** Publishes or hides the profile to match `user`, the record as `transaction` will commit it. */
export function writeProfile(
	firestore: Firestore,
	transaction: Transaction,
	user: User,
	details: ProfileDetails
): void {
	const publishedReference = firestore.doc(`profiles/${user.id}`)
	const hiddenReference = firestore.doc(`hiddenProfiles/${user.id}`)
	if (isMember(user))
		transaction.set(publishedReference, buildProfile(user, details)).delete(hiddenReference)
	else transaction.set(hiddenReference, details).delete(publishedReference)
}

export async function clearProfileDetails(context: ServerContext, userId: string): Promise<void> {
	const { firestore } = context
	const photoPaths = await firestore.runTransaction(async transaction => {
		const user = await findRecord<User>(firestore.doc(`users/${userId}`), transaction)
		if (!user) return []

		const { photoPath } = await readProfileDetails(firestore, transaction, userId)
		const paths = photoPath ? [photoPath] : []
		writeProfile(firestore, transaction, user, EMPTY_DETAILS)
		releaseUploads(context, transaction, paths)
		return paths
	})
	await deleteUploads(context, photoPaths)
}
