import { accountErrors } from '../account/account.errors'
import type { Language } from '../i18n/define-strings'
import { mediaErrors } from '../media/media.errors'
import { messagingErrors } from '../messaging/messaging.errors'
import { commonErrors } from './common.errors'

const DOMAIN_ERRORS = [commonErrors, accountErrors, mediaErrors, messagingErrors] as const

type KeysOfEach<Union> = Union extends unknown ? keyof Union : never

/** A code is declared by giving it a message in its domain's `*.errors.ts`. */
export type ApiErrorCode = KeysOfEach<(typeof DOMAIN_ERRORS)[number]['en']>

function mergeMessages(language: Language): Record<ApiErrorCode, string> {
	return Object.assign({}, ...DOMAIN_ERRORS.map(errors => errors[language]))
}

export const errorStrings = { en: mergeMessages('en'), ko: mergeMessages('ko') }
