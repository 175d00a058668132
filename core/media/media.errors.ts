import { defineStrings } from '../i18n/define-strings'

export const mediaErrors = defineStrings({ en: {}, ko: {} })
