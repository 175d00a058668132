import { useCallback } from 'react'

import { toApiError } from '../api/api-error'
import { useDynamicTranslation } from './useDynamicTranslation'

/** Returns a function that puts any thrown value in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
	const translate = useDynamicTranslation()
	return useCallback(
		error => {
			const { code, parameters } = toApiError(error)
			return translate(`errors:${code}`, { ...parameters })
		},
		[translate]
	)
}
