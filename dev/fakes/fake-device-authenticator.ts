import type { DeviceAuthenticator } from '@/libs/device/device-authenticator'
import type { KeyValueStore } from '@/libs/device/key-value-store'

/** Holds `accept` or `refuse`: the result of every prompt. Without it the device has no passcode. */
export const FAKE_PASSCODE_KEY = 'fakePasscode'

export function createFakeDeviceAuthenticator(keyValueStore: KeyValueStore): DeviceAuthenticator {
	return {
		isAvailable: async () => (await keyValueStore.getItem(FAKE_PASSCODE_KEY)) !== null,
		authenticateUser: async () => (await keyValueStore.getItem(FAKE_PASSCODE_KEY)) === 'accept'
	}
}
