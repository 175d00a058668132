import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { SEED_HOSPITALS } from '@dev/seed/seed-people'
import { signInAs } from '@tests/e2e/support/app'
import { disconnectNetwork, failRequests, stallRequests } from '@tests/e2e/support/network-states'

import { expect, test } from './support/test'

test('hospital evaluations', async ({ page, t, capture }) => {
	const getButton = name => page.getByRole('button', { name })
	await signInAs(page, SEED_ACCOUNTS.surgeon)
	await page.getByRole('tab', { name: t('account:tabs.more') }).click()
	const restoreRequests = await failRequests(page)
	await getButton(t('settings:more.evaluations')).click()
	await expect(getButton(t('common:retry'))).toBeVisible()
	await capture('list-error')
	await restoreRequests()
	await getButton(t('common:retry')).click()
	await expect(getButton(SEED_HOSPITALS.nuri)).toBeVisible()
	await capture('list')

	await getButton(t('evaluations:sortBy')).click()
	await capture('sort-sheet')
	await page.getByRole('radio', { name: t('evaluations:metrics.education') }).click()
	const searchField = page.getByPlaceholder(t('evaluations:searchHospitals'))
	await searchField.fill('Mirae')
	await expect(page.getByText(t('evaluations:noMatchTitle'))).toBeVisible()
	await capture('list-empty')
	await searchField.fill('hanbit')
	await expect(getButton(SEED_HOSPITALS.hanbit)).toBeVisible()

	const releaseRequests = await stallRequests(page)
	await getButton(SEED_HOSPITALS.hanbit).click()
	await capture('detail-loading')
	await releaseRequests()
	await expect(getButton(t('evaluations:compare.action'))).toBeVisible()
	await capture('detail')

	await getButton(t('evaluations:compare.action')).click()
	await expect(getButton(SEED_HOSPITALS.nuri)).toBeVisible()
	await capture('comparison-picker')
	await getButton(SEED_HOSPITALS.nuri).click()
	await expect(page.getByRole('group', { name: SEED_HOSPITALS.nuri }).first()).toBeVisible()
	await capture('comparison')
	await disconnectNetwork(page)
	await capture('comparison-offline')
})
