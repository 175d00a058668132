import { type i18n as I18n, createInstance } from 'i18next'

import type { Language } from '@core/i18n/define-strings'
import { STRING_NAMESPACES, getResources } from '@core/i18n/resources'

import { CONSOLE_NAMESPACES } from './console-namespaces'

export function createConsoleI18n(language: Language): I18n {
	const i18n = createInstance({
		resources: getResources({ ...STRING_NAMESPACES, ...CONSOLE_NAMESPACES }),
		lng: language,
		defaultNS: 'common',
		// React escapes the rendered text.
		interpolation: { escapeValue: false }
	})
	void i18n.init()
	return i18n
}
