import { defineStrings } from '../i18n/define-strings'

export const surveysErrors = defineStrings({ en: {}, ko: {} })
