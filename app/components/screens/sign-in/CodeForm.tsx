import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { RESEND_DELAY_MS, type SentCode } from '@core/account/send-sign-in-code'
import { useCountdown } from '@core/hooks/useCountdown'
import { useFormat } from '@core/hooks/useFormat'
import { createId } from '@core/id'
import { LIMITS } from '@core/limits'

import { Button, FieldError, Notice, Text, TextButton } from '@/components/ui'
import { useAppServices } from '@/hooks/useAppServices'
import { signInWithCode } from '@/services/account/sign-in.service'

import { CodeInput } from './CodeInput'
import { useRequestCodeMutation } from './useRequestCodeMutation'
import { useSignInError } from './useSignInError'

interface CodeFormProps {
	sentCode: SentCode
	onResent(sentCode: SentCode): void
	onChangeEmail(): void
}

export function CodeForm({
	sentCode: { email, sentAt },
	onResent,
	onChangeEmail
}: CodeFormProps): ReactElement {
	const { t } = useTranslation(['account', 'common'])
	const { formatCountdown } = useFormat()
	const services = useAppServices()
	const [code, setCode] = useState('')
	const [isIncomplete, setIsIncomplete] = useState(false)
	const [requestId] = useState(createId)
	const expirySeconds = useCountdown(sentAt + LIMITS.signInCodeLifetimeMs)
	const resendSeconds = useCountdown(sentAt + RESEND_DELAY_MS)
	const resend = useRequestCodeMutation(onResent)
	const verification = useMutation({
		mutationFn: (enteredCode: string) =>
			signInWithCode(services, { email, code: enteredCode, requestId })
	})
	const { fieldError, retryMessage } = useSignInError(verification.error)
	const errorMessage = isIncomplete ? t('signIn.incompleteCode') : fieldError
	const isVerifying = verification.isPending || verification.isSuccess

	function handleCodeChange(nextCode: string): void {
		if (isVerifying || nextCode === code) return
		setCode(nextCode)
		setIsIncomplete(false)
		if (nextCode.length === LIMITS.signInCodeLength) verification.mutate(nextCode)
		else verification.reset()
	}

	function submitCode(): void {
		if (code.length === LIMITS.signInCodeLength) verification.mutate(code)
		else setIsIncomplete(true)
	}

	return (
		<View className='gap-4'>
			<View className='gap-2'>
				<Text role='heading' variant='display'>
					{t('signIn.codeTitle')}
				</Text>
				<View>
					<Text variant='secondary' tone='muted'>
						{t('signIn.codeSentTo')}{' '}
						<Text variant='secondary' weight='semibold'>
							{email}
						</Text>
					</Text>
					<Text variant='secondary' tone={expirySeconds > 0 ? 'muted' : 'danger'}>
						{expirySeconds > 0
							? t('signIn.expiresIn', { time: formatCountdown(expirySeconds) })
							: t('signIn.expired')}
					</Text>
				</View>
			</View>
			<View className='gap-2'>
				<CodeInput
					label={t('signIn.code')}
					value={code}
					isInvalid={!!errorMessage}
					onChange={handleCodeChange}
				/>
				<FieldError message={errorMessage} />
			</View>
			{retryMessage && <Notice tone='warning' message={retryMessage} />}
			<Button
				label={retryMessage ? t('common:retry') : t('common:continue')}
				isLoading={isVerifying}
				disabled={!!fieldError}
				onPress={submitCode}
			/>
			<View className='-mt-2 flex-row flex-wrap items-center justify-between'>
				<TextButton label={t('signIn.changeEmail')} onPress={onChangeEmail} />
				{resendSeconds > 0 ? (
					<Text variant='secondary' tone='muted'>
						{t('signIn.resendIn', { time: formatCountdown(resendSeconds) })}
					</Text>
				) : (
					<TextButton
						label={t('signIn.resend')}
						onPress={() => resend.mutateAsync(email)}
					/>
				)}
			</View>
		</View>
	)
}
