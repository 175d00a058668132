import { type i18n as I18n, createInstance } from 'i18next'

import type { Language } from '@core/i18n/define-strings'
import { STRING_NAMESPACES, getResources } from '@core/i18n/resources'

export function createI18n(language: Language): I18n {
	const i18n = createInstance()
	void i18n.init({
		lng: language,
		fallbackLng: 'en',
		defaultNS: 'common',
		resources: getResources(STRING_NAMESPACES),
		initAsync: false,
		// React Native renders strings as text, so HTML escaping would show as entities.
		interpolation: { escapeValue: false }
	})
	return i18n
}
