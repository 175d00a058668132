import { defineStrings } from '../i18n/define-strings'

export const calendarStrings = defineStrings({ en: {}, ko: {} })
