import { Timestamp, type Transaction } from 'firebase-admin/firestore'

import { createId } from '@core/id'
import { type Conversation, getConversationPath, getMemberPath } from '@core/messaging/conversation'
import {
	type GroupNotice,
	type NoticeMessage,
	SYSTEM_SENDER_ID,
	getMessagePath
} from '@core/messaging/message'

import type { ServerContext } from '../platform/context'
import { advanceKeyEpoch } from './conversation-records'

type NoticeDetails = Pick<GroupNotice, 'type' | 'actorId'> & Partial<GroupNotice>

export function writeNotice(
	context: ServerContext,
	transaction: Transaction,
	conversationId: string,
	details: NoticeDetails
): void {
	const fields: Omit<NoticeMessage, 'id' | 'sentAt'> = {
		conversationId,
		senderId: SYSTEM_SENDER_ID,
		kind: 'notice',
		notice: { userIds: [], title: null, ...details },
		deletedFor: []
	}
	transaction.create(
		context.firestore.doc(getMessagePath({ conversationId, messageId: createId() })),
		{
			...fields,
			// The clock of `joinedAt`, so that a new member's timeline starts with the notice that added them.
			sentAt: Timestamp.fromMillis(context.getTime())
		}
	)
}

/** Takes `userId` out of a conversation of any type. `actorId` is the member who caused it. */
export function writeDeparture(
	context: ServerContext,
	transaction: Transaction,
	conversation: Conversation,
	{ userId, actorId }: { userId: string; actorId: string }
): void {
	const { id, type } = conversation
	const { [userId]: _joinTime, ...joinTimes } = conversation.joinTimes
	const { [userId]: _keyVersion, ...keyVersions } = conversation.keyVersions

	transaction.delete(context.firestore.doc(getMemberPath(id, userId)))
	transaction.update(context.firestore.doc(getConversationPath(id)), {
		memberIds: conversation.memberIds.filter(memberId => memberId !== userId),
		joinTimes,
		...(type === 'group' && { keyVersions, ...advanceKeyEpoch(conversation) })
	})
	if (type === 'group') {
		writeNotice(
			context,
			transaction,
			id,
			userId === actorId
				? { type: 'left', actorId }
				: { type: 'removed', actorId, userIds: [userId] }
		)
	}
}
