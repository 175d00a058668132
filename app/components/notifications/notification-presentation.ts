import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import EyeOff from 'lucide-react-native/icons/eye-off'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Reply from 'lucide-react-native/icons/reply'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import UserPlus from 'lucide-react-native/icons/user-plus'

import type { NotificationKind } from '@core/notifications/notification'

import type { IconComponent, Tone } from '@/components/ui'
import type { RouteTarget } from '@/navigation/app-routes'

interface NotificationPresentation {
	icon: IconComponent
	tone: Tone
	getRoute(targetId: string): RouteTarget
}

function getPostRoute(postId: string): RouteTarget {
	return { name: 'PostDetail', params: { postId } }
}

export const NOTIFICATION_PRESENTATIONS: Record<NotificationKind, NotificationPresentation> = {
	message: {
		icon: MessageCircle,
		tone: 'primary',
		getRoute: conversationId => ({ name: 'Conversation', params: { conversationId } })
	},
	comment: { icon: MessageSquare, tone: 'info', getRoute: getPostRoute },
	reply: { icon: Reply, tone: 'info', getRoute: getPostRoute },
	postHidden: { icon: EyeOff, tone: 'danger', getRoute: getPostRoute },
	applicationStatus: {
		icon: BriefcaseBusiness,
		tone: 'warning',
		getRoute: () => ({ name: 'MyApplications', params: undefined })
	},
	newApplication: {
		icon: UserPlus,
		tone: 'warning',
		getRoute: postingId => ({ name: 'Applicants', params: { postingId } })
	},
	recruiterDecision: {
		icon: ShieldCheck,
		tone: 'success',
		getRoute: () => ({ name: 'RecruiterRequest', params: undefined })
	},
	eventReminder: {
		icon: CalendarClock,
		tone: 'primary',
		getRoute: eventId => ({ name: 'EventDetail', params: { eventId } })
	},
	credentialDecision: {
		icon: ShieldCheck,
		tone: 'success',
		getRoute: () => ({ name: 'Home', params: { screen: 'More' } })
	}
}
