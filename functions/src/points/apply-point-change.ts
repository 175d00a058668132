import type { Transaction } from 'firebase-admin/firestore'

import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { PointEntry } from '@core/points/point-entry'

import type { ServerContext } from '../platform/context'
import { findRecord, getRecord } from '../platform/documents'

export interface PointChange extends Pick<PointEntry, 'userId' | 'kind' | 'delta' | 'reason'> {
	/** A second change with the same id is a retry, and writes nothing. */
	entryId: string
}

export function getPointEntryPath(userId: string, entryId: string): string {
	return `users/${userId}/pointEntries/${entryId}`
}

/**
 * The only writer of balances and ledgers. It reads and then writes, so call it after the other
 * reads of `transaction` and before its other writes.
 */
export async function applyPointChange(
	context: ServerContext,
	transaction: Transaction,
	{ entryId, ...change }: PointChange
): Promise<{ entry: PointEntry; isRetry: boolean }> {
	const userReference = context.firestore.doc(`users/${change.userId}`)
	const entryReference = context.firestore.doc(getPointEntryPath(change.userId, entryId))
	const [{ pointBalance }, storedEntry] = await Promise.all([
		getRecord<User>(userReference, transaction),
		findRecord<PointEntry>(entryReference, transaction)
	])
	if (storedEntry) return { entry: storedEntry, isRetry: true }

	const balanceAfter = pointBalance + change.delta
	if (balanceAfter < 0) {
		throw new ApiError(
			'insufficient-points',
			`delta=${change.delta} would take pointBalance=${pointBalance} below 0`,
			{ pointBalance }
		)
	}

	const fields = { ...change, balanceAfter, createdAt: context.getTime() }
	transaction.create(entryReference, fields)
	transaction.update(userReference, { pointBalance: balanceAfter })
	return { entry: { ...fields, id: entryId }, isRetry: false }
}
