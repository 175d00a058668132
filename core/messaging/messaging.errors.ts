import { defineStrings } from '../i18n/define-strings'

export const messagingErrors = defineStrings({ en: {}, ko: {} })
