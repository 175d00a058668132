import { isConnectionError, toApiError } from '@core/api/api-error'
import { useErrorMessage } from '@core/hooks/useErrorMessage'

interface SignInError {
	/** The server refused the input. */
	fieldError?: string
	/** The same input may succeed on a retry. */
	retryMessage?: string
}

export function useSignInError(error: Error | null): SignInError {
	const getErrorMessage = useErrorMessage()
	if (!error) return {}

	const { code } = toApiError(error)
	const isRetryable =
		isConnectionError(error) || code === 'mail-unavailable' || code === 'internal'
	return isRetryable
		? { retryMessage: getErrorMessage(error) }
		: { fieldError: getErrorMessage(error) }
}
