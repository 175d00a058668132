import { useQuery, useQueryClient } from '@tanstack/react-query'

import { SEOUL_SHORT_FORMAT } from '@core/calendar/event-time'
import { useFormat } from '@core/hooks/useFormat'

import {
	type DescribeEvent,
	type Reminder,
	listReminders,
	syncReminders
} from '@/services/calendar/reminder.service'

import { useIsAppActive } from '../useIsAppActive'
import { useSession } from '../useSession'

export const REMINDERS_QUERY_KEY = ['eventReminders']

type ReminderState = Pick<Reminder, 'notification' | 'calendarEntryId'>

const NO_REMINDER: ReminderState = { notification: null, calendarEntryId: null }

function omitDeliveredNotification({
	notification,
	calendarEntryId
}: ReminderState): ReminderState {
	const isPending = notification !== null && notification.notifyAt > Date.now()
	return { notification: isPending ? notification : null, calendarEntryId }
}

export function useReminder(eventId: string): ReminderState {
	const session = useSession()
	const { data } = useQuery({
		queryKey: REMINDERS_QUERY_KEY,
		queryFn: () => listReminders(session),
		select: reminders =>
			omitDeliveredNotification(
				reminders.find(({ event }) => event.id === eventId) ?? NO_REMINDER
			)
	})
	return data ?? NO_REMINDER
}

export function useDescribeEvent(): DescribeEvent {
	const { formatDateTime } = useFormat()
	return event => `${formatDateTime(event.startsAt, SEOUL_SHORT_FORMAT)} · ${event.place}`
}

/**
 * Checks the phone's reminders against the server when the app comes to the foreground, and whenever
 * `eventsUpdatedAt`, the time at which a screen loaded its events, changes. A failed check changes nothing.
 */
export function useReminderSync(eventsUpdatedAt = 0): void {
	const session = useSession()
	const queryClient = useQueryClient()
	const describeEvent = useDescribeEvent()

	useQuery({
		queryKey: ['eventReminderSync', eventsUpdatedAt],
		async queryFn() {
			await syncReminders(session, describeEvent)
			await queryClient.invalidateQueries({ queryKey: REMINDERS_QUERY_KEY })
			return null
		},
		enabled: useIsAppActive(),
		gcTime: 0
	})
}
