import { type UseMutationResult, useMutation } from '@tanstack/react-query'

import { type SentCode, sendSignInCode } from '@core/account/send-sign-in-code'
import { useLanguage } from '@core/hooks/useLanguage'

import { useAppServices } from '@/hooks/useAppServices'

export function useRequestCodeMutation(
	onSent: (sentCode: SentCode) => void
): UseMutationResult<SentCode, Error, string> {
	const services = useAppServices()
	const language = useLanguage()

	return useMutation({
		mutationFn: email => sendSignInCode(services, { email, language }),
		onSuccess: sentCode => onSent(sentCode)
	})
}
