import type { i18n as I18n } from 'i18next'

import { createI18n } from '@core/i18n/create-i18n'
import type { Language } from '@core/i18n/define-strings'

import { CONSOLE_NAMESPACES } from './console-namespaces'

export function createConsoleI18n(language: Language): I18n {
	return createI18n(language, CONSOLE_NAMESPACES)
}
