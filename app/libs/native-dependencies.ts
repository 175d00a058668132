import AsyncStorage from '@react-native-async-storage/async-storage'
import { getRandomValues } from 'expo-crypto'
import nacl from 'tweetnacl'

import type { AppDependencies } from './dependencies'
import { expoCipher } from './device/expo-cipher'
import { expoDeviceAuthenticator } from './device/expo-device-authenticator'
import { expoDeviceCalendar } from './device/expo-device-calendar'
import { expoFileStore } from './device/expo-file-store'
import { expoKeyStore } from './device/expo-key-store'
import { createExpoPushGateway } from './device/expo-push-gateway'
import { expoReminderScheduler } from './device/expo-reminder-scheduler'
import { expoScreenCapture } from './device/expo-screen-capture'
import { createNetInfoMonitor } from './device/net-info-monitor'
import type { FirebaseClients } from './firebase/firebase-clients'

export function createNativeDependencies(
	firebase: FirebaseClients,
	contactEmail: string
): AppDependencies {
	// Hermes has no `crypto` global, so tweetnacl has no source of randomness until it is given one.
	nacl.setPRNG((bytes, byteLength) => bytes.set(getRandomValues(new Uint8Array(byteLength))))

	return {
		firebase,
		cipher: expoCipher,
		deviceAuthenticator: expoDeviceAuthenticator,
		deviceCalendar: expoDeviceCalendar,
		fileStore: expoFileStore,
		keyStore: expoKeyStore,
		keyValueStore: AsyncStorage,
		networkMonitor: createNetInfoMonitor(),
		pushGateway: createExpoPushGateway(firebase),
		reminderScheduler: expoReminderScheduler,
		screenCapture: expoScreenCapture,
		contactEmail
	}
}
