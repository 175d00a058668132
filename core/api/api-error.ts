import { z } from 'zod'

import { type ApiErrorCode, errorStrings } from './error-codes'

/** Values that the user's message for the code interpolates, or that a client acts on. */
export type ApiErrorParameters = Record<string, string | number>

/** A typed failure. `message` is for logs; users see the `errors` string of `code`. */
export class ApiError extends Error {
	readonly code: ApiErrorCode
	readonly parameters: ApiErrorParameters

	constructor(code: ApiErrorCode, message: string, parameters: ApiErrorParameters = {}) {
		super(message)
		this.name = 'ApiError'
		this.code = code
		this.parameters = parameters
	}
}

const firebaseErrorSchema = z.object({
	code: z.string(),
	message: z.string(),
	details: z
		.object({
			code: z.enum(Object.keys(errorStrings.en) as ApiErrorCode[]),
			parameters: z.record(z.string(), z.union([z.string(), z.number()]))
		})
		.optional()
})

const CODES_BY_FIREBASE_CODE: Record<string, ApiErrorCode> = {
	// The Functions SDK reports a failed connection as `internal`. A failed handler has details.
	'functions/internal': 'unavailable',
	'functions/unknown': 'unavailable',
	'functions/unavailable': 'unavailable',
	'functions/deadline-exceeded': 'unavailable',
	'functions/resource-exhausted': 'unavailable',
	'functions/unauthenticated': 'unauthenticated',
	'auth/network-request-failed': 'unavailable',
	'auth/user-token-expired': 'unauthenticated',
	unavailable: 'unavailable',
	'deadline-exceeded': 'unavailable',
	'resource-exhausted': 'unavailable',
	aborted: 'unavailable',
	unknown: 'unavailable',
	unauthenticated: 'unauthenticated',
	'permission-denied': 'permission-denied',
	'not-found': 'not-found'
}

/** Converts anything that a client call can throw, including the Firebase SDK's errors. */
export function toApiError(error: unknown): ApiError {
	if (error instanceof ApiError) return error

	const firebaseError = firebaseErrorSchema.safeParse(error)
	if (!firebaseError.success) return new ApiError('internal', String(error))

	const { code, message, details } = firebaseError.data
	if (details) return new ApiError(details.code, message, details.parameters)
	return new ApiError(CODES_BY_FIREBASE_CODE[code] ?? 'internal', message)
}

/** True when the server's answer is unknown, so the same request may succeed later. */
export function isConnectionError(error: unknown): boolean {
	const { code } = toApiError(error)
	return code === 'offline' || code === 'unavailable'
}
