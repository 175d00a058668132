import { FieldValue } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import type { ApiOutput } from '@core/api/operations'
import { type Conversation, findPeerId, getConversationPath } from '@core/messaging/conversation'
import {
	type Message,
	type MessageLocator,
	canDeleteForEveryone,
	getMessagePath,
	getTombstonePath,
	isExpired
} from '@core/messaging/message'

import type { ReadContext, RequestContext } from '../platform/context'
import { findRecords } from '../platform/documents'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { assertMembership, findCallerMessage } from './conversation-access'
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
	context: ReadContext,
	locator: MessageLocator
): Promise<ApiOutput<'getMessageImageUrl'>> {
	const { message } = await findCallerMessage(context, locator)
	if (!message?.imagePath || isExpired(message, context.getTime())) {
		throw new ApiError('not-found', `messageId=${locator.messageId} has no image`)
	}
	return { url: await context.mediaStore.createDownloadUrl(message.imagePath) }
}

export async function checkDelivery(
	context: ReadContext,
	locator: MessageLocator
): Promise<ApiOutput<'checkDelivery'>> {
	const { caller, firestore } = context
	const [message, tombstone, conversation] = (await findRecords(firestore, [
		getMessagePath(locator),
		getTombstonePath(locator),
		getConversationPath(locator.conversationId)
	])) as [Pick<Message, 'senderId'> | null, object | null, Conversation | null]
	// A sender who has since been removed from the group still learns that the message arrived.
	if (message?.senderId === caller.id) return { isStored: true }

	assertMembership(conversation, caller.id)
	if (tombstone) return { isStored: true }

	const peerId = findPeerId(conversation, caller.id)
	if (peerId !== null) await assertReachablePeer(context, peerId)
	return { isStored: false, conversation }
}
