import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { NIGHT_DUTY_SURVEY } from '@dev/seed/surveys/survey-definitions'
import { signInAs } from '@tests/e2e/support/app'
import { disconnectNetwork, failRequests, stallRequests } from '@tests/e2e/support/network-states'

import { expect, test } from './support/test'

/** Answers `operation` with `json`, which leaves the seeded surveys open for the other variants. */
function stubOperation(page, operation, json) {
	return page.route('**/handleContentRequest', route =>
		route.request().postData()?.includes(operation) ? route.fulfill({ json }) : route.fallback()
	)
}

function pressButton(page, name) {
	return page.getByRole('button', { name, exact: true }).click()
}

test('surveys and points', async ({ page, t, capture }) => {
	await signInAs(page, SEED_ACCOUNTS.surgeon)
	await page.getByRole('tab', { name: t('account:tabs.more') }).click()
	await pressButton(page, t('surveys:title'))
	const nightDutyCard = page.getByRole('button', { name: NIGHT_DUTY_SURVEY.details.title })
	await expect(nightDutyCard).toBeVisible()
	await capture('list')

	const releaseRequests = await stallRequests(page)
	await nightDutyCard.click()
	await capture('question-loading')
	await releaseRequests()
	await page.getByRole('radio', { name: '2' }).click()
	await capture('question-scale')
	await pressButton(page, t('common:next'))
	await page.getByRole('radio', { name: '5 to 8' }).click()
	await capture('question-single-choice')
	await pressButton(page, t('common:next'))
	await page.getByRole('checkbox', { name: 'Exercise' }).click()
	await page.getByRole('checkbox', { name: 'A full day off' }).click()
	await capture('question-multiple-choice')
	await pressButton(page, t('common:next'))
	await page.getByRole('radio', { name: '7' }).click()
	await capture('question-long-scale')
	await pressButton(page, t('common:next'))
	await page.getByLabel(t('surveys:yourAnswer')).fill('A quiet room near the ward.')
	const reconnectNetwork = await disconnectNetwork(page)
	await expect(page.getByText(t('surveys:offlineNote'))).toBeVisible()
	await capture('question-text-offline')
	await reconnectNetwork()

	await stubOperation(page, 'submitSurveyResponse', { result: { reward: 100 } })
	await pressButton(page, t('common:submit'))
	await expect(page.getByText(t('surveys:outcomes.answered.title'))).toBeVisible()
	await capture('submitted')
	await pressButton(page, t('surveys:viewPoints'))
	await expect(page.getByText('Robotic surgery in training')).toBeVisible()
	await capture('points')

	await pressButton(page, t('points:earnPoints'))
	await stubOperation(page, 'getSurveyForm', { result: { state: 'full', reward: 300 } })
	await page.getByRole('button', { name: 'Antibiotic prophylaxis' }).click()
	await expect(page.getByText(t('surveys:outcomes.full.title'))).toBeVisible()
	await capture('full')
})

test('no surveys and no points', async ({ page, t, capture }) => {
	await signInAs(page, SEED_ACCOUNTS.pediatrician)
	const moreTab = page.getByRole('tab', { name: t('account:tabs.more') })
	await expect(moreTab).toBeVisible()
	const restoreRequests = await failRequests(page)
	await moreTab.click()
	await pressButton(page, t('surveys:title'))
	await expect(page.getByRole('button', { name: t('common:retry') })).toBeVisible()
	await capture('list-error')
	await restoreRequests()

	await stubOperation(page, 'listOpenSurveys', { result: { items: [], nextCursor: null } })
	await pressButton(page, t('common:retry'))
	await expect(page.getByText(t('surveys:emptyTitle'))).toBeVisible()
	await capture('list-empty')
	await page.getByRole('button', { name: t('points:balance') }).click()
	await expect(page.getByText(t('points:emptyTitle'))).toBeVisible()
	await capture('points-empty')
})
