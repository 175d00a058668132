import { defineStrings } from '../i18n/define-strings'

export const deletionStrings = defineStrings({ en: {}, ko: {} })
