import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput, ApiOutput } from '@core/api/operations'
import type { DeletionRequest } from '@core/deletion/deletion-request'
import { LIMITS } from '@core/limits'

import { readProfileDetails, writeProfile } from '../directory/profile-store'
import { assertNotLastModerator } from '../members/last-moderator'
import { sendUserMail } from '../notifications/send-user-mail'
import type { RequestContext } from '../platform/context'
import { findRecord, getRecord } from '../platform/documents'
import { composeDeletionRequestedMail } from './deletion-mail'

function buildRequest(user: User, requestedAt: number): DeletionRequest {
	return {
		id: user.id,
		userId: user.id,
		status: 'pending',
		shouldEraseContent: false,
		previousAccountStatus: user.accountStatus === 'suspended' ? 'suspended' : 'active',
		requestedAt,
		dueAt: requestedAt + LIMITS.deletionDelayMs,
		startedAt: null,
		completedAt: null
	}
}

export async function requestDeletion(
	context: RequestContext,
	{ shouldEraseContent }: ApiInput<'requestDeletion'>
): Promise<ApiOutput<'requestDeletion'>> {
	const { caller, firestore } = context
	const userReference = firestore.doc(`users/${caller.id}`)
	const requestReference = firestore.doc(`deletionRequests/${caller.id}`)

	const dueAt = await firestore.runTransaction(async transaction => {
		const [user, storedRequest, details] = await Promise.all([
			getRecord<User>(userReference, transaction),
			findRecord<DeletionRequest>(requestReference, transaction),
			readProfileDetails(firestore, transaction, caller.id)
		])
		await assertNotLastModerator(firestore, transaction, user)
		const request = storedRequest ?? buildRequest(user, context.getTime())
		const changes = {
			accountStatus: 'deleting',
			minSessionNumber: user.lastSessionNumber + 1
		} as const

		transaction.set(requestReference, { ...request, shouldEraseContent })
		transaction.update(userReference, changes)
		writeProfile(firestore, transaction, { ...user, ...changes }, details)
		return request.dueAt
	})
	await sendUserMail(context, caller, composeDeletionRequestedMail(dueAt))
	return { dueAt }
}

export function getDeletionRequest({
	caller,
	firestore
}: RequestContext): Promise<DeletionRequest | null> {
	return findRecord(firestore.doc(`deletionRequests/${caller.id}`))
}

export function cancelDeletion({ caller, firestore }: RequestContext): Promise<void> {
	const userReference = firestore.doc(`users/${caller.id}`)
	const requestReference = firestore.doc(`deletionRequests/${caller.id}`)

	return firestore.runTransaction(async transaction => {
		const request = await findRecord<DeletionRequest>(requestReference, transaction)
		if (!request) return
		if (request.startedAt !== null)
			throw new ApiError(
				'deletion-started',
				`The deletion has startedAt=${request.startedAt}`
			)

		const user = await getRecord<User>(userReference, transaction)
		const details = await readProfileDetails(firestore, transaction, caller.id)
		const changes = { accountStatus: request.previousAccountStatus }
		transaction.delete(requestReference)
		transaction.update(userReference, changes)
		writeProfile(firestore, transaction, { ...user, ...changes }, details)
	})
}
