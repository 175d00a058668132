import { defineStrings } from '@core/i18n/define-strings'

export const consoleNewsChannelsStrings = defineStrings({ en: {}, ko: {} })
