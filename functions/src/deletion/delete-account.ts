import type { User } from '@core/account/user'
import type { DeletionRequest } from '@core/deletion/deletion-request'

import { eraseAccountData } from '../account/erase-account-data'
import { eraseCommunityData } from '../community/erase-community-data'
import { eraseJobsData } from '../jobs/erase-jobs-data'
import { eraseUserUploads } from '../media/upload-removal'
import { eraseMessagingData } from '../messaging/erase-messaging-data'
import { eraseModerationData } from '../moderation/erase-moderation-data'
import { sendUserMail } from '../notifications/send-user-mail'
import type { ServerContext } from '../platform/context'
import { findRecord, processInBatches } from '../platform/documents'
import { eraseSurveysData } from '../surveys/erase-surveys-data'
import { ACCOUNT_DELETED_MAIL } from './deletion-mail'

/** Resolves to null when the request was cancelled, or is complete or not due. */
function startRequest(context: ServerContext, userId: string): Promise<DeletionRequest | null> {
	const reference = context.firestore.doc(`deletionRequests/${userId}`)
	const now = context.getTime()

	return context.firestore.runTransaction(async transaction => {
		const request = await findRecord<DeletionRequest>(reference, transaction)
		if (request?.status !== 'pending' || request.dueAt > now) return null
		transaction.update(reference, { startedAt: request.startedAt ?? now })
		return request
	})
}

/** Resolves to the deleted record, or to null when a concurrent run completed the request. */
function completeRequest(context: ServerContext, userId: string): Promise<User | null> {
	const { firestore } = context
	const userReference = firestore.doc(`users/${userId}`)

	return firestore.runTransaction(async transaction => {
		const user = await findRecord<User>(userReference, transaction)
		if (!user) return null
		transaction.delete(userReference)
		transaction.update(firestore.doc(`deletionRequests/${userId}`), {
			status: 'done',
			completedAt: context.getTime()
		})
		return user
	})
}

/** Every step is idempotent, so the next run completes an interrupted one. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
	const request = await startRequest(context, userId)
	if (!request) return

	await eraseMessagingData(context, userId)
	await eraseCommunityData(context, userId, request)
	await eraseJobsData(context, userId)
	await eraseSurveysData(context, userId)
	await eraseModerationData(context, userId)
	await eraseUserUploads(context, userId)
	await eraseAccountData(context, userId)

	const user = await completeRequest(context, userId)
	if (user) await sendUserMail(context, user, ACCOUNT_DELETED_MAIL)
}

/** One failing account does not hold up the others, and the run still fails, so that monitoring sees it. */
export async function processDeletionRequests(context: ServerContext): Promise<void> {
	const dueRequests = context.firestore
		.collection('deletionRequests')
		.where('status', '==', 'pending')
		.where('dueAt', '<=', context.getTime())
	const errors: unknown[] = []

	await processInBatches(dueRequests, async snapshots => {
		for (const { id } of snapshots)
			await deleteAccount(context, id).catch(error => errors.push(error))
	})
	if (errors.length > 0)
		throw new AggregateError(errors, `Deletion failed for accountCount=${errors.length}`)
}
