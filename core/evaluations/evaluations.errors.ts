import { defineStrings } from '../i18n/define-strings'

export const evaluationsErrors = defineStrings({ en: {}, ko: {} })
