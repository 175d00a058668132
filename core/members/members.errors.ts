import { defineStrings } from '../i18n/define-strings'

export const membersErrors = defineStrings({ en: {}, ko: {} })
