import MessageCircle from 'lucide-react-native/icons/message-circle'
import ShieldCheck from 'lucide-react-native/icons/shield-check'

import type { NotificationKind } from '@core/notifications/notification'

import type { IconComponent, Tone } from '@/components/ui'
import type { RouteTarget } from '@/navigation/app-routes'

interface NotificationPresentation {
	icon: IconComponent
	tone: Tone
	getRoute(targetId: string): RouteTarget
}

export const NOTIFICATION_PRESENTATIONS: Record<NotificationKind, NotificationPresentation> = {
	message: {
		icon: MessageCircle,
		tone: 'primary',
		getRoute: conversationId => ({ name: 'Conversation', params: { conversationId } })
	},
	credentialDecision: {
		icon: ShieldCheck,
		tone: 'success',
		getRoute: () => ({ name: 'Home', params: { screen: 'More' } })
	}
}
