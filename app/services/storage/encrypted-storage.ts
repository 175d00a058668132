import { fromByteArray, toByteArray } from 'base64-js'

import { createSerialQueue } from '@core/async/serial-queue'

import type { CipherKey } from '@/libs/device/cipher'
import type { KeyValueStore } from '@/libs/device/key-value-store'

/** JSON values, encrypted on disk. Keys are not encrypted. Operations run in the order of their calls. */
export interface EncryptedStorage {
	/** Resolves to null when `key` is absent, or was written under a secret that the device lost. */
	readValue<Value>(key: string): Promise<Value | null>
	writeValue(key: string, value: unknown): Promise<void>
	removeValue(key: string): Promise<void>
	listKeys(keyPrefix: string): Promise<string[]>
	/** Removes every value and ignores later writes, which requests still in flight may make. */
	destroyStorage(): Promise<void>
}

interface EncryptedStorageOptions {
	cipherKey: CipherKey
	keyValueStore: KeyValueStore
	namespace: string
}

export function createEncryptedStorage({
	cipherKey,
	keyValueStore,
	namespace
}: EncryptedStorageOptions): EncryptedStorage {
	let isDestroyed = false

	// Encryption is asynchronous, so without a queue an older write could land after a newer one.
	const enqueueOperation = createSerialQueue()

	async function listStoredKeys(keyPrefix: string): Promise<string[]> {
		const storedKeys = await keyValueStore.getAllKeys()
		return storedKeys.filter(storedKey => storedKey.startsWith(namespace + keyPrefix))
	}

	return {
		async readValue(key) {
			const sealed = await enqueueOperation(() => keyValueStore.getItem(namespace + key))
			if (sealed === null) return null
			const plaintext = await cipherKey.decryptBytes(toByteArray(sealed)).catch(() => null)
			return plaintext && JSON.parse(new TextDecoder().decode(plaintext))
		},
		writeValue(key, value) {
			const plaintext = new TextEncoder().encode(JSON.stringify(value))
			return enqueueOperation(async () => {
				const sealed = await cipherKey.encryptBytes(plaintext)
				if (!isDestroyed)
					await keyValueStore.setItem(namespace + key, fromByteArray(sealed))
			})
		},
		removeValue: key => enqueueOperation(() => keyValueStore.removeItem(namespace + key)),
		async listKeys(keyPrefix) {
			const storedKeys = await enqueueOperation(() => listStoredKeys(keyPrefix))
			return storedKeys.map(storedKey => storedKey.slice(namespace.length))
		},
		destroyStorage() {
			isDestroyed = true
			return enqueueOperation(async () => keyValueStore.multiRemove(await listStoredKeys('')))
		}
	}
}
