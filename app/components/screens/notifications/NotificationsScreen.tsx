import Bell from 'lucide-react-native/icons/bell'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'
import type { AppNotification } from '@core/notifications/notification'

import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { NOTIFICATION_PRESENTATIONS } from '@/components/notifications/notification-presentation'
import { useNotificationRouting } from '@/components/notifications/useNotificationRouting'
import { Badge, EmptyState, ListRow, cn } from '@/components/ui'
import { useNotificationsQuery } from '@/hooks/notifications/useNotifications'
import { useToast } from '@/hooks/useToast'

import { useNotificationsReadTime } from './useNotificationsReadTime'

export function NotificationsScreen(): ReactElement {
	const { t } = useTranslation(['notifications', 'common'])
	const { formatRelativeTime } = useFormat()
	const { showInfo } = useToast()
	const { isTargetAvailable, openTarget } = useNotificationRouting()
	const query = useNotificationsQuery()
	const readTime = useNotificationsReadTime()
	// A later server release may send kinds that this build cannot show.
	const items = query.items.filter(({ kind }) => kind in NOTIFICATION_PRESENTATIONS)

	function openNotification(notification: AppNotification): void {
		if (isTargetAvailable(notification)) openTarget(notification)
		else showInfo(t('common:notFound.title'))
	}

	return (
		<Screen>
			<ScreenHeader title={t('title')} />
			<PagedList
				variant='rows'
				query={{ ...query, items }}
				keyExtractor={notification => notification.id}
				empty={
					<EmptyState icon={Bell} title={t('empty.title')} message={t('empty.message')} />
				}
				renderItem={notification => {
					const { icon, tone } = NOTIFICATION_PRESENTATIONS[notification.kind]
					const isUnread = notification.createdAt > readTime
					return (
						<ListRow
							icon={icon}
							iconSize='md'
							tone={tone}
							title={t(`kinds.${notification.kind}`)}
							subtitle={formatRelativeTime(notification.createdAt)}
							trailing={isUnread && <Badge label={t('unread')} tone='primary' />}
							onPress={() => openNotification(notification)}
							className={cn('px-4', isUnread && 'bg-primary/5')}
						/>
					)
				}}
			/>
		</Screen>
	)
}
