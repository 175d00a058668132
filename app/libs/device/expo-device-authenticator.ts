import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication'

import type { DeviceAuthenticator } from './device-authenticator'

export const expoDeviceAuthenticator: DeviceAuthenticator = {
	isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
	authenticateUser: async promptMessage => (await authenticateAsync({ promptMessage })).success
}
