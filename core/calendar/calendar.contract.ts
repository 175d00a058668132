import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { type Page, cursorSchema } from '../api/page'
import { idSchema } from '../id'
import type { EditableEvent } from './event'
import { eventInputSchema } from './event.schema'

const eventIdInput = z.object({ eventId: idSchema })

export const calendarContract = {
	/** Conferences and talks, nearest to now first. */
	listEvents: {
		access: 'moderator',
		input: z.object({ hasEnded: z.boolean(), cursor: cursorSchema }),
		output: z.custom<Page<EditableEvent>>()
	},
	saveEvent: {
		access: 'moderator',
		input: eventIdInput.extend({ details: eventInputSchema }),
		output: z.void()
	},
	deleteEvent: { access: 'moderator', input: eventIdInput, output: z.void() }
} satisfies DomainContract
