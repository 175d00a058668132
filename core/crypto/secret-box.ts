import { fromByteArray, toByteArray } from 'base64-js'
import nacl from 'tweetnacl'

/** XSalsa20-Poly1305 output in base64. Under a key from `deriveSharedKey` it is a NaCl box. */
export interface SealedBytes {
	ciphertext: string
	nonce: string
}

export function sealBytes(plaintext: Uint8Array, key: Uint8Array): SealedBytes {
	const nonce = nacl.randomBytes(nacl.secretbox.nonceLength)
	return {
		ciphertext: fromByteArray(nacl.secretbox(plaintext, nonce, key)),
		nonce: fromByteArray(nonce)
	}
}

/** Returns null when the input is malformed or fails authentication under `key`. */
export function openBytes({ ciphertext, nonce }: SealedBytes, key: Uint8Array): Uint8Array | null {
	try {
		return nacl.secretbox.open(toByteArray(ciphertext), toByteArray(nonce), key)
	} catch {
		return null
	}
}
