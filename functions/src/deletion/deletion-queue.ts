import type { User } from '@core/account/user'
import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { DeletionRequest, DeletionRequestView } from '@core/deletion/deletion-request'

import { appendAuditEntry } from '../moderation/audit-log'
import type { RequestContext } from '../platform/context'
import { findRecords, getRecord, readPage } from '../platform/documents'
import { deleteAccount } from './delete-account'

export async function listDeletionRequests(
	{ firestore }: RequestContext,
	{ status, cursor }: ApiInput<'listDeletionRequests'>
): Promise<Page<DeletionRequestView>> {
	const page = await readPage<DeletionRequest>(
		firestore.collection('deletionRequests').where('status', '==', status),
		{
			orderBy: { requestedAt: status === 'pending' ? 'asc' : 'desc' },
			cursor
		}
	)
	const users = await findRecords<Pick<User, 'name' | 'email'>>(
		firestore,
		page.items.map(({ userId }) => `users/${userId}`),
		['name', 'email']
	)
	const items = page.items.map(({ shouldEraseContent, ...request }, index) => {
		const user = users[index]
		return { ...request, account: user ? { name: user.name, email: user.email } : null }
	})
	return { ...page, items }
}

export async function deleteAccountNow(
	context: RequestContext,
	{ userId }: ApiInput<'deleteAccountNow'>
): Promise<void> {
	const reference = context.firestore.doc(`deletionRequests/${userId}`)

	// Once it is due, the scheduled run completes the deletion if this call is interrupted.
	await context.firestore.runTransaction(async transaction => {
		const request = await getRecord<DeletionRequest>(reference, transaction)
		if (request.startedAt !== null) return
		transaction.update(reference, { dueAt: Math.min(request.dueAt, context.getTime()) })
		appendAuditEntry(context, transaction, { action: 'deleteAccountNow', target: reference })
	})
	await deleteAccount(context, userId)
}
