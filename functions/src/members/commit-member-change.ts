import type { Transaction } from 'firebase-admin/firestore'

import { hasModeratorRights, isMember } from '@core/account/access'
import type { User } from '@core/account/user'
import type { MemberAction } from '@core/members/member'

import { readProfileDetails, writeProfile } from '../directory/profile-store'
import { appendAuditEntry } from '../moderation/audit-log'
import { type LocalizedMail, sendUserMail } from '../notifications/send-user-mail'
import type { RequestContext } from '../platform/context'
import { getRecord } from '../platform/documents'
import { assertNotLastModerator } from './last-moderator'
import { assertActionAvailable } from './member-actions'

interface MemberChange {
	action: MemberAction
	userId: string
	fields: Partial<User>
	reason?: string
	mail: LocalizedMail
	/** Runs after the transaction's other reads and before its other writes. */
	writeRelatedRecords?(transaction: Transaction, user: User): Promise<void>
}

/** Resolves to the user as they were, or to null when they already have `fields`. */
async function writeChange(
	context: RequestContext,
	transaction: Transaction,
	{ action, userId, fields, reason, writeRelatedRecords }: MemberChange
): Promise<User | null> {
	const { firestore } = context
	const reference = firestore.doc(`users/${userId}`)
	const user = await getRecord<User>(reference, transaction)
	if (Object.entries(fields).every(([name, value]) => user[name as keyof User] === value))
		return null

	const changedUser = { ...user, ...fields }
	assertActionAvailable(action, user)
	if (!hasModeratorRights(changedUser)) await assertNotLastModerator(firestore, transaction, user)
	const isMembershipChanged = isMember(user) !== isMember(changedUser)
	const details = isMembershipChanged
		? await readProfileDetails(firestore, transaction, userId)
		: null

	await writeRelatedRecords?.(transaction, user)
	if (details) writeProfile(firestore, transaction, changedUser, details)
	transaction.update(reference, fields)
	appendAuditEntry(context, transaction, {
		action,
		target: reference,
		reason,
		subjectUserId: userId
	})
	return user
}

/** Changes the account and its profile, audits the change and tells the user. A retry does none of these again. */
export async function commitMemberChange(
	context: RequestContext,
	change: MemberChange
): Promise<void> {
	const user = await context.firestore.runTransaction(transaction =>
		writeChange(context, transaction, change)
	)
	if (!user) return

	const addresses = new Set([user.email, change.fields.email ?? user.email])
	await Promise.all(
		[...addresses].map(email => sendUserMail(context, { ...user, email }, change.mail))
	)
}
