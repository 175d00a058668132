import { defineStrings } from '../i18n/define-strings'

export const mediaStrings = defineStrings({ en: {}, ko: {} })
