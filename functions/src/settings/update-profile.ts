import type { User } from '@core/account/user'
import type { ApiInput } from '@core/api/operations'

import { readProfileDetails, writeProfile } from '../directory/profile-store'
import { prepareUploadAttachment } from '../media/upload-attachment'
import { deleteUploads, releaseUploads } from '../media/upload-removal'
import type { RequestContext } from '../platform/context'
import { getRecord } from '../platform/documents'

function listUnlessEqual(path: string | null, otherPath: string | null): string[] {
	return path === null || path === otherPath ? [] : [path]
}

export async function updateProfile(
	context: RequestContext,
	details: ApiInput<'updateProfile'>
): Promise<void> {
	const { caller, firestore } = context
	const removedPaths = await firestore.runTransaction(async transaction => {
		const [user, previousDetails] = await Promise.all([
			getRecord<User>(firestore.doc(`users/${caller.id}`), transaction),
			readProfileDetails(firestore, transaction, caller.id)
		])
		const attachUploads = await prepareUploadAttachment(
			context,
			'avatar',
			listUnlessEqual(details.photoPath, previousDetails.photoPath)
		)
		const previousPaths = listUnlessEqual(previousDetails.photoPath, details.photoPath)

		attachUploads(transaction)
		releaseUploads(context, transaction, previousPaths)
		writeProfile(firestore, transaction, user, details)
		return previousPaths
	})
	await deleteUploads(context, removedPaths)
}
