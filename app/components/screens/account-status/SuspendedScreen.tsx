import { openURL } from 'expo-linking'
import Ban from 'lucide-react-native/icons/ban'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, StatusView } from '@/components/ui'
import { useSession } from '@/hooks/useSession'

import { AccountLinks } from './AccountLinks'

export function SuspendedScreen(): ReactElement {
	const { t } = useTranslation('account')
	const { contactEmail } = useSession()

	return (
		<StatusView
			icon={Ban}
			tone='danger'
			title={t('suspended.title')}
			message={t('suspended.message', { contactEmail })}
			actions={
				<>
					<Button
						icon={Mail}
						label={t('suspended.contact')}
						onPress={() => openURL(`mailto:${contactEmail}`)}
					/>
					<AccountLinks />
				</>
			}
		/>
	)
}
