import Bell from 'lucide-react-native/icons/bell'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui'
import { useLatestNotificationTime } from '@/hooks/notifications/useNotifications'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { usePreferences } from '@/hooks/usePreferences'

export function NotificationBell(): ReactElement {
	const { t } = useTranslation('notifications')
	const navigation = useAppNavigation()
	const { notificationsReadAt } = usePreferences()
	const hasUnread = useLatestNotificationTime() > notificationsReadAt

	return (
		<IconButton
			icon={Bell}
			hasDot={hasUnread}
			accessibilityLabel={hasUnread ? t('titleWithUnread') : t('title')}
			onPress={() => navigation.navigate('Notifications')}
		/>
	)
}
