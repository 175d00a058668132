import { createId } from '@core/id'

import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { buildRss, startPublisher } from '@tests/support/news'

import { openApp } from './support/app'
import { clickButton, findSeriousViolations, openConsole } from './support/console'
import { openNews } from './support/news'
import { expect, test } from './support/test'

test('console: a channel shows its failure, and Import now brings its articles to the app', async ({
	browser
}) => {
	const name = `A ${createId().slice(0, 8)}`
	const publisher = await startPublisher((_, response) => response.writeHead(503).end())
	const page = await openConsole(browser, { path: '/news-channels' })
	await clickButton(page, 'New channel')
	await page.getByLabel('Name').fill(name)
	await page.getByLabel('Feed address').fill(publisher.url)
	expect(await findSeriousViolations(page)).toEqual([])
	await clickButton(page, 'Save and import')
	const row = page.getByRole('row', { name })
	await expect(row).toContainText('The publisher answered with error 503')

	publisher.response = buildRss(
		{ title: '&lt;script&gt; in a headline' },
		{ link: 'javascript:alert(1)' }
	)
	await clickButton(row, 'Import now')
	await expect(row).toContainText('New articles: 1 · Skipped for lack of a title or web link: 1')

	const app = await openApp(browser, { account: SEED_ACCOUNTS.student })
	await openNews(app)
	await app.getByRole('radio', { name }).click()
	await expect(app.getByRole('link')).toHaveText([/<script> in a headline/])

	await clickButton(row, 'Delete')
	await clickButton(page.getByRole('alertdialog'), 'Delete')
	await expect(page.getByText('Channel deleted')).toBeVisible()
})
