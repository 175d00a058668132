import { defineStrings } from '@core/i18n/define-strings'

export const consoleEvaluationsStrings = defineStrings({ en: {}, ko: {} })
