import { fromByteArray, toByteArray } from 'base64-js'
import nacl from 'tweetnacl'

import { ApiError } from '@core/api/api-error'
import type { ImageAttachment } from '@core/messaging/envelope'

import { CIPHER_KEY_BYTE_LENGTH, type Cipher } from '@/libs/device/cipher'

export interface PlainImage {
	bytes: Uint8Array
	width: number
	height: number
}

export async function encryptImage(
	cipher: Cipher,
	{ bytes, width, height }: PlainImage
): Promise<{ file: Uint8Array; attachment: ImageAttachment }> {
	const key = nacl.randomBytes(CIPHER_KEY_BYTE_LENGTH)
	const cipherKey = await cipher.importKey(key)
	const file = await cipherKey.encryptBytes(bytes)
	const digest = await cipher.computeDigest(file)
	return {
		file,
		attachment: { key: fromByteArray(key), digest: fromByteArray(digest), width, height }
	}
}

/** Every member knows the key, so only the digest shows that `file` is the one that the sender chose. */
export async function decryptImage(
	cipher: Cipher,
	file: Uint8Array,
	attachment: ImageAttachment
): Promise<Uint8Array> {
	const digest = fromByteArray(await cipher.computeDigest(file))
	if (digest !== attachment.digest) {
		throw new ApiError(
			'envelope-mismatch',
			`The file has digest=${digest}; expected ${attachment.digest}`
		)
	}
	const cipherKey = await cipher.importKey(toByteArray(attachment.key))
	return cipherKey.decryptBytes(file)
}
