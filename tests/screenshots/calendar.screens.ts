import { getMonth } from '@core/calendar/calendar-month'
import { formatCalendarDate } from '@core/i18n/format'
import { addDays, getSeoulDate } from '@core/time/seoul-date'

import { FAKE_CALENDAR_PERMISSION_KEY } from '@dev/fakes/fake-device-calendar'
import { SURGICAL_CONGRESS } from '@dev/seed/calendar/seed-events'
import { createDevServerContext } from '@dev/server-context'
import { createVerifiedDoctor } from '@tests/support/accounts'

import {
	confirmDialog,
	getButton,
	getRow,
	getText,
	openTab,
	pressButton,
	pressButtons,
	pressRow,
	selectRadio,
	waitForText
} from './support/controls'
import { signInOnNewDevice } from './support/sign-in'
import { expect, test } from './support/test'

test('calendar, event and reminders', async ({ page, language, t, capture, states }) => {
	const doctor = await createVerifiedDoctor(createDevServerContext())
	await doctor.context.firestore
		.collection(`users/${doctor.id}/notifications`)
		.add({ kind: 'eventReminder', targetId: 'removed-event', createdAt: Date.now() })
	await signInOnNewDevice(page, doctor, t)

	// An event that opens from the calendar starts from the list's copy, so it never loads.
	await pressRow(page, t('notifications:title'))
	await waitForText(page, t('notifications:kinds.eventReminder'))
	await states.captureLoadingAndError('event', () =>
		pressRow(page, t('notifications:kinds.eventReminder'))
	)
	await states.retryLoading()
	await states.captureContent('event-removed')
	await pressButtons(page, [t('common:back'), t('common:back')])

	await states.captureAll('month', () => openTab(page, t('account:tabs.calendar')))
	const today = getSeoulDate(Date.now())
	const date = addDays(today, SURGICAL_CONGRESS.dayOffset)
	if (getMonth(date) !== getMonth(today)) await pressButton(page, t('common:picker.nextMonth'))
	await pressButton(page, new RegExp(`^${formatCalendarDate(language, date, 'full')}`))
	await getRow(page, SURGICAL_CONGRESS.title).scrollIntoViewIfNeeded()
	await capture('day')
	await pressRow(page, SURGICAL_CONGRESS.title)
	await capture('event')
	await states.captureOffline('event')
	await pressButton(page, t('calendar:reminder.add'))
	await capture('reminder-sheet')

	await page.evaluate(key => localStorage.setItem(key, 'denied'), FAKE_CALENDAR_PERMISSION_KEY)
	await pressButton(page, t('calendar:reminder.addEntry'))
	await expect(page.getByRole('alertdialog')).toBeVisible()
	await capture('permission-denied')
	await confirmDialog(page, t('common:cancel'))
	await page.evaluate(key => localStorage.removeItem(key), FAKE_CALENDAR_PERMISSION_KEY)

	await pressButtons(page, [t('calendar:reminder.add'), t('calendar:reminder.addEntry')])
	await waitForText(page, t('calendar:reminder.hasEntry'))
	await pressButtons(page, [t('calendar:reminder.add'), t('calendar:reminder.leadTimes.oneDay')])
	await waitForText(page, t('calendar:reminder.change'))
	await getText(page, t('calendar:reminder.hasEntry')).scrollIntoViewIfNeeded()
	await capture('event-with-reminders')
	await pressButton(page, t('common:back'))

	await selectRadio(page, t('calendar:types.talk'))
	await pressButtons(page, [t('common:picker.nextMonth'), t('common:picker.nextMonth')])
	await getButton(page, t('calendar:showAllTypes')).scrollIntoViewIfNeeded()
	await capture('day-empty')
})
