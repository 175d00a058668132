import { defineStrings } from '../i18n/define-strings'

export const pointsStrings = defineStrings({ en: {}, ko: {} })
