import { type UseMutationResult, useMutation } from '@tanstack/react-query'

import { toApiError } from '@core/api/api-error'
import { RATE_LIMITS } from '@core/limits'

import { useAppServices } from '@/hooks/useAppServices'
import { useLanguage } from '@/hooks/useLanguage'

export const RESEND_DELAY_MS = RATE_LIMITS.signInCodesPerMinute.windowMs

export interface SentCode {
	email: string
	sentAt: number
}

export function useRequestCodeMutation(
	onSent: (sentCode: SentCode) => void
): UseMutationResult<SentCode, Error, string> {
	const { requestCode } = useAppServices()
	const language = useLanguage()

	async function sendCode(email: string): Promise<SentCode> {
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

	return useMutation({ mutationFn: sendCode, onSuccess: sentCode => onSent(sentCode) })
}
