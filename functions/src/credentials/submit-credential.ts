import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import {
	CREDENTIAL_KINDS,
	type Credential,
	type CredentialSummary
} from '@core/credentials/credential'
import { getUserSearchTerms } from '@core/members/user-search'

import { prepareUploadAttachment } from '../media/upload-attachment'
import type { RequestContext } from '../platform/context'
import { findRecord, getRecord } from '../platform/documents'
import { getCredentialImagePaths } from './credential-images'

function assertCanSubmit(user: User): void {
	if (user.role === 'staff')
		throw new ApiError('permission-denied', 'role=staff has no credential')
	if (user.publicKey === null)
		throw new ApiError('device-not-registered', 'registerDevice must precede submitCredential')
	if (user.latestCredential?.decision === null) {
		throw new ApiError(
			'credential-already-pending',
			`credentialId=${user.latestCredential.id} awaits a decision`
		)
	}
}

/** A verified member keeps their current identity until the new credential is approved. */
function getApplicantChanges(
	user: User,
	{ name, role, specialty, school }: CredentialSummary
): Partial<User> {
	if (user.verification === 'verified') return {}
	const searchTerms = getUserSearchTerms({ name, email: user.email })
	return { name, searchTerms, role, specialty, school, verification: 'pending' }
}

export function submitCredential(
	context: RequestContext,
	input: ApiInput<'submitCredential'>
): Promise<void> {
	const { caller, firestore } = context
	const { credentialId, details, imagePath, certificateImagePath, termsVersion } = input
	const userReference = firestore.doc(`users/${caller.id}`)
	const credentialReference = firestore.doc(`credentials/${credentialId}`)

	return firestore.runTransaction(async transaction => {
		const [user, existingCredential] = await Promise.all([
			getRecord<User>(userReference, transaction),
			findRecord<Credential>(credentialReference, transaction)
		])
		if (existingCredential?.userId === caller.id) return
		if (existingCredential)
			throw new ApiError('conflict', `credentialId=${credentialId} is in use`)
		assertCanSubmit(user)
		const attachUploads = await prepareUploadAttachment(
			context,
			'credential',
			getCredentialImagePaths(input)
		)

		const summary: CredentialSummary = {
			...details,
			id: credentialId,
			kind: CREDENTIAL_KINDS[details.role],
			submissionNumber: (user.latestCredential?.submissionNumber ?? 0) + 1,
			submittedAt: context.getTime(),
			decision: null
		}
		const credential: Credential = {
			...summary,
			userId: caller.id,
			imagePath,
			certificateImagePath,
			rejectReason: null,
			reviewedBy: null,
			reviewedAt: null
		}

		attachUploads(transaction)
		transaction.create(credentialReference, credential)
		transaction.update(userReference, {
			...getApplicantChanges(user, summary),
			latestCredential: summary,
			rejectReason: null,
			termsAcceptance: { version: termsVersion, acceptedAt: summary.submittedAt }
		})
	})
}
