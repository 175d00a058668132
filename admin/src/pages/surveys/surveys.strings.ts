import { defineStrings } from '@core/i18n/define-strings'

export const consoleSurveysStrings = defineStrings({ en: {}, ko: {} })
