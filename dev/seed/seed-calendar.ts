import { HOUR_MS } from '@core/time/durations'
import { addDays, getSeoulDate, getSeoulDayStart } from '@core/time/seoul-date'

import { saveEvent } from '@functions/calendar/edit-events'
import type { ServerContext } from '@functions/platform/context'

import { loadRequestContext } from '../request-context'
import { SEED_EVENTS } from './calendar/seed-events'
import { SEED_ACCOUNTS } from './seed-accounts'

export async function seedCalendar(context: ServerContext): Promise<void> {
	const moderatorContext = await loadRequestContext(context, SEED_ACCOUNTS.moderator.id)
	const today = getSeoulDate(context.getTime())

	for (const [index, { dayOffset, hours, ...details }] of SEED_EVENTS.entries()) {
		const dayStart = getSeoulDayStart(addDays(today, dayOffset))
		await saveEvent(moderatorContext, {
			eventId: `seed-event-${index}`,
			details: {
				...details,
				startsAt: dayStart + hours[0] * HOUR_MS,
				endsAt: dayStart + hours[1] * HOUR_MS,
				url: details.type === 'conference' ? `https://events.example.com/${index}` : ''
			}
		})
	}
}
