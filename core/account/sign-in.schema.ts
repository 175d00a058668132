import { z } from 'zod'

import { LANGUAGES } from '../i18n/define-strings'
import { createId, idSchema } from '../id'
import { LIMITS } from '../limits'
import { emailSchema } from '../text/text.schema'

const MAX_PASTED_CODE_LENGTH = 1000

/** Keeps only the digits, so `482 913` and full-width digits are accepted as pasted. */
export function normalizeSignInCode(text: string): string {
	return text.normalize('NFKC').replace(/\D/g, '')
}

export const requestCodeSchema = z.object({
	email: emailSchema,
	language: z.enum(LANGUAGES).default('ko')
})

export const emailFormSchema = requestCodeSchema.pick({ email: true })

export const verifyCodeSchema = z.object({
	email: emailSchema,
	code: z
		.string()
		.max(MAX_PASTED_CODE_LENGTH)
		.overwrite(normalizeSignInCode)
		.length(LIMITS.signInCodeLength),
	/** A used code works again only with the same random id, so that a lost response can be retried. */
	requestId: idSchema.default(createId)
})

export type RequestCodeInput = z.output<typeof requestCodeSchema>
export type VerifyCodeInput = z.output<typeof verifyCodeSchema>

export interface VerifyCodeOutput {
	/** A custom token for `signInWithCustomToken`. */
	token: string
}
