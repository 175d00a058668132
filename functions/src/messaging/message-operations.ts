import { FieldValue } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import type { ApiOutput } from '@core/api/operations'
import { findPeerId } from '@core/messaging/conversation'
import {
	type MessageLocator,
	canDeleteForEveryone,
	getMessagePath,
	getTombstonePath,
	isExpired
} from '@core/messaging/message'

import type { RequestContext } from '../platform/context'
import { findRecords } from '../platform/documents'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { findCallerMessage, getCallerConversation } from './conversation-access'
import { assertReachablePeer } from './reachable-members'
import { removeMessages } from './remove-messages'

export function deleteMessageForMe(
	context: RequestContext,
	locator: MessageLocator
): Promise<void> {
	return retryOnConflict(async () => {
		const { message } = await findCallerMessage(context, locator)
		if (!message) return
		await context.firestore
			.doc(getMessagePath(locator))
			.update({ deletedFor: FieldValue.arrayUnion(context.caller.id) })
	})
}

export async function deleteMessageForEveryone(
	context: RequestContext,
	locator: MessageLocator
): Promise<void> {
	const { message } = await findCallerMessage(context, locator)
	if (!message) return

	if (message.senderId !== context.caller.id) {
		throw new ApiError('permission-denied', `The caller did not send messageId=${message.id}`)
	}
	if (!canDeleteForEveryone(message, context.caller.id, context.getTime())) {
		throw new ApiError(
			'delete-window-passed',
			`messageId=${message.id} has sentAt=${message.sentAt}`
		)
	}
	await removeMessages(context, [message])
}

export async function getMessageImageUrl(
	context: RequestContext,
	locator: MessageLocator
): Promise<ApiOutput<'getMessageImageUrl'>> {
	const { message } = await findCallerMessage(context, locator)
	if (!message?.imagePath || isExpired(message, context.getTime())) {
		throw new ApiError('not-found', `messageId=${locator.messageId} has no image`)
	}
	return { url: await context.mediaStore.createDownloadUrl(message.imagePath) }
}

export async function checkDelivery(
	context: RequestContext,
	locator: MessageLocator
): Promise<ApiOutput<'checkDelivery'>> {
	const paths = [getMessagePath(locator), getTombstonePath(locator)]
	const [message, tombstone] = await findRecords<{ senderId?: string }>(context.firestore, paths)
	// A sender who has since been removed from the group still learns that the message arrived.
	if (message?.senderId === context.caller.id) return { isStored: true }

	const conversation = await getCallerConversation(context, locator.conversationId)
	if (tombstone) return { isStored: true }

	const peerId = findPeerId(conversation, context.caller.id)
	if (peerId !== null) await assertReachablePeer(context, peerId)
	return { isStored: false, conversation }
}
