import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { useLatestNotificationTime } from '@/hooks/notifications/useNotifications'
import { useIsOffline } from '@/hooks/useIsOffline'
import { usePreferences } from '@/hooks/usePreferences'
import { useSession } from '@/hooks/useSession'
import { updatePreferences } from '@/services/settings/preferences.service'

/** Marks the notifications as read, and returns the previous read time so that the new ones stay highlighted. */
export function useNotificationsReadTime(): number {
	const session = useSession()
	const isOffline = useIsOffline()
	const latestTime = useLatestNotificationTime()
	const [previousReadTime] = useState(usePreferences().notificationsReadAt)
	const { mutate: saveReadTime } = useMutation({
		mutationFn: (notificationsReadAt: number) =>
			updatePreferences(session, { notificationsReadAt })
	})

	useEffect(() => {
		if (latestTime > previousReadTime && !isOffline) saveReadTime(latestTime)
	}, [latestTime, previousReadTime, isOffline, saveReadTime])

	return previousReadTime
}
