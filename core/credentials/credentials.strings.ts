import { defineStrings } from '../i18n/define-strings'

export const credentialsStrings = defineStrings({ en: {}, ko: {} })
