import type { RouteTable } from '../route-table'

export type CalendarRouteParams = {
	EventDetail: { eventId: string }
}

export const calendarRoutes = {} as RouteTable<CalendarRouteParams>
