import { defineStrings } from '../i18n/define-strings'

export const jobsStrings = defineStrings({ en: {}, ko: {} })
