import { useCallback } from 'react'

import { toApiError } from '../api/api-error'
import { useDynamicTranslation } from './useDynamicTranslation'
import { useFormat } from './useFormat'

/** Returns a function that puts any thrown value in the user's words. An `endDate` parameter is `YYYY-MM-DD`. */
export function useErrorMessage(): (error: unknown) => string {
	const translate = useDynamicTranslation()
	const { formatCalendarDate } = useFormat()
	return useCallback(
		error => {
			const { code, parameters } = toApiError(error)
			const endDate =
				parameters.endDate && formatCalendarDate(String(parameters.endDate), 'medium')
			return translate(`errors:${code}`, { ...parameters, endDate })
		},
		[formatCalendarDate, translate]
	)
}
