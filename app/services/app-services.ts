import { httpsCallable } from 'firebase/functions'

import { type ApiClient, createApiClient } from '@core/api/api-client'
import { REQUEST_TIMEOUT_MS } from '@core/async/timers'

import type { AppDependencies } from '@/libs/dependencies'

import {
	type Connection,
	assertNetworkConnected,
	monitorConnection
} from './connection/connection.service'

/** What the app has whether or not an account is signed in. */
export interface AppServices extends AppDependencies, ApiClient {
	connection: Connection
}

/** The services run until `signal` aborts. */
export function startAppServices(dependencies: AppDependencies, signal: AbortSignal): AppServices {
	const { firestore, functions } = dependencies.firebase
	const connection = monitorConnection(dependencies.networkMonitor, firestore, signal)
	const apiClient = createApiClient((callableName, data) => {
		assertNetworkConnected(connection)
		return httpsCallable(functions, callableName, { timeout: REQUEST_TIMEOUT_MS })(data)
	})
	return { ...dependencies, ...apiClient, connection }
}
