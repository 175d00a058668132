import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business'
import Mic from 'lucide-react-native/icons/mic'
import Presentation from 'lucide-react-native/icons/presentation'

import type { EventType } from '@core/calendar/event'

import type { IconComponent } from '@/components/ui'

export const EVENT_ICONS: Record<EventType, IconComponent> = {
	conference: Presentation,
	talk: Mic,
	job: BriefcaseBusiness
}
