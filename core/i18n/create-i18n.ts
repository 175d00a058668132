import { type i18n as I18n, createInstance } from 'i18next'

import type { Language } from './define-strings'
import { type Namespaces, STRING_NAMESPACES, getResources } from './resources'

export function createI18n(language: Language, additionalNamespaces: Namespaces = {}): I18n {
	const i18n = createInstance()
	void i18n.init({
		lng: language,
		fallbackLng: 'en',
		defaultNS: 'common',
		resources: getResources({ ...STRING_NAMESPACES, ...additionalNamespaces }),
		initAsync: false,
		// React renders strings as text, so HTML escaping would show as entities.
		interpolation: { escapeValue: false }
	})
	return i18n
}
