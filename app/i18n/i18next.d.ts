import 'i18next'

import type { StringResources } from '@core/i18n/resources'

declare module 'i18next' {
	interface CustomTypeOptions {
		defaultNS: 'common'
		resources: StringResources
	}
}
