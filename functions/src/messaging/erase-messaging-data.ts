import type { DocumentReference } from 'firebase-admin/firestore'

import type { Conversation } from '@core/messaging/conversation'

import type { ServerContext } from '../platform/context'
import { deleteMatches, findRecord, processInBatches } from '../platform/documents'
import { refreshConversationSummary } from './conversation-summary'
import { deleteEmptyConversations } from './delete-empty-conversations'
import { writeDeparture } from './group-changes'
import { removeMatchingMessages } from './remove-messages'

function removeMembership(
	context: ServerContext,
	reference: DocumentReference,
	userId: string
): Promise<void> {
	return context.firestore.runTransaction(async transaction => {
		const conversation = await findRecord<Conversation>(reference, transaction)
		if (conversation?.memberIds.includes(userId)) {
			writeDeparture(context, transaction, conversation, { userId, actorId: userId })
		}
	})
}

/** Each step queries for what is left, so a run that was interrupted completes on the next. */
export async function eraseMessagingData(context: ServerContext, userId: string): Promise<void> {
	const { firestore } = context
	const conversations = firestore.collection('conversations')

	await removeMatchingMessages(
		context,
		firestore.collectionGroup('messages').where('senderId', '==', userId)
	)
	// Triggers do the same later, but nothing of the member may remain when this resolves.
	await processInBatches(conversations.where('lastMessage.senderId', '==', userId), snapshots =>
		Promise.all(
			snapshots.map(({ id }) =>
				refreshConversationSummary(context, id, { sentAt: 0, isDeletion: true })
			)
		)
	)
	await processInBatches(conversations.where('memberIds', 'array-contains', userId), snapshots =>
		Promise.all(snapshots.map(({ ref }) => removeMembership(context, ref, userId)))
	)
	await deleteMatches(firestore.collection('shooterBatches').where('senderId', '==', userId))
	await deleteEmptyConversations(context)
}
