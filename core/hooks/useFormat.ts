import { useMemo } from 'react'

import { type Formatters, createFormatters } from '../i18n/format'
import { useLanguage } from './useLanguage'

/** The date and number formatters, bound to the language in use. */
export function useFormat(): Formatters {
	const language = useLanguage()
	return useMemo(() => createFormatters(language), [language])
}
