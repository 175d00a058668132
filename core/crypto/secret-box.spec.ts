import { fromByteArray, toByteArray } from 'base64-js'
import sodium from 'libsodium-wrappers'
import nacl from 'tweetnacl'

import { openBytes, sealBytes } from './secret-box'
import { deriveSharedKey } from './shared-key'

const TEXT = '12번 침상 lactate 4.1 🩺'

const ownKeyPair = nacl.box.keyPair()
let peerKeyPair
let sharedKey

beforeAll(async () => {
	await sodium.ready
	peerKeyPair = sodium.crypto_box_keypair()
	sharedKey = deriveSharedKey(fromByteArray(peerKeyPair.publicKey), ownKeyPair.secretKey)
})

describe('libsodium interoperability', () => {
	it('libsodium opens our box', () => {
		const { ciphertext, nonce } = sealBytes(new TextEncoder().encode(TEXT), sharedKey)

		const text = sodium.crypto_box_open_easy(
			toByteArray(ciphertext),
			toByteArray(nonce),
			ownKeyPair.publicKey,
			peerKeyPair.privateKey,
			'text'
		)

		expect(text).toBe(TEXT)
	})

	it('we open a libsodium box', () => {
		const nonce = sodium.randombytes_buf(24)
		const ciphertext = sodium.crypto_box_easy(
			TEXT,
			nonce,
			ownKeyPair.publicKey,
			peerKeyPair.privateKey
		)

		const bytes = openBytes(
			{ ciphertext: fromByteArray(ciphertext), nonce: fromByteArray(nonce) },
			sharedKey
		)

		expect(new TextDecoder().decode(bytes)).toBe(TEXT)
	})

	it('libsodium opens our secret box under a group key', () => {
		const groupKey = sodium.crypto_secretbox_keygen()
		const { ciphertext, nonce } = sealBytes(new TextEncoder().encode(TEXT), groupKey)

		expect(
			sodium.crypto_secretbox_open_easy(
				toByteArray(ciphertext),
				toByteArray(nonce),
				groupKey,
				'text'
			)
		).toBe(TEXT)
	})
})
