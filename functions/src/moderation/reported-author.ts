import type { Firestore } from 'firebase-admin/firestore'

import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import type { ReportedAuthor } from '@core/moderation/report'

import type { RequestContext } from '../platform/context'
import { findRecord, getRecord } from '../platform/documents'
import { appendAuditEntry } from './audit-log'
import { type ReportCase, canResolveAuthor, getCaseReference } from './report-case'

export async function findAuthor(
	firestore: Firestore,
	authorId: string | null
): Promise<ReportedAuthor | null> {
	const user =
		authorId === null ? null : await findRecord<User>(firestore.doc(`users/${authorId}`))
	return user && { id: user.id, name: user.name, email: user.email }
}

export async function resolveAuthor(
	context: RequestContext,
	{ caseId, reason }: ApiInput<'resolveAuthor'>
): Promise<ReportedAuthor> {
	const { caller, firestore } = context
	const caseReference = getCaseReference(firestore, caseId)
	const reportCase = await getRecord<ReportCase>(caseReference)
	if (!canResolveAuthor(reportCase, caller.id)) {
		throw new ApiError(
			'author-not-resolvable',
			`caseId=${caseId} has no open report on anonymous content by another member`
		)
	}

	// The entry is committed before anything is revealed. It names the case, never the author.
	const batch = firestore.batch()
	appendAuditEntry(context, batch, { action: 'resolveAuthor', target: caseReference, reason })
	await batch.commit()

	const author = await findAuthor(firestore, reportCase.authorId)
	if (!author)
		throw new ApiError('author-unknown', `The author of caseId=${caseId} has no account`)
	return author
}
