import type { calendarContract } from '@core/calendar/calendar.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { deleteEvent, listEvents, saveEvent } from './edit-events'

export const calendarHandlers: DomainHandlers<typeof calendarContract> = {
	listEvents,
	saveEvent,
	deleteEvent
}
