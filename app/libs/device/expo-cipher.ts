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
		const sealedData = AESSealedData.fromCombined(sealed)
		const plaintext = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key))
		// Before Android 10 the module's result ends in `tagSize` zero bytes.
		return plaintext.subarray(0, sealed.length - sealedData.ivSize - sealedData.tagSize)
	},
	async computeDigest(bytes) {
		return new Uint8Array(
			await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)
		)
	}
}
