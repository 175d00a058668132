import { defineStrings } from '../i18n/define-strings'

export const deletionErrors = defineStrings({ en: {}, ko: {} })
