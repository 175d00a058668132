import { defineStrings } from '../i18n/define-strings'

export const adsStrings = defineStrings({ en: {}, ko: {} })
