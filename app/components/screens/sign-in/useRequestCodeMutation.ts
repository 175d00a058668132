import { type UseMutationResult, useMutation } from '@tanstack/react-query'

import { type SentCode, sendSignInCode } from '@core/account/send-sign-in-code'

import { useAppServices } from '@/hooks/useAppServices'
import { useLanguage } from '@/hooks/useLanguage'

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
