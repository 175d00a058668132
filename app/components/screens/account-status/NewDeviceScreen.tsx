import LogOut from 'lucide-react-native/icons/log-out'
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off'
import Smartphone from 'lucide-react-native/icons/smartphone'
import UserCheck from 'lucide-react-native/icons/user-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, ListRow, RowGroup, StatusView } from '@/components/ui'
import { useSession } from '@/hooks/useSession'

export function NewDeviceScreen({
	onReplaceDevice
}: {
	onReplaceDevice(): Promise<void>
}): ReactElement {
	const { t } = useTranslation('account')
	const { signOut } = useSession()

	return (
		<StatusView
			icon={Smartphone}
			title={t('newDevice.title')}
			message={t('newDevice.message')}
			actions={
				<>
					<Button label={t('newDevice.confirm')} onPress={onReplaceDevice} />
					<Button label={t('signOut')} variant='ghost' onPress={signOut} />
				</>
			}
		>
			<RowGroup>
				<ListRow
					icon={LogOut}
					tone='warning'
					title={t('newDevice.otherDevice')}
					subtitle={t('newDevice.otherDeviceDetail')}
				/>
				<ListRow
					icon={MessageCircleOff}
					tone='warning'
					title={t('newDevice.history')}
					subtitle={t('newDevice.historyDetail')}
				/>
				<ListRow
					icon={UserCheck}
					tone='success'
					title={t('newDevice.kept')}
					subtitle={t('newDevice.keptDetail')}
				/>
			</RowGroup>
		</StatusView>
	)
}
