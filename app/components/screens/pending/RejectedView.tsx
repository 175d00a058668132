import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Card, StatusView, Text } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import { AccountLinks } from '../account-status/AccountLinks'

export function RejectedView({ reason }: { reason: string | null }): ReactElement {
	const { t } = useTranslation('credentials')
	const navigation = useAppNavigation()

	return (
		<StatusView
			icon={ShieldAlert}
			tone='danger'
			title={t('rejected.title')}
			message={t('rejected.message')}
			actions={
				<>
					<Button
						label={t('rejected.resubmit')}
						onPress={() => navigation.navigate('Registration')}
					/>
					<AccountLinks />
				</>
			}
		>
			<Card className='gap-1.5'>
				<Text variant='overline' tone='danger'>
					{t('reason')}
				</Text>
				<Text selectable>{reason}</Text>
			</Card>
		</StatusView>
	)
}
