import type { Transaction } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import { toRecord } from '@core/api/page'
import { getUserBlockPath } from '@core/directory/user-block'

import type { ReadContext, RequestContext, ServerContext } from '../platform/context'
import { findRecords } from '../platform/documents'
import type { JoiningMember } from './conversation-records'

/** Returns those of `userIds` who have not blocked `senderId`. */
export async function excludeBlockers(
	{ firestore }: ServerContext,
	userIds: string[],
	senderId: string
): Promise<string[]> {
	const blocks = await findRecords(
		firestore,
		userIds.map(userId => getUserBlockPath(userId, senderId))
	)
	return userIds.filter((_, index) => blocks[index] === null)
}

/**
 * Returns those of `userIds` who are in the directory. Key versions are read in `transaction`, so
 * that a concurrent `registerDevice` cannot leave an old one in the conversation.
 */
export async function listDirectoryMembers(
	{ firestore }: ServerContext,
	transaction: Transaction,
	userIds: string[]
): Promise<JoiningMember[]> {
	if (userIds.length === 0) return []
	const snapshots = await transaction.getAll(
		...userIds.map(userId => firestore.doc(`profiles/${userId}`)),
		{ fieldMask: ['keyVersion'] }
	)
	return snapshots.filter(snapshot => snapshot.exists).map(toRecord<JoiningMember>)
}

/** Returns those of `userIds` who are in the directory and have not blocked the caller. */
export async function listReachableMembers(
	context: RequestContext,
	transaction: Transaction,
	userIds: string[]
): Promise<JoiningMember[]> {
	const otherIds = userIds.filter(userId => userId !== context.caller.id)
	return listDirectoryMembers(
		context,
		transaction,
		await excludeBlockers(context, otherIds, context.caller.id)
	)
}

/** Applies the check that rules apply to the recipient of a one-to-one message. */
export async function assertReachablePeer(
	{ caller, firestore }: ReadContext,
	peerId: string
): Promise<void> {
	const [profile, block] = await findRecords(firestore, [
		`profiles/${peerId}`,
		getUserBlockPath(peerId, caller.id)
	])
	if (!profile || block)
		throw new ApiError('recipient-unavailable', `The caller cannot reach peerId=${peerId}`)
}
