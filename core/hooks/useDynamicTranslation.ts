import { useTranslation } from 'react-i18next'

import type { Translate } from '../i18n/validation-message'

/** `t` for keys that are built at run time, which its key types cannot check. */
export function useDynamicTranslation(): Translate {
	return useTranslation().t as unknown as Translate
}
