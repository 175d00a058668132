import { closeRecruiterPostings } from '@functions/jobs/close-recruiter-postings'

import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { createStaff } from '@tests/support/accounts'
import { createJobPosting } from '@tests/support/jobs'

import { openApp } from './support/app'
import { clickButton } from './support/console'
import { expect, test } from './support/test'

const LAST_SECOND = '2027-03-01T14:59:59Z'
const MIDNIGHT_IN_SEOUL = '2027-03-01T15:00:00Z'

let context, posting

test.beforeEach(async () => {
	context = { ...createDevServerContext(), getTime: () => Date.parse(LAST_SECOND) }
	posting = await createJobPosting(await createStaff(context), { deadline: '2027-03-01' })
})

test.afterEach(() => closeRecruiterPostings(context, posting.recruiterId))

for (const timezoneId of ['Asia/Seoul', 'UTC', 'America/Los_Angeles']) {
	test(`a device in ${timezoneId} follows a deadline in Seoul time`, async ({ browser }) => {
		const page = await openApp(browser, { account: SEED_ACCOUNTS.radiologist, timezoneId })
		await page.clock.setFixedTime(LAST_SECOND)

		await page.getByRole('tab', { name: 'Calendar' }).click()
		await clickButton(page, /^1 March 2027,.*Job deadline/)
		await clickButton(page, new RegExp(`${posting.title}, Job deadline, Closes 23:59`))
		await expect(page.getByText(posting.body)).toBeVisible()
		await clickButton(page, 'Back')

		await page.getByRole('tab', { name: 'Jobs' }).click()
		await page
			.getByRole('button', { name: new RegExp(`^${posting.title}.*Closes today`) })
			.click()
		await page.getByRole('button', { name: 'Apply' }).click()
		const consentCheckbox = page.getByRole('checkbox', { name: /I agree/ })
		await consentCheckbox.click()
		await expect(page.getByRole('button', { name: 'Send application' })).toBeEnabled()

		// The screen reads the clock once a minute and at each render, which this click causes.
		await page.clock.setFixedTime(MIDNIGHT_IN_SEOUL)
		await consentCheckbox.click()
		await expect(
			page.getByText('The deadline has passed.').filter({ visible: true })
		).toBeVisible()
	})
}
