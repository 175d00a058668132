export const CIPHER_KEY_BYTE_LENGTH = 32

export interface CipherKey {
	/** Resolves to a random 12-byte IV, the ciphertext and the 16-byte tag, concatenated. */
	encryptBytes(plaintext: Uint8Array): Promise<Uint8Array>
	/** Rejects when `sealed` fails authentication under this key. */
	decryptBytes(sealed: Uint8Array): Promise<Uint8Array>
}

/** AES-256-GCM and SHA-256 off the JavaScript thread, for data too large for tweetnacl. */
export interface Cipher {
	importKey(keyBytes: Uint8Array): Promise<CipherKey>
	computeDigest(bytes: Uint8Array): Promise<Uint8Array>
}
