import { initializeApp } from 'firebase/app'
import { type Persistence, connectAuthEmulator } from 'firebase/auth'
import { connectFirestoreEmulator } from 'firebase/firestore'
import { connectFunctionsEmulator } from 'firebase/functions'

import { type FirebaseClients, createFirebaseClients } from '@/libs/firebase/firebase-clients'

import type { Ports } from './ports'
import { DEV_PROJECT_ID } from './project-id'

export interface EmulatorClientOptions {
	host: string
	ports: Ports
	persistence: Persistence
	/** Must be unique when one process runs several clients. */
	appName?: string
	/** The Auth and Functions emulators serve only the default project. */
	projectId?: string
}

export function createEmulatorClients({
	host,
	ports,
	persistence,
	appName,
	projectId = DEV_PROJECT_ID
}: EmulatorClientOptions): FirebaseClients {
	const app = initializeApp({ projectId, apiKey: 'emulator-api-key' }, appName)
	const clients = createFirebaseClients(app, persistence)
	connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true })
	connectFirestoreEmulator(clients.firestore, host, ports.firestore)
	connectFunctionsEmulator(clients.functions, host, ports.functions)
	return clients
}
