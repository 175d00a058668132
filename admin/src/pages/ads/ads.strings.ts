import { defineStrings } from '@core/i18n/define-strings'

export const consoleAdsStrings = defineStrings({ en: {}, ko: {} })
