import { getCalendarMonthPath } from '@core/calendar/calendar-month'
import { buildEvent } from '@core/calendar/event'
import type { EventInput } from '@core/calendar/event.schema'
import { createId } from '@core/id'
import { DAY_MS, HOUR_MS } from '@core/time/durations'

import type { ServerContext } from '@functions/platform/context'

import type { TestAccount } from './accounts'

/** Saves a two-hour conference that starts in two days. With an `id`, it edits that event. */
export async function publishEvent(
	moderator: TestAccount,
	{ id = createId(), ...overrides }: Partial<EventInput> & { id?: string } = {}
) {
	const startsAt = overrides.startsAt ?? moderator.context.getTime() + 2 * DAY_MS
	const details: EventInput = {
		type: 'conference',
		title: `Congress ${id}`,
		startsAt,
		endsAt: startsAt + 2 * HOUR_MS,
		place: 'Hanbit Hall',
		description: '',
		url: '',
		...overrides
	}
	await moderator.callApi('saveEvent', { eventId: id, details })
	return buildEvent({ ...details, id, linkedPostingId: null })
}

export async function readEventCounts({ firestore }: ServerContext, month: string) {
	return (await firestore.doc(getCalendarMonthPath(month)).get()).get('eventCounts')
}
