import type { Language } from '@core/i18n/define-strings'

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
	{ value: 'en', label: 'English' },
	{ value: 'ko', label: '한국어' }
]
