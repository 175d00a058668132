import type { Transaction } from 'firebase-admin/firestore'

import { type Conversation, getConversationPath } from '@core/messaging/conversation'

import type { RequestContext } from '../platform/context'
import { listRecords } from '../platform/documents'
import { advanceKeyEpoch } from './conversation-records'

/**
 * Reads the caller's conversations and returns the function that records their new key version.
 * The two phases are separate because a transaction must finish reading before it writes.
 */
export async function prepareKeyChange(
	{ caller, firestore }: RequestContext,
	transaction: Transaction,
	keyVersion: number
): Promise<() => void> {
	const conversations = await listRecords<Conversation>(
		firestore.collection('conversations').where('memberIds', 'array-contains', caller.id),
		transaction
	)

	return () => {
		for (const conversation of conversations) {
			transaction.update(firestore.doc(getConversationPath(conversation.id)), {
				keyVersions: { ...conversation.keyVersions, [caller.id]: keyVersion },
				...(conversation.type === 'group' && advanceKeyEpoch(conversation))
			})
		}
	}
}
