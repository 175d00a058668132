import type { ApiInput } from '@core/api/operations'
import type { Credential } from '@core/credentials/credential'

import { setVerifiedClaim } from '../account/auth-user'
import { writeCredentialDecision } from '../credentials/write-credential-decision'
import { closeRecruiterPostings } from '../jobs/close-recruiter-postings'
import { withdrawOpenApplications } from '../jobs/withdraw-open-applications'
import { deleteUploads } from '../media/upload-removal'
import type { RequestContext } from '../platform/context'
import { listRecords } from '../platform/documents'
import { commitMemberChange } from './commit-member-change'
import { VERIFICATION_REVOKED_MAIL, appendReason } from './member-mail'

export async function revokeVerification(
	context: RequestContext,
	{ userId, reason }: ApiInput<'revokeVerification'>
): Promise<void> {
	const { firestore } = context
	let imagePaths: string[] = []

	await commitMemberChange(context, {
		userId,
		reason,
		action: 'revokeVerification',
		fields: {
			verification: 'rejected',
			rejectReason: reason,
			isRecruiter: false,
			recruiterHospitalName: null
		},
		mail: appendReason(VERIFICATION_REVOKED_MAIL, reason),
		// An approved credential would mark the number's real holder as a duplicate, and a pending
		// one would block the resubmission.
		async writeRelatedRecords(transaction) {
			const credentials = await listRecords<Credential>(
				firestore.collection('credentials').where('userId', '==', userId),
				transaction
			)
			imagePaths = credentials
				.filter(({ decision }) => decision !== 'rejected')
				.flatMap(credential =>
					writeCredentialDecision(context, transaction, credential, {
						decision: 'rejected',
						rejectReason: reason
					})
				)
			transaction.update(firestore.doc(`users/${userId}`), {
				'latestCredential.decision': 'rejected'
			})
		}
	})
	await Promise.all([
		setVerifiedClaim(context, userId, false),
		closeRecruiterPostings(context, userId),
		withdrawOpenApplications(context, userId),
		deleteUploads(context, imagePaths)
	])
}
