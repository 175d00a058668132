import * as SecureStore from 'expo-secure-store'

import type { KeyStore } from './key-store'

// Excluded from backups and from transfers to another device.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const expoKeyStore: KeyStore = {
	getSecret: name => SecureStore.getItemAsync(name, OPTIONS),
	setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
	deleteSecret: name => SecureStore.deleteItemAsync(name, OPTIONS)
}
