import { defineStrings } from '../i18n/define-strings'

export const messagingStrings = defineStrings({ en: {}, ko: {} })
