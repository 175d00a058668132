import type { Transaction } from 'firebase-admin/firestore'

import { isMember } from '@core/account/access'
import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput, ApiOutput } from '@core/api/operations'
import type { RecruiterRequest } from '@core/jobs/recruiter-request'

import { readProfileDetails } from '../directory/profile-store'
import type { RequestContext } from '../platform/context'
import { findRecord, listRecords } from '../platform/documents'

export function assertCanBecomeRecruiter(user: User): void {
	if (!isMember(user) || user.role !== 'doctor') {
		throw new ApiError(
			'recruiter-doctor-required',
			`userId=${user.id} has role=${user.role}, verification=${user.verification}, accountStatus=${user.accountStatus}`
		)
	}
	if (user.isRecruiter)
		throw new ApiError('recruiter-already-granted', `userId=${user.id} has isRecruiter=true`)
}

async function findLatestRequest(
	{ caller, firestore }: RequestContext,
	transaction?: Transaction
): Promise<RecruiterRequest | null> {
	const [request] = await listRecords<RecruiterRequest>(
		firestore
			.collection('recruiterRequests')
			.where('userId', '==', caller.id)
			.orderBy('requestedAt', 'desc')
			.limit(1),
		transaction
	)
	return request ?? null
}

export async function getOwnRecruiterRequest(
	context: RequestContext
): Promise<ApiOutput<'getOwnRecruiterRequest'>> {
	return { request: await findLatestRequest(context) }
}

export function requestRecruiterRights(
	context: RequestContext,
	{ requestId, ...details }: ApiInput<'requestRecruiterRights'>
): Promise<void> {
	const { caller, firestore } = context
	const reference = firestore.doc(`recruiterRequests/${requestId}`)

	return firestore.runTransaction(async transaction => {
		const [existingRequest, latestRequest, { affiliation }] = await Promise.all([
			findRecord<RecruiterRequest>(reference, transaction),
			findLatestRequest(context, transaction),
			readProfileDetails(firestore, transaction, caller.id)
		])
		if (existingRequest?.userId === caller.id) return
		if (existingRequest) throw new ApiError('conflict', `requestId=${requestId} is in use`)
		assertCanBecomeRecruiter(caller)
		if (latestRequest?.status === 'pending') {
			throw new ApiError(
				'recruiter-request-pending',
				`requestId=${latestRequest.id} awaits a decision`
			)
		}

		const request: RecruiterRequest = {
			...details,
			id: requestId,
			userId: caller.id,
			name: caller.name,
			email: caller.email,
			specialty: caller.specialty,
			affiliation,
			status: 'pending',
			declineReason: null,
			requestedAt: context.getTime(),
			reviewedAt: null
		}
		transaction.create(reference, request)
	})
}
