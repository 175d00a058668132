import { defineStrings } from '../i18n/define-strings'

export const directoryStrings = defineStrings({ en: {}, ko: {} })
