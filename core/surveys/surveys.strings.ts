import { defineStrings } from '../i18n/define-strings'

export const surveysStrings = defineStrings({ en: {}, ko: {} })
