import {
	AESEncryptionKey,
	AESSealedData,
	CryptoDigestAlgorithm,
	aesDecryptAsync,
	aesEncryptAsync,
	digest
} from 'expo-crypto'

import type { Cipher } from './cipher'

export const expoCipher: Cipher = {
	async encryptBytes(plaintext, key) {
		const sealed = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key))
		return sealed.combined()
	},
	async decryptBytes(sealed, key) {
		return aesDecryptAsync(
			AESSealedData.fromCombined(sealed),
			await AESEncryptionKey.import(key)
		)
	},
	async computeDigest(bytes) {
		return new Uint8Array(
			await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)
		)
	}
}
