import { defineStrings } from '../i18n/define-strings'

export const communityStrings = defineStrings({ en: {}, ko: {} })
