import * as Calendar from 'expo-calendar/legacy'

import { expoDeviceCalendar } from './expo-device-calendar'

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }))
jest.mock('expo-calendar/legacy', () => ({
	getDefaultCalendarAsync: jest.fn(),
	getEventAsync: jest.fn(),
	updateEventAsync: jest.fn()
}))

const EVENT = { title: 'Sepsis', place: 'Hall B', description: '', url: '', startsAt: 1, endsAt: 2 }

it('adds no entry on an iPhone without a writable calendar', async () => {
	Calendar.getDefaultCalendarAsync.mockRejectedValue(new Error('No default calendar'))

	expect(await expoDeviceCalendar.addEntry(EVENT)).toBeNull()
})

it("keeps the user's alarms when an entry is updated", async () => {
	const alarms = [{ relativeOffset: -30 }]
	Calendar.getEventAsync.mockResolvedValue({ alarms })

	await expoDeviceCalendar.updateEntry('entry', EVENT)

	expect(Calendar.updateEventAsync.mock.calls).toMatchObject([
		['entry', { title: 'Sepsis', alarms }]
	])
})
