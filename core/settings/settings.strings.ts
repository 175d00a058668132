import { defineStrings } from '../i18n/define-strings'

export const settingsStrings = defineStrings({ en: {}, ko: {} })
