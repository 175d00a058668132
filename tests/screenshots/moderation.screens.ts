import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { signInAs } from '@tests/e2e/support/app'

import { expect, test } from './support/test'

test('credential and report review', async ({ page, t, capture }) => {
	const getButton = name => page.getByRole('button', { name }).first()
	await signInAs(page, SEED_ACCOUNTS.moderator)
	await page.getByRole('tab', { name: t('account:tabs.more') }).click()
	await getButton(t('account:moderatorTools')).click()
	await expect(getButton(t('moderation:overview.queues.credentials'))).toBeVisible()
	await capture('01-queues')

	await getButton(t('moderation:overview.queues.credentials')).click()
	await expect(getButton('Jang Taeho')).toBeVisible()
	await capture('02-credentials')
	await getButton('Jang Taeho').click()
	await expect(getButton(t('credentials:review.reject'))).toBeVisible()
	await capture('03-credential')
	await getButton(t('credentials:review.reject')).click()
	await capture('04-reject')
	await getButton(t('common:close')).click()
	await getButton(t('common:back')).click()
	await getButton(t('common:back')).click()

	await getButton(t('moderation:overview.queues.reports')).click()
	await expect(getButton(t('moderation:queue.hidden'))).toBeVisible()
	await capture('05-reports')
	await getButton(t('moderation:queue.hidden')).click()
	await expect(getButton(t('moderation:review.dismiss'))).toBeVisible()
	await capture('06-report')
	await getButton(t('moderation:review.ban')).click()
	await capture('07-ban')
})
