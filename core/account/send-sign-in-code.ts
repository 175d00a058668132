import type { ApiClient } from '../api/api-client'
import { toApiError } from '../api/api-error'
import { RATE_LIMITS } from '../limits'
import type { RequestCodeInput } from './sign-in.schema'

export const RESEND_DELAY_MS = RATE_LIMITS.signInCodesPerMinute.windowMs

export interface SentCode {
	email: string
	sentAt: number
}

export async function sendSignInCode(
	{ requestCode }: Pick<ApiClient, 'requestCode'>,
	{ email, language }: RequestCodeInput
): Promise<SentCode> {
	try {
		await requestCode({ email, language })
		return { email, sentAt: Date.now() }
	} catch (error) {
		const { limitName, retryAfterMs } = toApiError(error).parameters
		if (limitName !== 'signInCodesPerMinute') throw error
		// A code went to this address within the last minute, and is still valid.
		return { email, sentAt: Date.now() + Number(retryAfterMs) - RESEND_DELAY_MS }
	}
}
