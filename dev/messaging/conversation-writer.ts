import { Timestamp } from 'firebase-admin/firestore'

import { deriveSharedKey } from '@core/crypto/shared-key'
import { createId } from '@core/id'
import {
	type Conversation,
	type WhisperTtlSec,
	getKeyReference
} from '@core/messaging/conversation'
import { sealEnvelope } from '@core/messaging/envelope'
import { generateGroupKey, wrapGroupKey } from '@core/messaging/key-epoch'
import { type EncryptedMessage, buildMessageFields, getMessagePath } from '@core/messaging/message'

import { type PlainImage, encryptImage } from '@/services/messaging/image-encryption'
import { refreshConversationSummary } from '@functions/messaging/conversation-summary'
import { createGroup } from '@functions/messaging/groups'
import { openConversation } from '@functions/messaging/open-conversation'
import { publishKeyEpoch } from '@functions/messaging/publish-key-epoch'
import type { ServerContext } from '@functions/platform/context'

import { webCryptoCipher } from '../fakes/web-crypto-cipher'
import { storeUpload } from '../media/store-upload'
import { getUser, loadRequestContext } from '../request-context'

// These functions write encrypted conversations without a client, for seeds, tests and benchmarks.

export interface ConversationCreator {
	id: string
	secretKey: Uint8Array
}

export interface KeyedConversation {
	conversation: Conversation
	/** The key under which every member's messages are sealed. */
	key: Uint8Array
}

export interface PlainMessage {
	id?: string
	senderId: string
	text: string
	sentAt: number
	image?: PlainImage
	replyToId?: string
}

async function getSharedKey(
	context: ServerContext,
	creator: ConversationCreator,
	userId: string
): Promise<Uint8Array> {
	const { publicKey } = await getUser(context, userId)
	const sharedKey = publicKey === null ? null : deriveSharedKey(publicKey, creator.secretKey)
	if (!sharedKey) throw new Error(`userId=${userId} has the unusable publicKey=${publicKey}`)
	return sharedKey
}

export async function storePairConversation(
	context: ServerContext,
	creator: ConversationCreator,
	peerId: string,
	whisperTtlSec: WhisperTtlSec | null = null
): Promise<KeyedConversation> {
	const conversation = await openConversation(await loadRequestContext(context, creator.id), {
		peerId,
		whisperTtlSec
	})
	return { conversation, key: await getSharedKey(context, creator, peerId) }
}

export async function storeGroup(
	context: ServerContext,
	creator: ConversationCreator,
	details: { title: string; userIds: string[]; conversationId?: string }
): Promise<KeyedConversation> {
	const callerContext = await loadRequestContext(context, creator.id)
	const conversation = await createGroup(callerContext, {
		conversationId: createId(),
		...details
	})
	const locator = { conversationId: conversation.id, keyEpoch: conversation.keyEpoch }
	const key = generateGroupKey()

	const memberKeys = await Promise.all(
		Object.entries(conversation.keyVersions).map(async ([userId, keyVersion]) => {
			const wrappedKey = wrapGroupKey(
				locator,
				key,
				await getSharedKey(context, creator, userId)
			)
			return [userId, { keyVersion, ...wrappedKey }] as const
		})
	)
	await publishKeyEpoch(callerContext, { ...locator, memberKeys: Object.fromEntries(memberKeys) })
	return { conversation, key }
}

async function sealMessage(
	context: ServerContext,
	{ conversation, key }: KeyedConversation,
	{ id = createId(), senderId, text, sentAt, image, replyToId }: PlainMessage
): Promise<EncryptedMessage> {
	const conversationId = conversation.id
	const encrypted = image && (await encryptImage(webCryptoCipher, image))
	const imagePath = encrypted
		? await storeUpload(context, {
				purpose: 'message',
				ownerId: senderId,
				bytes: encrypted.file,
				isReferenced: true
			})
		: null
	const content = { text, image: encrypted?.attachment ?? null, replyToId: replyToId ?? null }

	const sealedEnvelope = sealEnvelope({ id, conversationId, senderId }, content, key)
	const keyReference = getKeyReference(conversation)
	const fields = buildMessageFields({
		...sealedEnvelope,
		...keyReference,
		conversationId,
		senderId,
		imagePath,
		shooterBatchId: null
	})
	return { ...fields, ...keyReference, id, sentAt }
}

export async function storeMessages(
	context: ServerContext,
	target: KeyedConversation,
	plainMessages: PlainMessage[]
): Promise<EncryptedMessage[]> {
	const conversationId = target.conversation.id
	const messages = await Promise.all(
		plainMessages.map(message => sealMessage(context, target, message))
	)

	const batch = context.firestore.batch()
	for (const { id: messageId, sentAt, ...fields } of messages) {
		batch.create(context.firestore.doc(getMessagePath({ conversationId, messageId })), {
			...fields,
			sentAt: Timestamp.fromMillis(sentAt)
		})
	}
	await batch.commit()
	await refreshConversationSummary(context, conversationId, { sentAt: 0, isDeletion: false })
	return messages
}
