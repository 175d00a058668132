import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import type { PushPayload } from '@core/notifications/notification'

import { useNotificationRouting } from '@/components/notifications/useNotificationRouting'
import { getPushQueryKeys } from '@/hooks/notifications/push-query-keys'
import { usePushTokenQuery } from '@/hooks/notifications/usePushTokenQuery'
import { useIsAppActive } from '@/hooks/useIsAppActive'
import { useSession } from '@/hooks/useSession'
import { useToast } from '@/hooks/useToast'

/** Announces each push, and opens the screen of a tapped one. */
export function PushRouter(): null {
	const { t } = useTranslation('notifications')
	const { pushGateway, userId } = useSession()
	const { isTargetOpen, openTarget } = useNotificationRouting()
	const { showInfo } = useToast()
	const queryClient = useQueryClient()
	const isAppActive = useIsAppActive()
	const pushToken = usePushTokenQuery().data

	const handlePush = useEffectEvent((payload: PushPayload) => {
		for (const queryKey of getPushQueryKeys(payload, userId))
			void queryClient.invalidateQueries({ queryKey })

		const title = t(`kinds.${payload.kind}`)
		if (isAppActive && !isTargetOpen(payload))
			showInfo(title, { onPress: () => openTarget(payload) })
		if (!isAppActive && pushToken) void pushGateway.presentNotification(payload, title)
	})

	useEffect(() => pushGateway.onReceive(payload => handlePush(payload)), [pushGateway])
	useEffect(() => pushGateway.onOpen(openTarget), [pushGateway, openTarget])
	return null
}
