import {
	AESEncryptionKey,
	AESSealedData,
	CryptoDigestAlgorithm,
	aesDecryptAsync,
	aesEncryptAsync,
	digest
} from 'expo-crypto'

import type { Cipher, CipherKey } from './cipher'

async function importKey(keyBytes: Uint8Array): Promise<CipherKey> {
	const key = await AESEncryptionKey.import(keyBytes)
	return {
		async encryptBytes(plaintext) {
			const sealed = await aesEncryptAsync(plaintext, key)
			return sealed.combined()
		},
		async decryptBytes(sealed) {
			const sealedData = AESSealedData.fromCombined(sealed)
			const plaintext = await aesDecryptAsync(sealedData, key)
			// Before Android 10 the module's result ends in `tagSize` zero bytes.
			return plaintext.subarray(0, sealed.length - sealedData.ivSize - sealedData.tagSize)
		}
	}
}

export const expoCipher: Cipher = {
	importKey,
	async computeDigest(bytes) {
		return new Uint8Array(
			await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)
		)
	}
}
