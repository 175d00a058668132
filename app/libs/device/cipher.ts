export const CIPHER_KEY_BYTE_LENGTH = 32

/** AES-256-GCM and SHA-256 off the JavaScript thread, for data too large for tweetnacl. */
export interface Cipher {
	/** Resolves to a random 12-byte IV, the ciphertext and the 16-byte tag, concatenated. */
	encryptBytes(plaintext: Uint8Array, key: Uint8Array): Promise<Uint8Array>
	/** Rejects when `sealed` fails authentication under `key`. */
	decryptBytes(sealed: Uint8Array, key: Uint8Array): Promise<Uint8Array>
	computeDigest(bytes: Uint8Array): Promise<Uint8Array>
}
