import type { Transaction } from 'firebase-admin/firestore'

import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import type { Credential, CredentialDecision } from '@core/credentials/credential'
import { getUserSearchTerms } from '@core/members/user-search'

import { setVerifiedClaim } from '../account/auth-user'
import { readProfileDetails, writeProfile } from '../directory/profile-store'
import { closeRecruiterPostings } from '../jobs/close-recruiter-postings'
import { deleteUploads } from '../media/upload-removal'
import { appendAuditEntry } from '../moderation/audit-log'
import { sendPushAndMail } from '../notifications/send-push-and-mail'
import type { LocalizedMail } from '../notifications/send-user-mail'
import type { RequestContext } from '../platform/context'
import { getRecord } from '../platform/documents'
import { APPROVAL_MAIL, composeRejectionMail } from './decision-mail'
import { writeCredentialDecision } from './write-credential-decision'

interface DecisionRequest {
	credentialId: string
	decision: CredentialDecision
	rejectReason: string | null
	mail: LocalizedMail
}

function getUserChanges(
	user: User,
	credential: Credential,
	decision: CredentialDecision
): Partial<User> {
	const { name, role, specialty, school } = credential
	if (decision === 'approved') {
		const searchTerms = getUserSearchTerms({ name, email: user.email })
		return {
			name,
			searchTerms,
			role,
			specialty,
			school,
			verification: 'verified',
			...(role === 'student' && { isRecruiter: false, recruiterHospitalName: null })
		}
	}
	// A member whose new credential is rejected stays verified under the previous one.
	return user.verification === 'verified' ? {} : { verification: 'rejected' }
}

/** `isRetry` means that the caller has already made the same decision, as after a lost response. */
async function commitDecision(
	context: RequestContext,
	transaction: Transaction,
	{ credentialId, decision, rejectReason }: DecisionRequest
): Promise<{ user: User; imagePaths: string[]; isRetry: boolean }> {
	const { caller, firestore } = context
	const credentialReference = firestore.doc(`credentials/${credentialId}`)
	const credential = await getRecord<Credential>(credentialReference, transaction)
	const userReference = firestore.doc(`users/${credential.userId}`)
	const user = await getRecord<User>(userReference, transaction)
	if (credential.decision === decision && credential.reviewedBy === caller.id)
		return { user, imagePaths: [], isRetry: true }
	if (credential.decision !== null) {
		throw new ApiError(
			'credential-already-decided',
			`credentialId=${credentialId} has decision=${credential.decision}`
		)
	}

	const userChanges = getUserChanges(user, credential, decision)
	if (decision === 'approved') {
		// The claim grants nothing without the record, so setting it first is safe if the commit fails.
		await setVerifiedClaim(context, user.id, true)
		const details = await readProfileDetails(firestore, transaction, user.id)
		writeProfile(
			firestore,
			transaction,
			{ ...user, ...userChanges },
			{ ...details, affiliation: credential.affiliation }
		)
	}

	const imagePaths = writeCredentialDecision(context, transaction, credential, {
		decision,
		rejectReason
	})
	transaction.update(userReference, {
		...userChanges,
		rejectReason,
		'latestCredential.decision': decision
	})
	appendAuditEntry(context, transaction, {
		action: decision === 'approved' ? 'approveCredential' : 'rejectCredential',
		target: credentialReference,
		reason: rejectReason,
		subjectUserId: user.id
	})
	return { user: { ...user, ...userChanges }, imagePaths, isRetry: false }
}

async function decideCredential(context: RequestContext, request: DecisionRequest): Promise<void> {
	const { user, imagePaths, isRetry } = await context.firestore.runTransaction(transaction =>
		commitDecision(context, transaction, request)
	)
	const isApprovedStudent = request.decision === 'approved' && user.role === 'student'

	await Promise.all([
		// A student has no recruiter rights. A retry repeats this step, which may have failed.
		isApprovedStudent && closeRecruiterPostings(context, user.id),
		deleteUploads(context, imagePaths),
		!isRetry &&
			sendPushAndMail(context, user, {
				kind: 'credentialDecision',
				targetId: request.credentialId,
				mail: request.mail
			})
	])
}

export function approveCredential(
	context: RequestContext,
	{ credentialId }: ApiInput<'approveCredential'>
): Promise<void> {
	return decideCredential(context, {
		credentialId,
		decision: 'approved',
		rejectReason: null,
		mail: APPROVAL_MAIL
	})
}

export function rejectCredential(
	context: RequestContext,
	{ credentialId, reason }: ApiInput<'rejectCredential'>
): Promise<void> {
	return decideCredential(context, {
		credentialId,
		decision: 'rejected',
		rejectReason: reason,
		mail: composeRejectionMail(reason)
	})
}
