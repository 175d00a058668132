import type { KeyStore } from '@/libs/device/key-store'
import type { KeyValueStore } from '@/libs/device/key-value-store'

const SECURE_STORE_NAME_PATTERN = /^[\w.-]+$/

/** Refuses the names that expo-secure-store refuses. */
function getStorageKey(name: string): string {
	if (!SECURE_STORE_NAME_PATTERN.test(name)) {
		throw new Error(`name is "${name}"; expected a match for ${SECURE_STORE_NAME_PATTERN}`)
	}
	return `secret/${name}`
}

/** Keeps secrets unencrypted in `keyValueStore`. */
export function createFakeKeyStore(keyValueStore: KeyValueStore): KeyStore {
	return {
		getSecret: async name => keyValueStore.getItem(getStorageKey(name)),
		setSecret: async (name, value) => keyValueStore.setItem(getStorageKey(name), value),
		deleteSecret: async name => keyValueStore.removeItem(getStorageKey(name))
	}
}
