import type { Query } from 'firebase-admin/firestore'

import {
	type Message,
	getMessagePath,
	getTombstonePath,
	isEncryptedMessage,
	toMessage
} from '@core/messaging/message'

import { deleteUploads, releaseUploads } from '../media/upload-removal'
import type { ServerContext } from '../platform/context'
import { processInBatches } from '../platform/documents'

/** Deletes the rows and their images for every member. It is safe to repeat. */
export async function removeMessages(context: ServerContext, messages: Message[]): Promise<void> {
	const { firestore } = context
	const imagePaths = messages
		.filter(isEncryptedMessage)
		.flatMap(({ imagePath }) => imagePath ?? [])

	const batch = firestore.batch()
	for (const { conversationId, id: messageId } of messages) {
		batch.delete(firestore.doc(getMessagePath({ conversationId, messageId })))
		batch.set(firestore.doc(getTombstonePath({ conversationId, messageId })), {
			deletedAt: context.getTime()
		})
	}
	releaseUploads(context, batch, imagePaths)
	await batch.commit()
	await deleteUploads(context, imagePaths)
}

export function removeMatchingMessages(context: ServerContext, messageQuery: Query): Promise<void> {
	return processInBatches(messageQuery, snapshots =>
		removeMessages(context, snapshots.map(toMessage))
	)
}
