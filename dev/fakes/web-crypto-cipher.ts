import type { Cipher, CipherKey } from '@/libs/device/cipher'

const ALGORITHM_NAME = 'AES-GCM'
const IV_BYTE_LENGTH = 12

async function importKey(keyBytes: Uint8Array): Promise<CipherKey> {
	const key = await crypto.subtle.importKey('raw', keyBytes.slice(), ALGORITHM_NAME, false, [
		'encrypt',
		'decrypt'
	])
	return {
		async encryptBytes(plaintext) {
			const iv = crypto.getRandomValues(new Uint8Array(IV_BYTE_LENGTH))
			const algorithm = { name: ALGORITHM_NAME, iv }
			const ciphertext = await crypto.subtle.encrypt(algorithm, key, plaintext.slice())
			const sealed = new Uint8Array(IV_BYTE_LENGTH + ciphertext.byteLength)
			sealed.set(iv)
			sealed.set(new Uint8Array(ciphertext), IV_BYTE_LENGTH)
			return sealed
		},
		async decryptBytes(sealed) {
			const algorithm = { name: ALGORITHM_NAME, iv: sealed.slice(0, IV_BYTE_LENGTH) }
			return new Uint8Array(
				await crypto.subtle.decrypt(algorithm, key, sealed.slice(IV_BYTE_LENGTH))
			)
		}
	}
}

/** For plain Node, where expo-crypto does not load. Both produce the same format. */
export const webCryptoCipher: Cipher = {
	importKey,
	async computeDigest(bytes) {
		return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice()))
	}
}
