import type { Cipher } from './device/cipher'
import type { DeviceAuthenticator } from './device/device-authenticator'
import type { DeviceCalendar } from './device/device-calendar'
import type { FileStore } from './device/file-store'
import type { KeyStore } from './device/key-store'
import type { KeyValueStore } from './device/key-value-store'
import type { NetworkMonitor } from './device/network-monitor'
import type { PushGateway } from './device/push-gateway'
import type { ReminderScheduler } from './device/reminder-scheduler'
import type { ScreenCapture } from './device/screen-capture'
import type { FirebaseClients } from './firebase/firebase-clients'

/** Everything outside the app's own code. Each entry point builds one and hands it to `App`. */
export interface AppDependencies {
	firebase: FirebaseClients
	cipher: Cipher
	deviceAuthenticator: DeviceAuthenticator
	deviceCalendar: DeviceCalendar
	fileStore: FileStore
	keyStore: KeyStore
	keyValueStore: KeyValueStore
	networkMonitor: NetworkMonitor
	pushGateway: PushGateway
	reminderScheduler: ReminderScheduler
	screenCapture: ScreenCapture
	/** The operator's support address. */
	contactEmail: string
}
