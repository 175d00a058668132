import type { Transaction } from 'firebase-admin/firestore'

import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { RecruiterRequest } from '@core/jobs/recruiter-request'

import { appendAuditEntry } from '../moderation/audit-log'
import type { LocalizedMail } from '../notifications/send-user-mail'
import type { RequestContext } from '../platform/context'
import { getRecord, readPage } from '../platform/documents'
import { RECRUITER_APPROVAL_MAIL, composeRecruiterDeclineMail } from './jobs-mail'
import { notifyUser } from './notify-user'
import { assertCanBecomeRecruiter } from './request-recruiter-rights'
import { syncHospitalSpelling } from './sync-hospital-spelling'

interface Decision {
	requestId: string
	status: 'approved' | 'declined'
	declineReason: string | null
	mail: LocalizedMail
}

export function listRecruiterRequests(
	{ firestore }: RequestContext,
	{ status, cursor }: ApiInput<'listRecruiterRequests'>
): Promise<Page<RecruiterRequest>> {
	return readPage(firestore.collection('recruiterRequests').where('status', '==', status), {
		orderBy: { requestedAt: status === 'pending' ? 'asc' : 'desc' },
		cursor
	})
}

/** `isRetry` means that the same decision is already stored. */
async function commitDecision(
	context: RequestContext,
	transaction: Transaction,
	{ requestId, status, declineReason }: Decision
): Promise<{ userId: string; isRetry: boolean }> {
	const { firestore } = context
	const reference = firestore.doc(`recruiterRequests/${requestId}`)
	const request = await getRecord<RecruiterRequest>(reference, transaction)
	if (request.status === status && request.declineReason === declineReason)
		return { userId: request.userId, isRetry: true }
	if (request.status !== 'pending') {
		throw new ApiError(
			'recruiter-request-decided',
			`requestId=${requestId} has status=${request.status}`
		)
	}

	if (status === 'approved') {
		const userReference = firestore.doc(`users/${request.userId}`)
		assertCanBecomeRecruiter(await getRecord<User>(userReference, transaction))
		transaction.update(userReference, {
			isRecruiter: true,
			recruiterHospitalName: request.hospitalName
		})
	}
	transaction.update(reference, { status, declineReason, reviewedAt: context.getTime() })
	appendAuditEntry(context, transaction, {
		action: status === 'approved' ? 'approveRecruiterRequest' : 'declineRecruiterRequest',
		target: reference,
		reason: declineReason,
		subjectUserId: request.userId
	})
	return { userId: request.userId, isRetry: false }
}

async function decideRequest(context: RequestContext, decision: Decision): Promise<void> {
	const { userId, isRetry } = await context.firestore.runTransaction(transaction =>
		commitDecision(context, transaction, decision)
	)
	// Neither step may depend on the other's success.
	try {
		if (!isRetry) {
			await notifyUser(context, userId, {
				kind: 'recruiterDecision',
				targetId: userId,
				mail: decision.mail
			})
		}
	} finally {
		if (decision.status === 'approved') await syncHospitalSpelling(context, userId)
	}
}

export function approveRecruiterRequest(
	context: RequestContext,
	{ requestId }: ApiInput<'approveRecruiterRequest'>
): Promise<void> {
	return decideRequest(context, {
		requestId,
		status: 'approved',
		declineReason: null,
		mail: RECRUITER_APPROVAL_MAIL
	})
}

export function declineRecruiterRequest(
	context: RequestContext,
	{ requestId, reason }: ApiInput<'declineRecruiterRequest'>
): Promise<void> {
	return decideRequest(context, {
		requestId,
		status: 'declined',
		declineReason: reason,
		mail: composeRecruiterDeclineMail(reason)
	})
}
