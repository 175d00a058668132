import { defineStrings } from '../i18n/define-strings'

export const communityErrors = defineStrings({ en: {}, ko: {} })
