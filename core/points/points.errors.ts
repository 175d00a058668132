import { defineStrings } from '../i18n/define-strings'

export const pointsErrors = defineStrings({ en: {}, ko: {} })
