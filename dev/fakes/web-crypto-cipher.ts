import type { Cipher } from '@/libs/device/cipher'

const ALGORITHM_NAME = 'AES-GCM'
const IV_BYTE_LENGTH = 12

function importKey(key: Uint8Array): Promise<CryptoKey> {
	return crypto.subtle.importKey('raw', key.slice(), ALGORITHM_NAME, false, [
		'encrypt',
		'decrypt'
	])
}

/** For plain Node, where expo-crypto does not load. Both produce the same format. */
export const webCryptoCipher: Cipher = {
	async encryptBytes(plaintext, key) {
		const iv = crypto.getRandomValues(new Uint8Array(IV_BYTE_LENGTH))
		const ciphertext = await crypto.subtle.encrypt(
			{ name: ALGORITHM_NAME, iv },
			await importKey(key),
			plaintext.slice()
		)
		const sealed = new Uint8Array(IV_BYTE_LENGTH + ciphertext.byteLength)
		sealed.set(iv)
		sealed.set(new Uint8Array(ciphertext), IV_BYTE_LENGTH)
		return sealed
	},
	async decryptBytes(sealed, key) {
		const algorithm = { name: ALGORITHM_NAME, iv: sealed.slice(0, IV_BYTE_LENGTH) }
		return new Uint8Array(
			await crypto.subtle.decrypt(
				algorithm,
				await importKey(key),
				sealed.slice(IV_BYTE_LENGTH)
			)
		)
	},
	async computeDigest(bytes) {
		return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice()))
	}
}
