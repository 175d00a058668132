import type { AppDependencies } from '@/libs/dependencies'
import type { FileStore } from '@/libs/device/file-store'
import type { FirebaseClients } from '@/libs/firebase/firebase-clients'

import { createFakeDeviceAuthenticator } from '@dev/fakes/fake-device-authenticator'
import { createFakeDeviceCalendar } from '@dev/fakes/fake-device-calendar'
import { createFakeFileStore } from '@dev/fakes/fake-file-store'
import { createFakeKeyStore } from '@dev/fakes/fake-key-store'
import type { FakeNetworkMonitor } from '@dev/fakes/fake-network-monitor'
import { createFakePushGateway } from '@dev/fakes/fake-push-gateway'
import { createFakeReminderScheduler } from '@dev/fakes/fake-reminder-scheduler'
import { createFakeScreenCapture } from '@dev/fakes/fake-screen-capture'
import { createMemoryKeyValueStore } from '@dev/fakes/memory-key-value-store'
import { webCryptoCipher } from '@dev/fakes/web-crypto-cipher'

type DeviceStorage = Pick<AppDependencies, 'fileStore' | 'keyStore' | 'keyValueStore'>

export function createDeviceStorage(): DeviceStorage {
	return {
		fileStore: createFakeFileStore(createMemoryKeyValueStore()),
		keyStore: createFakeKeyStore(createMemoryKeyValueStore()),
		keyValueStore: createMemoryKeyValueStore()
	}
}

/** An upload goes to its signed URL, past the device's proxies. */
function failUploadsWhileOffline(
	fileStore: FileStore,
	networkMonitor: FakeNetworkMonitor
): FileStore {
	return {
		...fileStore,
		async uploadFile(fileName, request) {
			if (!networkMonitor.isConnected()) throw new TypeError('Network request failed')
			return fileStore.uploadFile(fileName, request)
		}
	}
}

export function createFakeDependencies(
	firebase: FirebaseClients,
	storage: DeviceStorage,
	networkMonitor: FakeNetworkMonitor
) {
	return {
		...storage,
		firebase,
		networkMonitor,
		cipher: webCryptoCipher,
		fileStore: failUploadsWhileOffline(storage.fileStore, networkMonitor),
		deviceAuthenticator: createFakeDeviceAuthenticator(storage.keyValueStore),
		pushGateway: createFakePushGateway(firebase),
		deviceCalendar: createFakeDeviceCalendar(storage.keyValueStore),
		reminderScheduler: createFakeReminderScheduler(storage.keyValueStore),
		screenCapture: createFakeScreenCapture(),
		contactEmail: 'support@wardroom.test'
	} satisfies AppDependencies
}
