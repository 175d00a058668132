import nacl from 'tweetnacl'

import { encodeJson } from './json-bytes'

const SAFETY_NUMBER_FORMAT_VERSION = 1
const BLOCK_COUNT_PER_IDENTITY = 6
const BLOCK_BYTE_LENGTH = 5
const BLOCK_DIGIT_COUNT = 5

export interface KeyIdentity {
	userId: string
	publicKey: string
}

function computeIdentityBlocks({ userId, publicKey }: KeyIdentity): string[] {
	const digest = nacl.hash(encodeJson([SAFETY_NUMBER_FORMAT_VERSION, userId, publicKey]))

	return Array.from({ length: BLOCK_COUNT_PER_IDENTITY }, (_, index) => {
		const bytes = digest.subarray(index * BLOCK_BYTE_LENGTH, (index + 1) * BLOCK_BYTE_LENGTH)
		const value = bytes.reduce((result, byte) => result * 256 + byte, 0)
		return String(value % 10 ** BLOCK_DIGIT_COUNT).padStart(BLOCK_DIGIT_COUNT, '0')
	})
}

/**
 * Returns twelve blocks of five digits, the same on both devices. Each identity is hashed alone,
 * so a substituted key needs a preimage rather than a collision.
 */
export function computeSafetyNumber(first: KeyIdentity, second: KeyIdentity): string[] {
	const identities = first.userId < second.userId ? [first, second] : [second, first]
	return identities.flatMap(computeIdentityBlocks)
}
