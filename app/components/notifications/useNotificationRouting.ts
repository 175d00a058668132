import { NavigationContainerRefContext, StackActions } from '@react-navigation/native'
import { useMemo } from 'react'
import { shallow } from 'zustand/shallow'

import { useRequiredContext } from '@core/hooks/useRequiredContext'
import type { PushPayload } from '@core/notifications/notification'

import type { RouteTarget } from '@/navigation/app-routes'

import { NOTIFICATION_PRESENTATIONS } from './notification-presentation'

interface NotificationRouting {
	/** False when the account has lost the right that the target's route needs. */
	isTargetAvailable(payload: PushPayload): boolean
	isTargetOpen(payload: PushPayload): boolean
	openTarget(payload: PushPayload): void
}

function getTarget({ kind, targetId }: PushPayload): RouteTarget {
	return NOTIFICATION_PRESENTATIONS[kind].getRoute(targetId)
}

export function useNotificationRouting(): NotificationRouting {
	const container = useRequiredContext(NavigationContainerRefContext, 'NavigationContainer')

	return useMemo(() => {
		function isTargetAvailable(payload: PushPayload): boolean {
			return container.getRootState()?.routeNames.includes(getTarget(payload).name) === true
		}

		function isTargetOpen(payload: PushPayload): boolean {
			const { name, params } = getTarget(payload)
			const currentRoute = container.getCurrentRoute()
			return currentRoute?.name === name && shallow(currentRoute.params, params)
		}

		function openTarget(payload: PushPayload): void {
			const { name, params } = getTarget(payload)
			if (!isTargetAvailable(payload) || isTargetOpen(payload)) return
			container.dispatch(
				name === 'Home' ? StackActions.popTo(name, params) : StackActions.push(name, params)
			)
		}

		return { isTargetAvailable, isTargetOpen, openTarget }
	}, [container])
}
