import { createContext, useContext } from 'react'

import type { Language } from '../i18n/define-strings'

export const LanguageContext = createContext<Language>('en')

/** The language in use: the user's choice, or else the device's. */
export function useLanguage(): Language {
	return useContext(LanguageContext)
}
