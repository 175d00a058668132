import { fromByteArray, toByteArray } from 'base64-js'
import nacl from 'tweetnacl'
import { z } from 'zod'

import { decodeJson, encodeJson } from '../crypto/json-bytes'
import { base64KeySchema } from '../crypto/public-key'
import { openBytes, sealBytes } from '../crypto/secret-box'

const GROUP_KEY_FORMAT_VERSION = 1

export interface KeyEpochLocator {
	conversationId: string
	keyEpoch: number
}

export interface WrappedGroupKey {
	encryptedGroupKey: string
	nonce: string
}

/** `conversations/{id}/keyEpochs/{keyEpoch}`. It never changes once published. */
export interface KeyEpoch {
	publisherId: string
	publisherKeyVersion: number
	/** By user id, each with the version of the device key for which it was wrapped. */
	memberKeys: Record<string, WrappedGroupKey & { keyVersion: number }>
}

// The plaintext names its epoch, so that the server cannot replay a key that a removed member holds.
const groupKeyPayloadSchema = z.object({
	formatVersion: z.literal(GROUP_KEY_FORMAT_VERSION),
	conversationId: z.string(),
	keyEpoch: z.number(),
	groupKey: base64KeySchema
})

export function getKeyEpochPath({ conversationId, keyEpoch }: KeyEpochLocator): string {
	return `conversations/${conversationId}/keyEpochs/${keyEpoch}`
}

export function generateGroupKey(): Uint8Array {
	return nacl.randomBytes(nacl.secretbox.keyLength)
}

export function wrapGroupKey(
	{ conversationId, keyEpoch }: KeyEpochLocator,
	groupKey: Uint8Array,
	sharedKey: Uint8Array
): WrappedGroupKey {
	const payload: z.input<typeof groupKeyPayloadSchema> = {
		formatVersion: GROUP_KEY_FORMAT_VERSION,
		conversationId,
		keyEpoch,
		groupKey: fromByteArray(groupKey)
	}
	const { ciphertext, nonce } = sealBytes(encodeJson(payload), sharedKey)
	return { encryptedGroupKey: ciphertext, nonce }
}

/** Returns null unless the key was wrapped under `sharedKey` for the epoch that `locator` names. */
export function unwrapGroupKey(
	locator: KeyEpochLocator,
	{ encryptedGroupKey, nonce }: WrappedGroupKey,
	sharedKey: Uint8Array
): Uint8Array | null {
	const payloadBytes = openBytes({ ciphertext: encryptedGroupKey, nonce }, sharedKey)
	const payload = payloadBytes && decodeJson(payloadBytes, groupKeyPayloadSchema)
	const hasSameEpoch =
		payload?.conversationId === locator.conversationId && payload.keyEpoch === locator.keyEpoch
	return hasSameEpoch ? toByteArray(payload.groupKey) : null
}
