import { EventDetailScreen } from '@/components/screens/event-detail/EventDetailScreen'

import type { RouteTable } from '../route-table'

export type CalendarRouteParams = {
	EventDetail: { eventId: string }
}

export const calendarRoutes: RouteTable<CalendarRouteParams> = {
	EventDetail: { component: EventDetailScreen, audiences: ['member'] }
}
