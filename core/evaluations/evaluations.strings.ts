import { defineStrings } from '../i18n/define-strings'

export const evaluationsStrings = defineStrings({ en: {}, ko: {} })
