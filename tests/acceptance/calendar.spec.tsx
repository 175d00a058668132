import { act, fireEvent } from '@testing-library/react-native'

import { HOUR_MS } from '@core/time/durations'
import { getSeoulDate, getSeoulDayStart } from '@core/time/seoul-date'

import { FAKE_CALENDAR_PERMISSION_KEY } from '@dev/fakes/fake-device-calendar'
import { FAKE_REMINDER_PERMISSION_KEY } from '@dev/fakes/fake-reminder-scheduler'
import { createModerator, createVerifiedDoctor } from '@tests/support/accounts'
import { publishEvent } from '@tests/support/calendar'
import { registerCleanup } from '@tests/support/cleanup'
import { renderApp } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'
import { waitUntil } from '@tests/support/wait-until'

let app
let moderator

beforeEach(async () => {
	const context = createSharedServerContext()
	moderator = await createModerator(context)
	app = await renderApp(await createVerifiedDoctor(context))
})

async function openFromNotification(eventId) {
	await app.findByRole('tab', { name: 'Calendar' })
	act(() =>
		app.device.dependencies.pushGateway.emitOpen({
			kind: 'eventReminder',
			targetId: eventId,
			createdAt: 0
		})
	)
}

describe('the calendar', () => {
	let talk

	beforeEach(async () => {
		const startsAt = getSeoulDayStart(getSeoulDate(Date.now()))
		talk = await publishEvent(moderator, {
			type: 'talk',
			startsAt,
			description: 'Bring a question.'
		})
		registerCleanup(() => moderator.callApi('deleteEvent', { eventId: talk.id }))
		await app.pressControl('tab', 'Calendar')
		await app.findByText(talk.title)
	})

	it('hides the rows and dots of other types under a filter', async () => {
		await app.findAllByLabelText(/^\d+ \w+ \d{4},.* Talk/)

		fireEvent.press(app.getByRole('radio', { name: 'Conference' }))

		await waitUntil(() => app.queryByLabelText('Loading') === null)
		expect(app.queryAllByLabelText(/, Talk/)).toHaveLength(0)
	})

	it('shows "No events this day" for an empty day', async () => {
		await app.pressButton('Previous month')
		await app.pressButton('Previous month')

		expect(await app.findByText('No events this day')).toBeOnTheScreen()
	})

	it('opens an event from the saved list after an offline restart', async () => {
		app.device.network.setAirplaneMode(true)
		await app.restart()

		await app.pressControl('tab', 'Calendar')
		fireEvent.press(await app.findByText(talk.title))

		expect(await app.findByText('Bring a question.')).toBeOnTheScreen()
	})
})

describe('event reminders', () => {
	let event

	beforeEach(async () => {
		event = await publishEvent(moderator)
		await openFromNotification(event.id)
		await app.pressButton('Add reminder')
	})

	it('schedules a notification, and shows it after a restart', async () => {
		await app.pressButton('1 hour before')
		await app.findByText('Change reminder')
		expect(app.device.dependencies.reminderScheduler.listNotifications()).toMatchObject([
			{ eventId: event.id, title: event.title, notifyAt: event.startsAt - HOUR_MS }
		])

		await app.restart()
		await openFromNotification(event.id)

		expect(await app.findByText('1 hour before')).toBeOnTheScreen()
	})

	it('cancels a removed notification', async () => {
		await app.pressButton('1 day before')

		await app.pressButton('Remove notification')

		await app.findByRole('button', { name: 'Add reminder' })
		expect(app.device.dependencies.reminderScheduler.listNotifications()).toEqual([])
	})

	it('adds the event to the phone calendar, and removes it', async () => {
		const { deviceCalendar } = app.device.dependencies
		await app.pressButton('Add to phone calendar')
		await app.findByText('In your phone calendar')
		expect(await deviceCalendar.listEntries()).toMatchObject([
			{ title: event.title, startsAt: event.startsAt }
		])

		await app.pressButton('Remove from phone calendar')

		await waitUntil(() => app.queryByText('In your phone calendar') === null)
		expect(await deviceCalendar.listEntries()).toEqual([])
	})

	it.each([
		['1 hour before', FAKE_REMINDER_PERMISSION_KEY, 'Notifications are off'],
		['Add to phone calendar', FAKE_CALENDAR_PERMISSION_KEY, 'Calendar access is off']
	])('explains a denied permission for "%s"', async (action, permissionKey, expectedTitle) => {
		await app.device.dependencies.keyValueStore.setItem(permissionKey, 'denied')

		await app.pressButton(action)

		expect(await app.findByText(expectedTitle)).toBeOnTheScreen()
		expect(app.getByRole('button', { name: /Open settings/i })).toBeOnTheScreen()
	})
})

it('says so when the event of a tapped reminder was removed', async () => {
	await openFromNotification('removed-event')

	expect(await app.findByText('This event is no longer listed')).toBeOnTheScreen()
})
