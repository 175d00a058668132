import { type KeyStore, getDeviceKeyName } from '@/libs/device/key-store'

import type { SeedAccount } from '../seed/seed-accounts'

type SeededDevice = Pick<SeedAccount, 'id' | 'deviceSecretKey'>

function getErasureMarkerName(name: string): string {
	return `erased.${name}`
}

/** Makes this device the registered device of each account, until the app erases or replaces its key. */
export function createSeededKeyStore(keyStore: KeyStore, accounts: SeededDevice[]): KeyStore {
	const seededKeys = new Map(
		accounts.map(({ id, deviceSecretKey }) => [getDeviceKeyName(id), deviceSecretKey])
	)

	async function getSeededKey(name: string): Promise<string | null> {
		const isErased = (await keyStore.getSecret(getErasureMarkerName(name))) !== null
		return isErased ? null : (seededKeys.get(name) ?? null)
	}

	return {
		getSecret: async name => (await keyStore.getSecret(name)) ?? getSeededKey(name),
		setSecret: (name, value) => keyStore.setSecret(name, value),
		async deleteSecret(name) {
			if (seededKeys.has(name)) await keyStore.setSecret(getErasureMarkerName(name), 'true')
			await keyStore.deleteSecret(name)
		}
	}
}
