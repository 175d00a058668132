import type { calendarContract } from '@core/calendar/calendar.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const calendarHandlers: DomainHandlers<typeof calendarContract> = {}
