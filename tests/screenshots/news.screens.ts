import { PUBLISHERS } from '@dev/feeds/publishers'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { signInAs } from '@tests/e2e/support/app'
import { disconnectNetwork, failRequests, stallRequests } from '@tests/e2e/support/network-states'
import { openNews, scrollToAd } from '@tests/e2e/support/news'

import { expect, test } from './support/test'

const EMPTY_CHANNEL_NAME = 'Resident Weekly'

let emptyChannel

test.beforeEach(async () => {
	emptyChannel = await createDevServerContext()
		.firestore.collection('newsChannels')
		.add({ name: EMPTY_CHANNEL_NAME })
})
test.afterEach(() => emptyChannel.delete())

test('news', async ({ page, t, capture }) => {
	const selectChannel = name => page.getByRole('radio', { name, exact: true }).first().click()
	await signInAs(page, SEED_ACCOUNTS.surgeon)
	await expect(page.getByRole('tab').first()).toBeVisible()
	const releaseRequests = await stallRequests(page)
	await openNews(page, t)
	await capture('list-loading')
	await releaseRequests()
	await expect(page.getByRole('link').first()).toBeVisible()
	await capture('list')

	await selectChannel(EMPTY_CHANNEL_NAME)
	await expect(page.getByText(t('news:emptyTitle'))).toBeVisible()
	await capture('channel-empty')
	const restoreRequests = await failRequests(page)
	await selectChannel(PUBLISHERS[2].name)
	const retryButton = page.getByRole('button', { name: t('common:retry') })
	await expect(retryButton).toBeVisible()
	await capture('channel-error')
	await restoreRequests()
	await retryButton.click()
	await expect(page.getByRole('link').first()).toBeVisible()
	const reconnectNetwork = await disconnectNetwork(page)
	await capture('channel-offline')
	await reconnectNetwork()

	await selectChannel(t('common:all'))
	await expect((await scrollToAd(page, t)).locator('img')).toHaveJSProperty('complete', true)
	await capture('ad')
})
