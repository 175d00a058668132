import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { signInAs } from '@tests/e2e/support/app'

import { getRow, openTab, pressButton, pressButtons, pressRow } from './support/controls'
import { test } from './support/test'

test('moderator tools', async ({ page, t, capture, states }) => {
	const openQueue = name => pressRow(page, t(`moderation:overview.queues.${name}`))
	await signInAs(page, SEED_ACCOUNTS.moderator)
	await openTab(page, t('account:tabs.more'))
	await states.captureAll('queues', () => pressButton(page, t('account:moderatorTools')))

	await states.captureAll('credentials', () => openQueue('credentials'))
	await states.captureAll('credential', () => pressRow(page, 'Jang Taeho'))
	await pressButton(page, t('credentials:review.reject'))
	await capture('rejection-sheet')
	await pressButtons(page, [t('common:close'), t('common:back'), t('common:back')])

	await states.captureAll('reports', () => openQueue('reports'))
	await states.captureAll('report', () => pressRow(page, t('moderation:queue.hidden')))
	await getRow(page, t('moderation:review.resolveHint')).scrollIntoViewIfNeeded()
	await capture('report-author')
	await pressRow(page, t('moderation:review.ban'))
	await capture('ban-sheet')
	await pressButtons(page, [t('common:close'), t('common:back'), t('common:back')])

	await states.captureAll('recruiter-requests', () => openQueue('recruiterRequests'))
	await pressButton(page, t('jobs:requestQueue.decline'))
	await capture('decline-sheet')
})
