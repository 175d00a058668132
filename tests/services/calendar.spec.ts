import { LIMITS } from '@core/limits'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@core/time/durations'
import { addDays, getSeoulDayStart } from '@core/time/seoul-date'

import { fetchDayEvents, fetchEventCounts } from '@/services/calendar/event.service'
import {
	addCalendarEntry,
	listLeadTimes,
	listReminders,
	setNotification,
	syncReminders
} from '@/services/calendar/reminder.service'
import { writeJobEvent } from '@functions/calendar/job-event'

import { createModerator, createVerifiedDoctor } from '@tests/support/accounts'
import { publishEvent } from '@tests/support/calendar'
import { createSharedServerContext } from '@tests/support/server-context'
import { openTestSession } from '@tests/support/test-session'

let context
let moderator
let session

beforeAll(async () => {
	context = createSharedServerContext()
	moderator = await createModerator(context)
})

async function openMemberSession() {
	session = (await openTestSession(await createVerifiedDoctor(context))).session
}

describe('a month with 1,000 job deadlines', () => {
	// No other test uses this month, and a second run writes the same events.
	const DATE = '2004-05-01'

	beforeAll(async () => {
		const startsAt = getSeoulDayStart(DATE) + 9 * HOUR_MS
		await publishEvent(moderator, {
			id: 'busy-month-talk',
			type: 'talk',
			startsAt: startsAt + HOUR_MS
		})
		await publishEvent(moderator, { id: 'busy-month-conference', startsAt })

		const batch = context.firestore
			.batch()
			.delete(context.firestore.doc('calendarMonths/2004-05'))
		for (let index = 0; index < 1000; index++) {
			writeJobEvent(context.firestore, batch, null, {
				id: `busy-month-${index}`,
				title: 'Hospitalist',
				hospitalName: 'Daon Hospital',
				deadline: addDays(DATE, index % 25)
			})
		}
		await batch.commit()
		await openMemberSession()
	})

	it('has its dots in one summary of under a kilobyte', async () => {
		const eventCounts = await fetchEventCounts(session, '2004-05')

		expect(Object.values(eventCounts)).toEqual(Array(25).fill({ job: 40 }))
		expect(JSON.stringify(eventCounts).length).toBeLessThan(1024)
	})

	it('lists conferences and talks first, in a page of the usual size', async () => {
		const { items } = await fetchDayEvents(session, { date: DATE, type: null }, null)

		expect(items.map(event => event.type)).toEqual([
			'conference',
			'talk',
			...Array(LIMITS.pageSize - 2).fill('job')
		])
	})

	it('pages through every deadline of a day once', async () => {
		const filter = { date: DATE, type: 'job' }

		const firstPage = await fetchDayEvents(session, filter, null)
		const secondPage = await fetchDayEvents(session, filter, firstPage.nextCursor)

		expect(new Set([...firstPage.items, ...secondPage.items].map(event => event.id)).size).toBe(
			40
		)
		expect(secondPage.nextCursor).toBeNull()
	})
})

describe('listLeadTimes', () => {
	it('leaves out those that have passed', () => {
		expect(listLeadTimes({ startsAt: Date.now() + 2 * HOUR_MS })).toEqual([
			'tenMinutes',
			'oneHour'
		])
	})
})

describe('syncReminders', () => {
	let event

	beforeEach(async () => {
		await openMemberSession()
		event = await publishEvent(moderator)
		await setNotification(session, event, { leadTime: 'oneHour', body: event.place })
		await addCalendarEntry(session, event)
	})

	async function syncAndReadDevice() {
		await syncReminders(session, ({ place }) => place)
		return {
			notifications: session.reminderScheduler.listNotifications(),
			entries: await session.deviceCalendar.listEntries(),
			reminders: await listReminders(session)
		}
	}

	it('moves the notification and the calendar entry with their event', async () => {
		const startsAt = event.startsAt + DAY_MS
		await publishEvent(moderator, { id: event.id, startsAt, place: 'Busan' })

		expect(await syncAndReadDevice()).toMatchObject({
			notifications: [{ notifyAt: startsAt - HOUR_MS, body: 'Busan' }],
			entries: [{ startsAt, place: 'Busan' }]
		})
	})

	it('notifies at once when the event moves to within the lead time', async () => {
		const now = Date.now()
		await publishEvent(moderator, { id: event.id, startsAt: now + 30 * MINUTE_MS })

		const [{ notifyAt }] = (await syncAndReadDevice()).notifications

		expect(notifyAt).toBeGreaterThan(now)
		expect(notifyAt).toBeLessThan(Date.now() + MINUTE_MS)
	})

	it('removes both for a deleted event', async () => {
		await moderator.callApi('deleteEvent', { eventId: event.id })

		expect(await syncAndReadDevice()).toEqual({ notifications: [], entries: [], reminders: [] })
	})

	it('forgets an event that has ended, and leaves its calendar entry', async () => {
		await publishEvent(moderator, { id: event.id, startsAt: Date.now() - 3 * DAY_MS })

		expect(await syncAndReadDevice()).toMatchObject({
			notifications: [],
			entries: [{ id: event.id }],
			reminders: []
		})
	})

	it('notices an entry that was deleted in the calendar app', async () => {
		const [{ entryId }] = await session.deviceCalendar.listEntries()
		await session.deviceCalendar.removeEntry(entryId)

		expect((await syncAndReadDevice()).reminders).toMatchObject([
			{ calendarEntryId: null, notification: { leadTime: 'oneHour' } }
		])
	})
})
