import { useStore } from 'zustand'

import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'
import type { AppNotification } from '@core/notifications/notification'

import { fetchNotifications } from '@/services/notifications/notification.service'

import { useSession } from '../useSession'

/** Returns 0 when there is no notification. */
export function useLatestNotificationTime(): number {
	return useStore(useSession().recentNotifications, state => state.value?.[0]?.createdAt ?? 0)
}

/** The live first page, followed by the fetched older ones. */
export function useNotificationsQuery(): PagedQuery<AppNotification> {
	const session = useSession()
	const recentItems = useStore(session.recentNotifications, state => state.value) ?? []
	const query = usePagedQuery({
		queryKey: ['notifications'],
		fetchPage: cursor => fetchNotifications(session, cursor),
		isPersisted: true,
		staleTime: 0
	})
	const olderItems = query.items.filter(item => !recentItems.some(({ id }) => id === item.id))
	return { ...query, items: [...recentItems, ...olderItems] }
}
