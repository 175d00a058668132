import aesModule from 'expo-crypto/build/aes/ExpoCryptoAES'

import { CIPHER_KEY_BYTE_LENGTH } from './cipher'
import { expoCipher } from './expo-cipher'

const KEY_BYTES = new Uint8Array(CIPHER_KEY_BYTE_LENGTH).fill(7)
const PLAINTEXT = [1, 2, 3, 0, 0]

describe('expoCipher', () => {
	it('keeps the trailing zero bytes of a plaintext', async () => {
		const key = await expoCipher.importKey(KEY_BYTES)
		const sealed = await key.encryptBytes(Uint8Array.from(PLAINTEXT))

		expect([...(await key.decryptBytes(sealed))]).toEqual(PLAINTEXT)
	})

	it('removes the 16 zero bytes that Android 9 appends', async () => {
		const key = await expoCipher.importKey(KEY_BYTES)
		const sealed = await key.encryptBytes(Uint8Array.from(PLAINTEXT))
		jest.spyOn(aesModule, 'decryptAsync').mockResolvedValueOnce(
			Uint8Array.from([...PLAINTEXT, ...new Uint8Array(16)])
		)

		expect([...(await key.decryptBytes(sealed))]).toEqual(PLAINTEXT)
	})
})
