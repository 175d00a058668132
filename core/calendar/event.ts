import type { Tone } from '../design/tones'
import { addDays, getSeoulDate } from '../time/seoul-date'

/** The types that a moderator publishes. A `job` event follows its posting. */
export const EDITABLE_EVENT_TYPES = ['conference', 'talk'] as const
export type EditableEventType = (typeof EDITABLE_EVENT_TYPES)[number]

export const EVENT_TYPES = [...EDITABLE_EVENT_TYPES, 'job'] as const
export type EventType = (typeof EVENT_TYPES)[number]

export const EVENT_TONES: Record<EventType, Tone> = {
	conference: 'primary',
	talk: 'success',
	job: 'warning'
}

/** The first sort key of a day, which keeps job deadlines after conferences and talks. */
export const SORT_GROUPS = { editable: 0, job: 1 } as const

export interface EventPeriod {
	startsAt: number
	endsAt: number
}

export interface EventDetails extends EventPeriod {
	id: string
	type: EventType
	title: string
	/** The venue, or the hospital of a job event. */
	place: string
	description: string
	/** The organiser's page, or `''`. */
	url: string
	linkedPostingId: string | null
}

/** `events/{id}` */
export interface CalendarEvent extends EventDetails {
	/** Every Seoul date that the event covers, so that one `array-contains` query lists a day. */
	dates: string[]
	sortGroup: number
}

export type EditableEvent = CalendarEvent & { type: EditableEventType }

export type EventStatus = 'upcoming' | 'ongoing' | 'ended'

export function getEventStatus({ startsAt, endsAt }: EventPeriod, now = Date.now()): EventStatus {
	if (now < startsAt) return 'upcoming'
	return now < endsAt ? 'ongoing' : 'ended'
}

export function getEventPath(eventId: string): string {
	return `events/${eventId}`
}

/** `endsAt` is exclusive: an event that ends at midnight does not cover the next date. */
export function listEventDates({ startsAt, endsAt }: EventPeriod): string[] {
	const lastDate = getSeoulDate(endsAt - 1)
	const dates = []
	for (let date = getSeoulDate(startsAt); date <= lastDate; date = addDays(date, 1)) {
		dates.push(date)
	}
	return dates
}

export function buildEvent(details: EventDetails): CalendarEvent {
	return {
		...details,
		dates: listEventDates(details),
		sortGroup: details.type === 'job' ? SORT_GROUPS.job : SORT_GROUPS.editable
	}
}
