import { GrpcStatus } from 'firebase-admin/firestore'
import {
	type CallableFunction,
	type CallableRequest,
	type FunctionsErrorCode,
	HttpsError,
	onCall
} from 'firebase-functions/https'
import * as logger from 'firebase-functions/logger'

import { ApiError } from '@core/api/api-error'
import type { DomainContract } from '@core/api/contract'
import type { ApiErrorCode } from '@core/api/error-codes'
import { FUNCTIONS_REGION } from '@core/api/region'

import type { ServerContext } from './context'
import { type Domain, handleDomainRequest } from './domain-request'
import { hasErrorCode } from './has-error-code'

export type Callable = CallableFunction<unknown, Promise<unknown>>

/** The status serves logs and monitoring. Clients read the `ApiErrorCode` in the details. */
const STATUSES: Partial<Record<ApiErrorCode, FunctionsErrorCode>> = {
	internal: 'internal',
	unavailable: 'unavailable',
	unauthenticated: 'unauthenticated',
	'permission-denied': 'permission-denied',
	'invalid-input': 'invalid-argument',
	'not-found': 'not-found',
	'rate-limited': 'resource-exhausted'
}

/** Failures of Firestore and Auth after which the same request may succeed. */
const TRANSIENT_ERROR_CODES = [
	GrpcStatus.ABORTED,
	GrpcStatus.DEADLINE_EXCEEDED,
	GrpcStatus.INTERNAL,
	GrpcStatus.RESOURCE_EXHAUSTED,
	GrpcStatus.UNAVAILABLE,
	'app/network-error',
	'app/network-timeout'
]

function toHttpsError({ code, message, parameters }: ApiError): HttpsError {
	return new HttpsError(STATUSES[code] ?? 'failed-precondition', message, { code, parameters })
}

export function createCallable(
	handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>
): Callable {
	return onCall({ region: FUNCTIONS_REGION }, async request => {
		// iOS may otherwise keep the response in its disk cache, outside the encrypted storage.
		request.rawRequest.res?.set('Cache-Control', 'no-store')
		try {
			return await handleRequest(request)
		} catch (error) {
			if (error instanceof ApiError) throw toHttpsError(error)
			logger.error('Unhandled error in a callable', error)
			const code = hasErrorCode(error, TRANSIENT_ERROR_CODES) ? 'unavailable' : 'internal'
			throw toHttpsError(
				new ApiError(code, 'The request failed; the server log has the cause')
			)
		}
	})
}

export function createDomainCallable<Contract extends DomainContract>(
	getContext: () => ServerContext,
	domain: Domain<Contract>
): Callable {
	return createCallable(({ data, auth }) =>
		handleDomainRequest(getContext(), domain, { data, token: auth?.token })
	)
}
