import { getDeviceKeyName } from '@/libs/device/key-store'

import { createFakeKeyStore } from '../fakes/fake-key-store'
import { createMemoryKeyValueStore } from '../fakes/memory-key-value-store'
import { createSeededKeyStore } from './seeded-key-store'

const ACCOUNTS = [{ id: 'surgeon', deviceSecretKey: 'seeded-key' }]
const KEY_NAME = getDeviceKeyName('surgeon')

function createDeviceKeyStore() {
	return createFakeKeyStore(createMemoryKeyValueStore())
}

describe('createSeededKeyStore', () => {
	it('returns the seeded key on a device that has none', async () => {
		const keyStore = createSeededKeyStore(createDeviceKeyStore(), ACCOUNTS)

		expect(await keyStore.getSecret(KEY_NAME)).toBe('seeded-key')
	})

	it('prefers a key that the app stored', async () => {
		const keyStore = createSeededKeyStore(createDeviceKeyStore(), ACCOUNTS)

		await keyStore.setSecret(KEY_NAME, 'new-key')

		expect(await keyStore.getSecret(KEY_NAME)).toBe('new-key')
	})

	it('keeps an erased key erased after a restart', async () => {
		const deviceKeyStore = createDeviceKeyStore()
		await createSeededKeyStore(deviceKeyStore, ACCOUNTS).deleteSecret(KEY_NAME)

		const restartedKeyStore = createSeededKeyStore(deviceKeyStore, ACCOUNTS)

		expect(await restartedKeyStore.getSecret(KEY_NAME)).toBeNull()
	})
})
