import type { DocumentReference } from 'firebase-admin/firestore'

import type { ServerContext } from '../platform/context'
import { deleteMatches, processInBatches } from '../platform/documents'
import { removeMatchingMessages } from './remove-messages'

async function deleteConversation(
	context: ServerContext,
	reference: DocumentReference
): Promise<void> {
	await removeMatchingMessages(context, reference.collection('messages'))
	await Promise.all([
		deleteMatches(reference.collection('deletedMessages')),
		deleteMatches(reference.collection('keyEpochs'))
	])
	// The conversation goes last: it is how the next run finds the rest.
	await reference.delete()
}

/** Deletes the conversations that their last member has left, with their messages and images. */
export function deleteEmptyConversations(context: ServerContext): Promise<void> {
	return processInBatches(
		context.firestore.collection('conversations').where('memberIds', '==', []),
		snapshots => Promise.all(snapshots.map(({ ref }) => deleteConversation(context, ref)))
	)
}
