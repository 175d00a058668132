import { DAY_MS } from '@core/time/durations'

import { writeJobEvent } from '@functions/calendar/job-event'
import { listRecords } from '@functions/platform/documents'

import { createModerator } from '@tests/support/accounts'
import { publishEvent, readEventCounts } from '@tests/support/calendar'
import { createServerContext } from '@tests/support/server-context'
import { readAuditEntries } from '@tests/support/stored-documents'

const MARCH_FIRST = Date.parse('2027-03-01T08:00:00+09:00')
const POSTING = {
	id: 'posting',
	title: 'Hospitalist',
	hospitalName: 'Daon Hospital',
	deadline: '2027-03-01'
}

let context
let moderator

beforeEach(async () => {
	context = createServerContext()
	moderator = await createModerator(context)
})

function commitJobEvent(previous, next) {
	const { firestore } = context
	return firestore.runTransaction(async transaction =>
		writeJobEvent(firestore, transaction, previous, next)
	)
}

describe('saveEvent', () => {
	it('counts an event on each Seoul date that it covers, across months', async () => {
		await publishEvent(moderator, { startsAt: MARCH_FIRST - DAY_MS, endsAt: MARCH_FIRST })

		expect(await readEventCounts(context, '2027-02')).toEqual({
			'2027-02-28': { conference: 1 }
		})
		expect(await readEventCounts(context, '2027-03')).toEqual({
			'2027-03-01': { conference: 1 }
		})
	})

	it('does not count the next date for an event that ends at midnight', async () => {
		await publishEvent(moderator, {
			startsAt: MARCH_FIRST,
			endsAt: Date.parse('2027-03-02T00:00:00+09:00')
		})

		expect(await readEventCounts(context, '2027-03')).toEqual({
			'2027-03-01': { conference: 1 }
		})
	})

	it('counts a retried save once', async () => {
		const event = await publishEvent(moderator, { startsAt: MARCH_FIRST })

		await publishEvent(moderator, event)

		expect(await readEventCounts(context, '2027-03')).toEqual({
			'2027-03-01': { conference: 1 }
		})
	})

	it('moves the count when the type changes', async () => {
		const event = await publishEvent(moderator, { startsAt: MARCH_FIRST })

		await publishEvent(moderator, { ...event, type: 'talk' })

		expect(await readEventCounts(context, '2027-03')).toEqual({
			'2027-03-01': { conference: 0, talk: 1 }
		})
	})

	it.each([
		['an end at its start', { endsAt: MARCH_FIRST }],
		['more than 31 days', { endsAt: MARCH_FIRST + 32 * DAY_MS }],
		['a javascript: link', { url: 'javascript:alert(1)' }],
		['the job type', { type: 'job' }]
	])('refuses an event with %s', async (_, overrides) => {
		const result = publishEvent(moderator, { startsAt: MARCH_FIRST, ...overrides })

		await expect(result).rejects.toMatchObject({ code: 'invalid-input' })
	})
})

describe('deleteEvent', () => {
	it('subtracts a deleted event once', async () => {
		await publishEvent(moderator, { startsAt: MARCH_FIRST })
		const { id: eventId } = await publishEvent(moderator, { startsAt: MARCH_FIRST })

		await moderator.callApi('deleteEvent', { eventId })
		await moderator.callApi('deleteEvent', { eventId })

		expect(await readEventCounts(context, '2027-03')).toEqual({
			'2027-03-01': { conference: 1 }
		})
	})

	it('is audited, as is the save', async () => {
		const { id: eventId } = await publishEvent(moderator)

		await moderator.callApi('deleteEvent', { eventId })

		expect(await readAuditEntries(context)).toMatchObject([
			{ action: 'deleteEvent', targetId: eventId },
			{ action: 'saveEvent', targetId: eventId }
		])
	})

	it('refuses a job event', async () => {
		await commitJobEvent(null, POSTING)

		const result = moderator.callApi('deleteEvent', { eventId: 'job_posting' })

		await expect(result).rejects.toMatchObject({ code: 'invalid-input' })
	})
})

describe('listEvents', () => {
	it.each([
		[false, ['day 0', 'day 1']],
		[true, ['day -1', 'day -2']]
	])('with hasEnded=%s lists %j and no job deadline', async (hasEnded, expectedTitles) => {
		context.setTime(MARCH_FIRST)
		await commitJobEvent(null, POSTING)
		for (const dayOffset of [1, -2, 0, -1]) {
			await publishEvent(moderator, {
				title: `day ${dayOffset}`,
				startsAt: MARCH_FIRST + dayOffset * DAY_MS
			})
		}

		const { items } = await moderator.callApi('listEvents', { hasEnded })

		expect(items.map(event => event.title)).toEqual(expectedTitles)
	})
})

describe('writeJobEvent', () => {
	it('ends the event at the last moment of the deadline in Seoul', async () => {
		await commitJobEvent(null, POSTING)

		expect(await listRecords(context.firestore.collection('events'))).toMatchObject([
			{
				type: 'job',
				linkedPostingId: 'posting',
				dates: ['2027-03-01'],
				endsAt: Date.parse('2027-03-01T14:59:59.999Z')
			}
		])
	})

	it('moves the count with the deadline', async () => {
		await commitJobEvent(null, POSTING)

		await commitJobEvent(POSTING, { ...POSTING, deadline: '2027-03-05' })

		expect(await readEventCounts(context, '2027-03')).toEqual({
			'2027-03-01': { job: 0 },
			'2027-03-05': { job: 1 }
		})
	})

	it('removes the event of a closed posting', async () => {
		await commitJobEvent(null, POSTING)

		await commitJobEvent(POSTING, null)

		expect(await listRecords(context.firestore.collection('events'))).toEqual([])
	})

	it('counts every one of 20 concurrent postings', async () => {
		await Promise.all(
			Array.from({ length: 20 }, (_, index) =>
				commitJobEvent(null, { ...POSTING, id: `posting${index}` })
			)
		)

		expect(await readEventCounts(context, '2027-03')).toEqual({ '2027-03-01': { job: 20 } })
	})
})
