import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import { getReactNativePersistence } from 'firebase/auth'

import type { AppDependencies } from '@/libs/dependencies'
import { createNativeDependencies } from '@/libs/native-dependencies'

import { createEmulatorClients } from '../emulator-clients'
import { getBackendAddress } from '../ports'

/** The production adapters, connected to the emulators on the machine that runs Metro. */
export function createPhoneDependencies(contactEmail: string): AppDependencies {
	const hostUri = Constants.expoConfig?.hostUri
	if (!hostUri)
		throw new Error('expoConfig.hostUri is absent; the dev entry must be loaded from Metro')

	const firebase = createEmulatorClients({
		...getBackendAddress(new URL(`http://${hostUri}`), 'metro'),
		persistence: getReactNativePersistence(AsyncStorage)
	})
	return createNativeDependencies(firebase, contactEmail)
}
