import { defineStrings } from '../i18n/define-strings'

export const newsErrors = defineStrings({ en: {}, ko: {} })
