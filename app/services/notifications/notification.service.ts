import { collection } from 'firebase/firestore'

import type { Cursor, Page } from '@core/api/page'
import type { AppNotification } from '@core/notifications/notification'

import { createRecentNotificationsQuery } from '@/libs/firebase/notification-listener'

import { fetchPage } from '../firestore/documents'
import { observeRecords } from '../firestore/listeners'
import { type LiveValue, createLiveValue } from '../firestore/live-value'
import type { SessionScope } from '../session/session'

export function watchRecentNotifications(scope: SessionScope): LiveValue<AppNotification[]> {
	return createLiveValue(scope, 'recentNotifications', observer =>
		observeRecords(createRecentNotificationsQuery(scope.firestore, scope.userId), observer)
	)
}

export function fetchNotifications(
	{ firestore, userId }: SessionScope,
	cursor: Cursor | null
): Promise<Page<AppNotification>> {
	return fetchPage(collection(firestore, 'users', userId, 'notifications'), {
		orderBy: { createdAt: 'desc' },
		cursor
	})
}
