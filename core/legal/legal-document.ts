import type { Language } from '../i18n/define-strings'

export type LegalDocument = Record<
	Language,
	{ title: string; sections: { heading: string; body: string }[] }
>
