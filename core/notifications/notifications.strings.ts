import { defineStrings } from '../i18n/define-strings'

export const notificationsStrings = defineStrings({ en: {}, ko: {} })
