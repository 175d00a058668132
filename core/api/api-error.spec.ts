import { ApiError, isConnectionError, toApiError } from './api-error'

function buildFirebaseError(code, details) {
	return Object.assign(new Error('Request failed'), { code, details })
}

describe('toApiError', () => {
	it('restores the code and parameters that the server sent', () => {
		const details = { code: 'code-incorrect', parameters: { remainingAttemptCount: 4 } }

		expect(
			toApiError(buildFirebaseError('functions/failed-precondition', details))
		).toMatchObject(details)
	})

	it.each([
		['functions/internal', 'unavailable'],
		['functions/deadline-exceeded', 'unavailable'],
		['auth/network-request-failed', 'unavailable'],
		['resource-exhausted', 'unavailable'],
		['aborted', 'unavailable'],
		['unknown', 'unavailable'],
		['permission-denied', 'permission-denied'],
		['failed-precondition', 'internal']
	])('maps the SDK code %s to %s', (firebaseCode, expectedCode) => {
		expect(toApiError(buildFirebaseError(firebaseCode)).code).toBe(expectedCode)
	})

	it('treats a code from a later server release as internal', () => {
		const error = buildFirebaseError('functions/failed-precondition', {
			code: 'added-later',
			parameters: {}
		})

		expect(toApiError(error).code).toBe('internal')
	})

	it.each([new TypeError('value is null'), 'text', null])(
		'treats the thrown value %p as internal',
		error => {
			expect(toApiError(error).code).toBe('internal')
		}
	)
})

describe('isConnectionError', () => {
	it.each(['offline', 'unavailable'])('is true for %s', code => {
		expect(isConnectionError(new ApiError(code, 'No response'))).toBe(true)
	})

	it('is false for a handler that failed', () => {
		expect(
			isConnectionError(
				buildFirebaseError('functions/internal', { code: 'internal', parameters: {} })
			)
		).toBe(false)
	})
})
