import type { SealedBytes } from '../crypto/secret-box'
import { LIMITS } from '../limits'

/** The `senderId` of a group notice. */
export const SYSTEM_SENDER_ID = 'system'

/** Device key versions by user id. */
export type KeyVersions = Record<string, number>

/** Names a message's key: both members' device keys, or one epoch of a group. */
export type KeyReference =
	{ keyVersions: KeyVersions; keyEpoch: null } | { keyVersions: null; keyEpoch: number }

export interface SealedEnvelope extends SealedBytes {
	/** The base64 SHA-512 of the plaintext envelope, against which the server checks a report. */
	commitment: string
}

export interface MessageIdentity {
	id: string
	conversationId: string
	senderId: string
}

interface MessageMetadata extends MessageIdentity {
	/** Stored as a Firestore timestamp. */
	sentAt: number
	deletedFor: string[]
}

export type EncryptedMessage = MessageMetadata &
	SealedEnvelope &
	KeyReference & {
		kind: 'text' | 'image'
		imagePath: string | null
		shooterBatchId: string | null
		/** Set when the recipient opens a whisper. */
		expiresAt: number | null
	}

export interface GroupNotice {
	type: 'created' | 'renamed' | 'added' | 'removed' | 'left'
	actorId: string
	/** The members who were added or removed. */
	userIds: string[]
	/** The new title after a rename. */
	title: string | null
}

export interface NoticeMessage extends MessageMetadata {
	kind: 'notice'
	notice: GroupNotice
}

/** `conversations/{conversationId}/messages/{id}`. */
export type Message = EncryptedMessage | NoticeMessage

export interface MessageLocator {
	conversationId: string
	messageId: string
}

export function getMessagePath({ conversationId, messageId }: MessageLocator): string {
	return `conversations/${conversationId}/messages/${messageId}`
}

/** A removed message leaves this document, so that a late retry cannot restore it. */
export function getTombstonePath({ conversationId, messageId }: MessageLocator): string {
	return `conversations/${conversationId}/deletedMessages/${messageId}`
}

/** Converts a snapshot of the client SDK or of the Admin SDK. */
export function toMessage(snapshot: { id: string; data(): object | undefined }): Message {
	const fields = snapshot.data() as { sentAt: { toMillis(): number } }
	return { ...fields, id: snapshot.id, sentAt: fields.sentAt.toMillis() } as Message
}

/** Returns the stored fields of a new message other than `sentAt`, which each SDK supplies. */
export function buildMessageFields(
	fields: Omit<MessageIdentity, 'id'> &
		SealedEnvelope &
		KeyReference &
		Pick<EncryptedMessage, 'imagePath' | 'shooterBatchId'>
): Omit<EncryptedMessage, 'id' | 'sentAt'> {
	return {
		...fields,
		kind: fields.imagePath === null ? 'text' : 'image',
		expiresAt: null,
		deletedFor: []
	}
}

export function isEncryptedMessage(message: Message): message is EncryptedMessage {
	return message.kind !== 'notice'
}

export function canDeleteForEveryone(message: Message, userId: string, now: number): boolean {
	return message.senderId === userId && now - message.sentAt <= LIMITS.deleteForEveryoneWindowMs
}

export function isExpired({ expiresAt }: EncryptedMessage, serverTime: number): boolean {
	return expiresAt !== null && expiresAt <= serverTime
}

export function toKeyVersions(members: { id: string; keyVersion: number }[]): KeyVersions {
	return Object.fromEntries(members.map(({ id, keyVersion }) => [id, keyVersion]))
}
