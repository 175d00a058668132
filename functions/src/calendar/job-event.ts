import type { Firestore, Transaction } from 'firebase-admin/firestore'

import { type CalendarEvent, buildEvent } from '@core/calendar/event'
import { getSeoulDayEnd, getSeoulDayStart } from '@core/time/seoul-date'

import { writeEvent } from './write-event'

interface PostingDeadline {
	id: string
	title: string
	hospitalName: string
	/** `YYYY-MM-DD` in Seoul. */
	deadline: string
}

function buildJobEvent({ id, title, hospitalName, deadline }: PostingDeadline): CalendarEvent {
	return buildEvent({
		// A recruiter chooses `id`, so without the prefix a posting could overwrite a conference.
		id: `job_${id}`,
		type: 'job',
		title,
		startsAt: getSeoulDayStart(deadline),
		endsAt: getSeoulDayEnd(deadline),
		place: hospitalName,
		description: '',
		url: '',
		linkedPostingId: id
	})
}

/** Brings a posting's deadline event into line. Null stands for a posting that is not open. */
export function writeJobEvent(
	firestore: Firestore,
	transaction: Transaction,
	previous: PostingDeadline | null,
	next: PostingDeadline | null
): void {
	writeEvent(
		firestore,
		transaction,
		previous && buildJobEvent(previous),
		next && buildJobEvent(next)
	)
}
