import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SentCode } from '@core/account/send-sign-in-code'
import { emailFormSchema } from '@core/account/sign-in.schema'
import { useZodForm } from '@core/hooks/useZodForm'

import { Button, FormTextField, Notice, Text } from '@/components/ui'

import { LegalLinks } from '../legal/LegalLinks'
import { useRequestCodeMutation } from './useRequestCodeMutation'
import { useSignInError } from './useSignInError'

interface EmailFormProps {
	initialEmail: string
	onSent(sentCode: SentCode): void
}

export function EmailForm({ initialEmail, onSent }: EmailFormProps): ReactElement {
	const { t } = useTranslation(['account', 'common'])
	const form = useZodForm(emailFormSchema, {
		defaultValues: { email: initialEmail },
		mode: 'onSubmit'
	})
	const request = useRequestCodeMutation(onSent)
	const { fieldError, retryMessage } = useSignInError(request.error)
	const submitForm = form.handleSubmit(({ email }) => request.mutate(email))

	return (
		<View className='gap-4'>
			<View className='gap-2'>
				<Text role='heading' variant='display'>
					{t('signIn.emailTitle')}
				</Text>
				<Text variant='secondary' tone='muted'>
					{t('signIn.emailMessage')}
				</Text>
			</View>
			<FormTextField
				control={form.control}
				name='email'
				label={t('signIn.email')}
				placeholder='name@example.com'
				inputMode='email'
				autoComplete='email'
				autoCapitalize='none'
				autoCorrect={false}
				enterKeyHint='send'
				onSubmitEditing={() => void submitForm()}
			/>
			{fieldError && <Notice tone='danger' message={fieldError} />}
			{retryMessage && <Notice tone='warning' message={retryMessage} />}
			<Button
				label={retryMessage ? t('common:retry') : t('signIn.sendCode')}
				isLoading={request.isPending}
				onPress={submitForm}
			/>
			<LegalLinks className='-mt-2 justify-center' />
		</View>
	)
}
