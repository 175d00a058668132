import Lock from 'lucide-react-native/icons/lock'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SentCode } from '@core/account/send-sign-in-code'

import { FormBody, Screen } from '@/components/layout'
import { Icon, LogoMark, Text, Wordmark } from '@/components/ui'
import { useAndroidBack } from '@/hooks/useAndroidBack'

import { CodeForm } from './CodeForm'
import { EmailForm } from './EmailForm'

export function SignInScreen(): ReactElement {
	const { t } = useTranslation('account')
	const [sentCode, setSentCode] = useState<SentCode | null>(null)
	const [isEditingEmail, setIsEditingEmail] = useState(true)
	useAndroidBack(() => setIsEditingEmail(true), !isEditingEmail)

	function handleCodeSent(nextSentCode: SentCode): void {
		setSentCode(nextSentCode)
		setIsEditingEmail(false)
	}

	return (
		<Screen hasHero>
			<FormBody className='px-5'>
				<View className='grow justify-center gap-12 py-8'>
					<View className='items-center gap-2'>
						<View className='mb-2'>
							<LogoMark size={88} />
						</View>
						<Wordmark size='lg' />
						<Text variant='secondary' tone='muted' className='text-center'>
							{t('signIn.tagline')}
						</Text>
					</View>
					{sentCode && !isEditingEmail ? (
						<CodeForm
							key={sentCode.sentAt}
							sentCode={sentCode}
							onResent={handleCodeSent}
							onChangeEmail={() => setIsEditingEmail(true)}
						/>
					) : (
						<EmailForm initialEmail={sentCode?.email ?? ''} onSent={handleCodeSent} />
					)}
				</View>
				<View className='flex-row items-center justify-center gap-1.5'>
					<Icon icon={Lock} size={14} tone='muted' />
					<Text variant='caption' tone='muted' className='shrink'>
						{t('signIn.encrypted')}
					</Text>
				</View>
			</FormBody>
		</Screen>
	)
}
