import type { Transaction } from 'firebase-admin/firestore'

import type { Credential } from '@core/credentials/credential'

import { releaseUploads } from '../media/upload-removal'
import type { RequestContext } from '../platform/context'
import { getCredentialImagePaths } from './credential-images'

/** Returns the paths of the photos, which the caller deletes after the commit. */
export function writeCredentialDecision(
	context: RequestContext,
	transaction: Transaction,
	credential: Credential,
	outcome: Pick<Credential, 'decision' | 'rejectReason'>
): string[] {
	const imagePaths = getCredentialImagePaths(credential)
	releaseUploads(context, transaction, imagePaths)
	transaction.update(context.firestore.doc(`credentials/${credential.id}`), {
		...outcome,
		reviewedBy: context.caller.id,
		reviewedAt: context.getTime(),
		imagePath: null,
		certificateImagePath: null
	})
	return imagePaths
}
