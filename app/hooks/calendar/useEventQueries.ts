import { useIsFocused } from '@react-navigation/native'
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query'

import type { EventCounts } from '@core/calendar/calendar-month'
import type { CalendarEvent } from '@core/calendar/event'
import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'

import {
	type DayFilter,
	fetchDayEvents,
	fetchEvent,
	fetchEventCounts
} from '@/services/calendar/event.service'

import { useAppNavigation } from '../useAppNavigation'
import { useIsAppActive } from '../useIsAppActive'
import { useSession } from '../useSession'

/** A tab stays mounted. Enabling its queries again is what refreshes them when the user returns. */
function useIsScreenVisible(): boolean {
	const isAppActive = useIsAppActive()
	return useIsFocused() && isAppActive
}

export function useEventCountsQuery(month: string): UseQueryResult<EventCounts> {
	const session = useSession()
	return useQuery({
		queryKey: ['eventCounts', month],
		queryFn: () => fetchEventCounts(session, month),
		enabled: useIsScreenVisible(),
		meta: { isPersisted: true }
	})
}

export function useDayEventsQuery(filter: DayFilter): PagedQuery<CalendarEvent> {
	const session = useSession()
	return usePagedQuery({
		queryKey: ['dayEvents', filter],
		fetchPage: cursor => fetchDayEvents(session, filter, cursor),
		isEnabled: useIsScreenVisible(),
		isPersisted: true
	})
}

export function useEventQuery(eventId: string): UseQueryResult<CalendarEvent | null> {
	const session = useSession()
	return useQuery({
		queryKey: ['event', eventId],
		queryFn: () => fetchEvent(session, eventId),
		// The copy that `useOpenEvent` supplies may come from an old list.
		staleTime: 0,
		meta: { isPersisted: true }
	})
}

/** A job event opens its posting. Any other opens at once from the list's copy, offline too. */
export function useOpenEvent(): (event: CalendarEvent) => void {
	const navigation = useAppNavigation()
	const queryClient = useQueryClient()

	return event => {
		if (event.linkedPostingId) {
			navigation.navigate('JobDetail', { postingId: event.linkedPostingId })
		} else {
			queryClient.setQueryData(['event', event.id], event)
			navigation.navigate('EventDetail', { eventId: event.id })
		}
	}
}
