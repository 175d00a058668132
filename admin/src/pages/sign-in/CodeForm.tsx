import { signInWithCustomToken } from 'firebase/auth'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { RESEND_DELAY_MS, type SentCode } from '@core/account/send-sign-in-code'
import { type VerifyCodeInput, verifyCodeSchema } from '@core/account/sign-in.schema'
import { useCountdown } from '@core/hooks/useCountdown'
import { useZodForm } from '@core/hooks/useZodForm'
import { formatCountdown } from '@core/i18n/format'
import { createId } from '@core/id'
import { LIMITS } from '@core/limits'

import { Button, Form, FormError, FormTextField, SubmitButton } from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'

interface CodeFormProps extends SentCode {
	onResend(): Promise<void>
	onChangeEmail(): void
	onSignedIn?(email: string): void
}

export function CodeForm({
	email,
	sentAt,
	onResend,
	onChangeEmail,
	onSignedIn
}: CodeFormProps): ReactElement {
	const { t } = useTranslation(['account', 'common'])
	const { auth, verifyCode } = useConsoleServices()
	const form = useZodForm(verifyCodeSchema, {
		// The form keeps its first `requestId`, so a retry after a lost response is accepted.
		defaultValues: { email, code: '', requestId: createId() },
		mode: 'onSubmit'
	})
	const expirySeconds = useCountdown(sentAt + LIMITS.signInCodeLifetimeMs)
	const resendSeconds = useCountdown(sentAt + RESEND_DELAY_MS)

	async function submitCode(input: VerifyCodeInput): Promise<void> {
		const { token } = await verifyCode(input)
		await signInWithCustomToken(auth, token)
		onSignedIn?.(email)
	}

	return (
		<Form form={form} onSubmit={submitCode}>
			<div className='space-y-2'>
				<h1 className='text-display font-bold'>{t('signIn.codeTitle')}</h1>
				<p className='text-secondary text-foreground-muted'>
					{t('signIn.codeSentTo')}{' '}
					<strong className='font-semibold text-foreground'>{email}</strong>
				</p>
			</div>
			<FormTextField
				control={form.control}
				name='code'
				label={t('signIn.code')}
				hint={
					expirySeconds > 0
						? t('signIn.expiresIn', { time: formatCountdown(expirySeconds) })
						: t('signIn.expired')
				}
				inputMode='numeric'
				autoComplete='one-time-code'
				autoFocus
				className='[&_input]:text-center [&_input]:text-display [&_input]:font-bold [&_input]:tracking-[0.4em]'
			/>
			<FormError />
			<SubmitButton size='lg' label={t('common:continue')} />
			<div className='-mx-3.5 flex flex-wrap justify-between'>
				<Button
					variant='ghost'
					size='sm'
					label={t('signIn.changeEmail')}
					onClick={onChangeEmail}
				/>
				<Button
					variant='ghost'
					size='sm'
					disabled={resendSeconds > 0}
					className='disabled:font-normal disabled:opacity-100'
					label={
						resendSeconds > 0
							? t('signIn.resendIn', { time: formatCountdown(resendSeconds) })
							: t('signIn.resend')
					}
					onClick={onResend}
				/>
			</div>
		</Form>
	)
}
