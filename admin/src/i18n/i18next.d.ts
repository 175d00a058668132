import 'i18next'

import type { StringResources } from '@core/i18n/resources'

import type { CONSOLE_NAMESPACES } from './console-namespaces'

declare module 'i18next' {
	// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can augment a module.
	interface ResourceNamespaceMap extends StringResources<typeof CONSOLE_NAMESPACES> {}
}
