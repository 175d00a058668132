import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { openNews, scrollToAd } from '@tests/e2e/support/news'

import { signInToHome } from './support/sign-in'
import { test } from './support/test'

test('news', async ({ page, t, states }) => {
	await signInToHome(page, SEED_ACCOUNTS.surgeon)
	await states.captureAll('list', () => openNews(page, t))
	await scrollToAd(page, t)
	await states.captureContent('ad')
})
