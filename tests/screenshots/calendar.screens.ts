import { getMonth } from '@core/calendar/calendar-month'
import { formatCalendarDate } from '@core/i18n/format'
import { addDays, getSeoulDate } from '@core/time/seoul-date'

import { FAKE_CALENDAR_PERMISSION_KEY } from '@dev/fakes/fake-device-calendar'
import { SURGICAL_CONGRESS } from '@dev/seed/calendar/seed-events'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { signInAs } from '@tests/e2e/support/app'
import { clickButton } from '@tests/e2e/support/console'
import { disconnectNetwork, failRequests, stallRequests } from '@tests/e2e/support/network-states'

import { expect, test } from './support/test'

test('calendar, event and reminders', async ({ page, locale, t, capture }) => {
	await signInAs(page, SEED_ACCOUNTS.surgeon)
	const calendarTab = page.getByRole('tab', { name: t('account:tabs.calendar') })
	await expect(calendarTab).toBeVisible()
	const releaseRequests = await stallRequests(page)
	await calendarTab.click()
	await capture('month-loading')
	await releaseRequests()
	await expect(page.getByText('Opening your own clinic')).toBeVisible()
	await capture('month')

	const today = getSeoulDate(Date.now())
	const date = addDays(today, SURGICAL_CONGRESS.dayOffset)
	if (getMonth(date) !== getMonth(today)) await clickButton(page, t('common:picker.nextMonth'))
	await clickButton(page, new RegExp(`^${formatCalendarDate(locale.slice(0, 2), date, 'full')}`))
	await page.getByRole('button', { name: SURGICAL_CONGRESS.title }).click()
	await capture('event')
	await clickButton(page, t('calendar:reminder.add'))
	await capture('reminder-sheet')

	await page.evaluate(key => localStorage.setItem(key, 'denied'), FAKE_CALENDAR_PERMISSION_KEY)
	await clickButton(page, t('calendar:reminder.addEntry'))
	await expect(page.getByRole('alertdialog')).toBeVisible()
	await capture('permission-denied')
	await clickButton(page.getByRole('alertdialog'), t('common:cancel'))
	await page.evaluate(key => localStorage.removeItem(key), FAKE_CALENDAR_PERMISSION_KEY)

	for (const action of [
		t('calendar:reminder.addEntry'),
		t('calendar:reminder.leadTimes.oneDay')
	]) {
		await clickButton(page, t('calendar:reminder.add'))
		await clickButton(page, action)
		await expect(page.getByText(t('calendar:reminder.hasEntry'))).toBeVisible()
	}
	await expect(page.getByText(t('calendar:reminder.change'))).toBeVisible()
	await expect(page.getByText(t('calendar:reminder.notificationSet'))).not.toBeInViewport()
	await capture('event-with-reminders')
	await clickButton(page, t('common:back'))
	const reconnectNetwork = await disconnectNetwork(page)
	await capture('month-offline')
	await reconnectNetwork()

	await page.getByRole('radio', { name: t('calendar:types.talk') }).click()
	for (let count = 0; count < 2; count++) await clickButton(page, t('common:picker.nextMonth'))
	await expect(page.getByText(t('calendar:emptyTitle'))).toBeVisible()
	await capture('day-empty')
	await failRequests(page)
	await clickButton(page, t('common:picker.nextMonth'))
	await expect(page.getByRole('button', { name: t('common:retry') })).toBeVisible()
	await capture('month-error')
})
