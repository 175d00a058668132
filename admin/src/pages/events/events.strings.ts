import { defineStrings } from '@core/i18n/define-strings'

export const consoleEventsStrings = defineStrings({ en: {}, ko: {} })
