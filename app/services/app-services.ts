import type { Auth } from 'firebase/auth'
import { httpsCallable } from 'firebase/functions'

import { type ApiClient, createApiClient } from '@core/api/api-client'
import { ApiError } from '@core/api/api-error'
import { REQUEST_TIMEOUT_MS, applyTimeout } from '@core/async/timers'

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

/** When a refresh fails, the Functions SDK sends the request without a token, and it is refused for good. */
async function refreshExpiredToken(auth: Auth): Promise<void> {
	try {
		await auth.authStateReady()
		await auth.currentUser?.getIdToken()
	} catch (error) {
		throw new ApiError('unavailable', `Refreshing the ID token failed: ${String(error)}`)
	}
}

/** The services run until `signal` aborts. */
export function startAppServices(dependencies: AppDependencies, signal: AbortSignal): AppServices {
	const { auth, firestore, functions } = dependencies.firebase
	const connection = monitorConnection(dependencies.networkMonitor, firestore, signal)
	const apiClient = createApiClient(async (callableName, data) => {
		assertNetworkConnected(connection)
		await applyTimeout(refreshExpiredToken(auth))
		return httpsCallable(functions, callableName, { timeout: REQUEST_TIMEOUT_MS })(data)
	})
	return { ...dependencies, ...apiClient, connection }
}
