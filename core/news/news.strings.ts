import { defineStrings } from '../i18n/define-strings'

export const newsStrings = defineStrings({ en: {}, ko: {} })
