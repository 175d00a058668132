import { getMonth } from '@core/calendar/calendar-month'
import { formatCalendarDate } from '@core/i18n/format'
import { createId } from '@core/id'
import { addDays, getSeoulDate } from '@core/time/seoul-date'

import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'

import { openApp } from './support/app'
import { clickButton, findSeriousViolations, openConsole } from './support/console'
import { expect, test } from './support/test'

// The first day of a month that is past every seeded event and deadline.
const MONTH_OFFSET = 5
const DATE = `${getMonth(addDays(`${getMonth(getSeoulDate(Date.now()))}-15`, 30 * MONTH_OFFSET))}-01`

async function openCalendarAtDate(browser, timezoneId) {
	const app = await openApp(browser, { account: SEED_ACCOUNTS.internist, timezoneId })
	await app.getByRole('tab', { name: 'Calendar' }).click()
	for (let count = 0; count < MONTH_OFFSET; count++) await clickButton(app, 'Next month')
	return app
}

function getDayButton(app, date, dotLabel) {
	return app.getByRole('button', {
		name: new RegExp(`^${formatCalendarDate('en', date, 'full')},.* ${dotLabel}`)
	})
}

test('console: a published event appears in the app on each of its days, as text', async ({
	browser
}) => {
	const title = `<script>학회</script> ${createId().slice(0, 8)}`
	const lastDate = addDays(DATE, 1)
	const page = await openConsole(browser, { path: '/events', timezoneId: 'UTC' })
	await clickButton(page, 'New event')
	await page.getByLabel('Title').fill(title)
	await page.getByLabel('Starts').fill(`${DATE}T08:00`)
	await page.getByLabel('Ends').fill(`${lastDate}T17:30`)
	await page.getByLabel('Place').fill('Daon Hall')
	expect(await findSeriousViolations(page)).toEqual([])
	await clickButton(page, 'Publish')
	await expect(page.getByText(title)).toBeVisible()

	const app = await openCalendarAtDate(browser, 'America/Los_Angeles')
	await expect(getDayButton(app, DATE, 'Conference')).toBeVisible()
	await getDayButton(app, lastDate, 'Conference').click()
	await app.getByRole('button', { name: title }).click()

	await expect(app.getByRole('heading', { name: title })).toBeVisible()
	await expect(app.getByText(/^1 \w+, 08:00 – 2 \w+, 17:30$/)).toBeVisible()
})

test('console: an event that ends before it starts is refused beside the field', async ({
	browser
}) => {
	const page = await openConsole(browser, { path: '/events' })
	await page.getByRole('button', { name: 'Edit' }).first().click()
	await page.getByLabel('Ends').fill('2020-01-01T09:00')

	await clickButton(page, 'Save')

	await expect(page.getByLabel('Ends')).toHaveAccessibleDescription(
		'Choose an end that is after the start.'
	)
})
