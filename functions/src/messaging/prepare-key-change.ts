import type { Transaction } from 'firebase-admin/firestore'

import type { RequestContext } from '../platform/context'

/**
 * Reads the caller's conversations and returns the function that records their new key version.
 * The two phases are separate because a transaction must finish reading before it writes.
 */
export async function prepareKeyChange(
	{ caller, firestore }: RequestContext,
	transaction: Transaction,
	keyVersion: number
): Promise<() => void> {
	const conversations = await transaction.get(
		firestore.collection('conversations').where('memberIds', 'array-contains', caller.id)
	)

	return () => {
		for (const { ref } of conversations.docs)
			transaction.update(ref, `keyVersions.${caller.id}`, keyVersion)
	}
}
