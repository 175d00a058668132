import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type SentCode, sendSignInCode } from '@core/account/send-sign-in-code'
import { emailFormSchema } from '@core/account/sign-in.schema'
import { useLanguage } from '@core/hooks/useLanguage'
import { useZodForm } from '@core/hooks/useZodForm'

import { Form, FormError, FormTextField, SubmitButton } from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'

import { CodeForm } from './CodeForm'

interface SignInFormProps {
	title: string
	message: string
	onSignedIn?(email: string): void
}

/** Asks for an address and then its code, and signs this tab in. */
export function SignInForm({ title, message, onSignedIn }: SignInFormProps): ReactElement {
	const { t } = useTranslation('account')
	const services = useConsoleServices()
	const language = useLanguage()
	const form = useZodForm(emailFormSchema, { defaultValues: { email: '' }, mode: 'onSubmit' })
	const [sentCode, setSentCode] = useState<SentCode | null>(null)

	async function sendCode({ email }: { email: string }): Promise<void> {
		setSentCode(await sendSignInCode(services, { email, language }))
	}

	if (sentCode) {
		return (
			<CodeForm
				key={sentCode.sentAt}
				{...sentCode}
				onSignedIn={onSignedIn}
				onResend={() => sendCode(sentCode)}
				onChangeEmail={() => setSentCode(null)}
			/>
		)
	}
	return (
		<Form form={form} onSubmit={sendCode}>
			<div className='space-y-2'>
				<h1 className='text-display font-bold'>{title}</h1>
				<p className='text-secondary text-foreground-muted'>{message}</p>
			</div>
			<FormTextField
				control={form.control}
				name='email'
				label={t('signIn.email')}
				placeholder='name@example.com'
				inputMode='email'
				autoComplete='email'
				autoFocus
			/>
			<FormError />
			<SubmitButton size='lg' label={t('signIn.sendCode')} />
		</Form>
	)
}
