import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { SEED_HOSPITALS } from '@dev/seed/seed-people'
import { signInAs } from '@tests/e2e/support/app'

import { openTab, pressButton, pressRow, waitForText } from './support/controls'
import { test } from './support/test'

test('hospital evaluations', async ({ page, t, capture, states }) => {
	async function captureEmptySearch(name: string) {
		await page.getByRole('searchbox').fill('Mirae')
		await waitForText(page, t('evaluations:noMatchTitle'))
		await capture(`${name}-empty`)
		await pressButton(page, t('common:clear'))
		await waitForText(page, SEED_HOSPITALS.nuri)
	}

	await signInAs(page, SEED_ACCOUNTS.surgeon)
	await openTab(page, t('account:tabs.more'))
	await states.captureAll('list', () => pressButton(page, t('settings:more.evaluations')))
	await pressRow(page, t('evaluations:sortBy'))
	await capture('sort-sheet')
	await pressButton(page, t('common:close'))
	await captureEmptySearch('list')

	await states.captureAll('hospital', () => pressRow(page, SEED_HOSPITALS.hanbit))
	// The list has cached the latest year's hospitals.
	await page.getByRole('radio').nth(1).click()
	await states.captureAll('picker', () => pressButton(page, t('evaluations:compare.action')))
	await captureEmptySearch('picker')
	await states.captureAll('comparison', () => pressRow(page, SEED_HOSPITALS.nuri))
})
