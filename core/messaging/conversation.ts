import { v5 as createNamedUuid } from 'uuid'

import type { KeyReference, KeyVersions, Message } from './message'
import type { SortPosition } from './sort-position'

export const WHISPER_TTL_SECONDS = [10, 60, 3600] as const
export type WhisperTtlSec = (typeof WHISPER_TTL_SECONDS)[number]

/** `conversations/{id}`. Its members read it and only the server writes it. */
export interface Conversation {
	id: string
	type: 'direct' | 'group' | 'whisper'
	title: string | null
	whisperTtlSec: WhisperTtlSec | null
	createdBy: string
	createdAt: number
	/** In the order of joining. */
	memberIds: string[]
	/** Each member's `joinedAt`, so that a list needs no member documents. */
	joinTimes: Record<string, number>
	/** Current versions. A one-to-one conversation keeps the entry of a deleted member. */
	keyVersions: KeyVersions
	/** The epoch of a group's next message. Each change of members or device keys increments it. */
	keyEpoch: number
	isKeyEpochPublished: boolean
	/** A whisper's copy has no ciphertext. */
	lastMessage: Message | null
	/** 0 until the first message. */
	lastActivityAt: number
	/** Lets a device drop removed messages from its cache and from pages that it does not observe. */
	recentlyDeletedIds: string[]
}

/** `conversations/{id}/members/{userId}`. Its owner writes the read cursor. */
export interface ConversationMember {
	conversationId: string
	userId: string
	joinedAt: number
	/** The `sentAt` and id of the newest message that the member has read; 0 and null before any. */
	lastReadAt: number
	lastReadMessageId: string | null
}

const PAIR_ID_NAMESPACE = '7c1f0d0e-5b0b-4c55-9d5e-3f1a8f6c2b94'

/** Two members have one direct conversation, and one whisper conversation for each timer. */
export function getPairConversationId(
	firstUserId: string,
	secondUserId: string,
	whisperTtlSec: WhisperTtlSec | null = null
): string {
	const userIds = [firstUserId, secondUserId].sort()
	return createNamedUuid(JSON.stringify([...userIds, whisperTtlSec]), PAIR_ID_NAMESPACE)
}

export function getConversationPath(conversationId: string): string {
	return `conversations/${conversationId}`
}

export function getMemberPath(conversationId: string, userId: string): string {
	return `conversations/${conversationId}/members/${userId}`
}

export function getReadPosition({
	lastReadAt,
	lastReadMessageId
}: ConversationMember): SortPosition {
	return { time: lastReadAt, id: lastReadMessageId ?? '' }
}

/** Returns the other party of a one-to-one conversation, and null for a group. */
export function findPeerId({ type, keyVersions }: Conversation, userId: string): string | null {
	return type === 'group' ? null : (Object.keys(keyVersions).find(id => id !== userId) ?? null)
}

export function getKeyReference({ type, keyVersions, keyEpoch }: Conversation): KeyReference {
	return type === 'group' ? { keyVersions: null, keyEpoch } : { keyVersions, keyEpoch: null }
}

/** The creator manages a group, and after them its longest-standing member. */
export function isGroupManager({ memberIds }: Conversation, userId: string): boolean {
	return memberIds[0] === userId
}

/** Returns the time from which messages are the member's to see. A group's begin when they join. */
export function getHistoryStart({ type, joinTimes }: Conversation, userId: string): number {
	return type === 'group' ? (joinTimes[userId] ?? 0) : 0
}

/** Returns the distinct other parties of the one-to-one conversations, in order. */
export function listPeerIds(conversations: Conversation[], userId: string): string[] {
	return [
		...new Set(conversations.flatMap(conversation => findPeerId(conversation, userId) ?? []))
	]
}

export function hasDeletedPeer({ type, memberIds }: Conversation): boolean {
	return type !== 'group' && memberIds.length === 1
}
