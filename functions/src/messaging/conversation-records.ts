import type { Transaction } from 'firebase-admin/firestore'

import type { Profile } from '@core/directory/profile'
import {
	type Conversation,
	type ConversationMember,
	type WhisperTtlSec,
	getConversationPath,
	getMemberPath,
	getPairConversationId
} from '@core/messaging/conversation'

import type { RequestContext, ServerContext } from '../platform/context'

export type JoiningMember = Pick<Profile, 'id' | 'keyVersion'>

type MemberFields = Pick<Conversation, 'memberIds' | 'joinTimes' | 'keyVersions'>

/** Returns the fields that make a group's next sender publish a new key. */
export function advanceKeyEpoch({ keyEpoch }: Conversation): Partial<Conversation> {
	return { keyEpoch: keyEpoch + 1, isKeyEpochPublished: false }
}

/** Writes a member document for each of `members`, and returns the fields that include them. */
export function writeMembers(
	context: ServerContext,
	transaction: Transaction,
	conversation: MemberFields & { id: string },
	members: JoiningMember[]
): MemberFields {
	const joinedAt = context.getTime()
	const memberIds = [...conversation.memberIds]
	const joinTimes = { ...conversation.joinTimes }
	const keyVersions = { ...conversation.keyVersions }

	for (const { id: userId, keyVersion } of members) {
		const member: ConversationMember = {
			conversationId: conversation.id,
			userId,
			joinedAt,
			lastReadAt: 0,
			lastReadMessageId: null
		}
		transaction.set(context.firestore.doc(getMemberPath(conversation.id, userId)), member)
		memberIds.push(userId)
		joinTimes[userId] = joinedAt
		keyVersions[userId] = keyVersion
	}
	return { memberIds, joinTimes, keyVersions }
}

/** Creates a conversation of the caller and `otherMembers`. */
export function writeConversation(
	context: RequestContext,
	transaction: Transaction,
	details: Pick<Conversation, 'id' | 'type' | 'title' | 'whisperTtlSec'>,
	otherMembers: JoiningMember[]
): Conversation {
	const emptyConversation = { id: details.id, memberIds: [], joinTimes: {}, keyVersions: {} }
	const createdAt = context.getTime()
	const conversation: Conversation = {
		...details,
		...writeMembers(context, transaction, emptyConversation, [context.caller, ...otherMembers]),
		createdBy: context.caller.id,
		createdAt,
		keyEpoch: 1,
		isKeyEpochPublished: false,
		lastMessage: null,
		lastActivityAt: details.type === 'group' ? createdAt : 0,
		recentlyDeletedIds: []
	}
	transaction.create(context.firestore.doc(getConversationPath(details.id)), conversation)
	return conversation
}

export function writePairConversation(
	context: RequestContext,
	transaction: Transaction,
	peer: JoiningMember,
	whisperTtlSec: WhisperTtlSec | null
): Conversation {
	const id = getPairConversationId(context.caller.id, peer.id, whisperTtlSec)
	const type = whisperTtlSec === null ? 'direct' : 'whisper'
	return writeConversation(context, transaction, { id, type, title: null, whisperTtlSec }, [peer])
}
