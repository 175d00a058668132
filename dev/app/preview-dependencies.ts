import AsyncStorage from '@react-native-async-storage/async-storage'
import { browserLocalPersistence } from 'firebase/auth'

import type { AppDependencies } from '@/libs/dependencies'

import { createBrowserClients } from '../browser/browser-clients'
import { browserNetworkMonitor } from '../browser/browser-network-monitor'
import { createFakeDeviceAuthenticator } from '../fakes/fake-device-authenticator'
import { createFakeDeviceCalendar } from '../fakes/fake-device-calendar'
import { createFakeFileStore } from '../fakes/fake-file-store'
import { createFakeKeyStore } from '../fakes/fake-key-store'
import { createFakePushGateway } from '../fakes/fake-push-gateway'
import { createFakeReminderScheduler } from '../fakes/fake-reminder-scheduler'
import { createFakeScreenCapture } from '../fakes/fake-screen-capture'
import { webCryptoCipher } from '../fakes/web-crypto-cipher'

import './preview.css'

/** Fakes for the modules that a browser lacks. They persist in localStorage, through AsyncStorage. */
export async function createPreviewDependencies(contactEmail: string): Promise<AppDependencies> {
	const firebase = await createBrowserClients('metro', browserLocalPersistence)
	return {
		firebase,
		cipher: webCryptoCipher,
		fileStore: createFakeFileStore(AsyncStorage),
		keyStore: createFakeKeyStore(AsyncStorage),
		keyValueStore: AsyncStorage,
		networkMonitor: browserNetworkMonitor,
		pushGateway: createFakePushGateway(firebase),
		deviceAuthenticator: createFakeDeviceAuthenticator(AsyncStorage),
		deviceCalendar: createFakeDeviceCalendar(AsyncStorage),
		reminderScheduler: createFakeReminderScheduler(AsyncStorage),
		screenCapture: createFakeScreenCapture(),
		contactEmail
	}
}
