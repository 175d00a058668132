import { type Auth, signOut } from 'firebase/auth'
import { type Functions, httpsCallable } from 'firebase/functions'

import { type ApiClient, createApiClient } from '@core/api/api-client'
import { ApiError, toApiError } from '@core/api/api-error'
import type { ApiErrorCode } from '@core/api/error-codes'

/** There is no Firestore client: the console reads and writes only through operations. */
export interface ConsoleDependencies {
	auth: Auth
	functions: Functions
	contactEmail: string
}

export interface ConsoleServices extends ConsoleDependencies, ApiClient {}

const ENDED_SESSION_CODES: ApiErrorCode[] = [
	'unauthenticated',
	'session-revoked',
	'device-replaced'
]

export function createConsoleServices(dependencies: ConsoleDependencies): ConsoleServices {
	const apiClient = createApiClient(async (callableName, data) => {
		if (!navigator.onLine) throw new ApiError('offline', 'navigator.onLine is false')
		try {
			return await httpsCallable(dependencies.functions, callableName)(data)
		} catch (error) {
			if (ENDED_SESSION_CODES.includes(toApiError(error).code))
				await signOut(dependencies.auth)
			throw error
		}
	})
	return { ...dependencies, ...apiClient }
}
