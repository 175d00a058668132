import { fromByteArray } from 'base64-js'
import nacl from 'tweetnacl'
import { z } from 'zod'

import { decodeJson, encodeJson } from '../crypto/json-bytes'
import { base64KeySchema } from '../crypto/public-key'
import { openBytes, sealBytes } from '../crypto/secret-box'
import { idSchema } from '../id'
import type { EncryptedMessage, MessageIdentity, SealedEnvelope } from './message'

const ENVELOPE_FORMAT_VERSION = 1
const SALT_BYTE_LENGTH = 32

/** Holds the longest text, at four bytes a character, in base64. firestore.rules has the same limit. */
export const MAX_CIPHERTEXT_LENGTH = 56_000

const imageAttachmentSchema = z.object({
	/** The AES-256-GCM key of the stored file. */
	key: base64KeySchema,
	/** The SHA-256 of the stored file. */
	digest: base64KeySchema,
	width: z.number().positive(),
	height: z.number().positive()
})

export const messageContentSchema = z.object({
	/** The message, or an image's caption, which may be empty. */
	text: z.string(),
	image: imageAttachmentSchema.nullable(),
	/** A reply copies nothing of the original, so deleting that message also removes the quote. */
	replyToId: idSchema.nullable()
})

const envelopeSchema = z.object({
	formatVersion: z.literal(ENVELOPE_FORMAT_VERSION),
	conversationId: z.string(),
	messageId: z.string(),
	senderId: z.string(),
	/** Keeps a short text from being guessed from the commitment. */
	salt: base64KeySchema,
	content: messageContentSchema
})

export type ImageAttachment = z.output<typeof imageAttachmentSchema>
export type MessageContent = z.output<typeof messageContentSchema>

type CommittedMessage = MessageIdentity & Pick<EncryptedMessage, 'kind' | 'commitment'>

function computeCommitment(envelopeBytes: Uint8Array): string {
	return fromByteArray(nacl.hash(envelopeBytes))
}

export function sealEnvelope(
	{ id, conversationId, senderId }: MessageIdentity,
	content: MessageContent,
	key: Uint8Array
): SealedEnvelope {
	const envelopeBytes = encodeJson({
		formatVersion: ENVELOPE_FORMAT_VERSION,
		conversationId,
		messageId: id,
		senderId,
		salt: fromByteArray(nacl.randomBytes(SALT_BYTE_LENGTH)),
		content
	} satisfies z.input<typeof envelopeSchema>)

	return { ...sealBytes(envelopeBytes, key), commitment: computeCommitment(envelopeBytes) }
}

/** Returns null unless `envelopeBytes` are a valid envelope that names `identity`. */
export function parseEnvelope(
	envelopeBytes: Uint8Array,
	identity: MessageIdentity
): MessageContent | null {
	const envelope = decodeJson(envelopeBytes, envelopeSchema)
	const hasSameIdentity =
		envelope?.messageId === identity.id &&
		envelope.conversationId === identity.conversationId &&
		envelope.senderId === identity.senderId
	return hasSameIdentity ? envelope.content : null
}

/** Returns null unless `envelopeBytes` are the envelope to which the sender committed in `message`. */
export function verifyEnvelope(
	envelopeBytes: Uint8Array,
	message: CommittedMessage
): MessageContent | null {
	if (computeCommitment(envelopeBytes) !== message.commitment) return null
	const content = parseEnvelope(envelopeBytes, message)
	return message.kind === (content?.image ? 'image' : 'text') ? content : null
}

export function openEnvelope(
	message: CommittedMessage & SealedEnvelope,
	key: Uint8Array
): MessageContent | null {
	const envelopeBytes = openBytes(message, key)
	return envelopeBytes && verifyEnvelope(envelopeBytes, message)
}
