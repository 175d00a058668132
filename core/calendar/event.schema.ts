import { z } from 'zod'

import { LIMITS } from '../limits'
import { createLineSchema, createTextSchema, httpUrlSchema } from '../text/text.schema'
import { DAY_MS } from '../time/durations'
import { EDITABLE_EVENT_TYPES } from './event'

export const EVENT_LIMITS = { placeLength: 100, dayCount: 31 } as const

const MIN_TIME = Date.UTC(2000, 0)
const MAX_TIME = Date.UTC(2100, 0)

// Not `min` and `max`, whose messages would show epoch milliseconds to the moderator.
const timeSchema = z
	.int()
	.refine(time => time >= MIN_TIME && time < MAX_TIME, 'Expected a year from 2000 to 2099')

export const eventInputSchema = z
	.object({
		type: z.enum(EDITABLE_EVENT_TYPES),
		title: createLineSchema({ max: LIMITS.titleLength }),
		startsAt: timeSchema,
		endsAt: timeSchema,
		place: createLineSchema({ max: EVENT_LIMITS.placeLength }),
		description: createTextSchema({ min: 0, max: LIMITS.descriptionLength }),
		url: z
			.string()
			.trim()
			.pipe(httpUrlSchema.or(z.literal('')))
	})
	.refine(({ startsAt, endsAt }) => endsAt > startsAt, {
		path: ['endsAt'],
		message: 'endsAt must be after startsAt',
		params: { errorCode: 'event-ends-before-start' }
	})
	.refine(({ startsAt, endsAt }) => endsAt - startsAt <= EVENT_LIMITS.dayCount * DAY_MS, {
		path: ['endsAt'],
		message: `endsAt must be within ${EVENT_LIMITS.dayCount} days of startsAt`,
		params: { errorCode: 'event-too-long', maxDayCount: EVENT_LIMITS.dayCount }
	})

export type EventInput = z.output<typeof eventInputSchema>
