import nacl from 'tweetnacl'

import { waitForDelay } from '@core/async/timers'

import { CIPHER_KEY_BYTE_LENGTH } from '@/libs/device/cipher'

import { createMemoryKeyValueStore } from '@dev/fakes/memory-key-value-store'
import { webCryptoCipher } from '@dev/fakes/web-crypto-cipher'

import { createEncryptedStorage } from './encrypted-storage'

let options
let storage

function generateCipherKey() {
	return webCryptoCipher.importKey(nacl.randomBytes(CIPHER_KEY_BYTE_LENGTH))
}

beforeEach(async () => {
	options = {
		cipherKey: await generateCipherKey(),
		keyValueStore: createMemoryKeyValueStore(),
		namespace: 'kim/'
	}
	storage = createEncryptedStorage(options)
})

it('reads a value back after a restart', async () => {
	await storage.writeValue('draft', { text: '당직 🩺' })

	expect(await createEncryptedStorage(options).readValue('draft')).toEqual({ text: '당직 🩺' })
})

it('stores no plaintext', async () => {
	await storage.writeValue('draft', 'confidential')

	const storedValue = await options.keyValueStore.getItem('kim/draft')
	expect(Buffer.from(storedValue, 'base64').toString()).not.toContain('confidential')
})

it('reads a value as absent when its secret key was lost', async () => {
	await storage.writeValue('draft', 'text')

	const cipherKey = await generateCipherKey()
	expect(await createEncryptedStorage({ ...options, cipherKey }).readValue('draft')).toBeNull()
})

it('keeps the later of two writes when the earlier encrypts more slowly', async () => {
	const { encryptBytes } = options.cipherKey
	jest.spyOn(options.cipherKey, 'encryptBytes').mockImplementationOnce(async plaintext => {
		await waitForDelay(20)
		return encryptBytes(plaintext)
	})

	await Promise.all([
		storage.writeValue('draft', 'earlier'),
		storage.writeValue('draft', 'later')
	])

	expect(await storage.readValue('draft')).toBe('later')
})

it('keeps working after a write fails', async () => {
	jest.spyOn(options.keyValueStore, 'setItem').mockRejectedValueOnce(
		new Error('The disk is full')
	)
	await expect(storage.writeValue('draft', 'first')).rejects.toThrow('The disk is full')

	await storage.writeValue('draft', 'second')

	expect(await storage.readValue('draft')).toBe('second')
})

it('lists the keys that start with a prefix', async () => {
	await Promise.all(['outbox/1', 'outbox/2', 'draft'].map(key => storage.writeValue(key, true)))

	expect(await storage.listKeys('outbox/')).toEqual(['outbox/1', 'outbox/2'])
})

describe('destroyStorage', () => {
	it('removes only its own namespace', async () => {
		await storage.writeValue('draft', 'text')
		await createEncryptedStorage({ ...options, namespace: 'lee/' }).writeValue('draft', 'text')

		await storage.destroyStorage()

		expect(await options.keyValueStore.getAllKeys()).toEqual(['lee/draft'])
	})

	it('ignores a later write', async () => {
		await storage.destroyStorage()

		await storage.writeValue('draft', 'text')

		expect(await options.keyValueStore.getAllKeys()).toEqual([])
	})
})
