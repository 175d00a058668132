import { defineStrings } from '../i18n/define-strings'

export const jobsErrors = defineStrings({ en: {}, ko: {} })
