import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, StatusView } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function DeviceReplacedScreen(): ReactElement {
	const { t } = useTranslation('account')
	const navigation = useAppNavigation()

	return (
		<StatusView
			icon={Smartphone}
			tone='warning'
			title={t('deviceReplaced.title')}
			message={t('deviceReplaced.message')}
			actions={
				<Button
					label={t('deviceReplaced.signIn')}
					onPress={() => navigation.replace('SignIn')}
				/>
			}
		/>
	)
}
