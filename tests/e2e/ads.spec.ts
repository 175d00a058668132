import sharp from 'sharp'

import { createId } from '@core/id'

import { CLINIC_BANNER } from '@dev/seed/ads/ad-drawings'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'

import { openApp } from './support/app'
import { clickButton, findSeriousViolations, openConsole } from './support/console'
import { openNews, scrollToAd } from './support/news'
import { expect, test } from './support/test'

async function openNewAd(browser, imageBytes) {
	const page = await openConsole(browser, { path: '/ads' })
	await clickButton(page, 'New ad')
	await page
		.getByLabel('Image')
		.setInputFiles({ name: 'banner.png', mimeType: 'image/png', buffer: imageBytes })
	return page
}

async function fillNewAd(browser, { title, targetUrl }) {
	const squarePng = await sharp(Buffer.from(CLINIC_BANNER)).resize(900, 900).png().toBuffer()
	const page = await openNewAd(browser, squarePng)
	await page.getByLabel('Headline').fill(title)
	await page.getByLabel('Advertiser').fill('Teo')
	await page.getByLabel('Link').fill(targetUrl)
	await clickButton(page, 'News')
	await expect(page.getByRole('figure').locator('img')).toBeVisible()
	return page
}

test('console: a published ad appears in the app, labelled and with its image', async ({
	browser
}) => {
	const title = `<script>개원</script> ${createId().slice(0, 8)}`
	const page = await fillNewAd(browser, { title, targetUrl: 'https://teo.test/review' })
	expect(await findSeriousViolations(page)).toEqual([])
	await clickButton(page, 'Publish')
	await expect(page.getByText('Ad saved')).toBeVisible()

	const app = await openApp(browser, { account: SEED_ACCOUNTS.student })
	// The seeded ad shares the slot, and each visit starts from a random one.
	await expect(async () => {
		await openNews(app)
		const label = await (await scrollToAd(app)).getAttribute('aria-label')
		if (!label.includes(title)) await clickButton(app, 'Back')
		expect(label).toBe(`Ad from Teo: ${title}`)
	}).toPass()
	await expect(app.getByRole('link', { name: title }).locator('img')).toHaveJSProperty(
		'naturalHeight',
		400
	)

	await clickButton(page.getByRole('group', { name: title }), 'Delete')
	await clickButton(page.getByRole('alertdialog'), 'Delete')
	await expect(page.getByText('Ad deleted')).toBeVisible()
})

test('console: an ad with a javascript: link is refused', async ({ browser }) => {
	const page = await fillNewAd(browser, { title: 'Offer', targetUrl: 'javascript:alert(1)' })

	await clickButton(page, 'Publish')

	await expect(page.getByLabel('Link')).toHaveAccessibleDescription(/^Enter a valid web address/)
})

test('console: a file that is not an image is refused beside the field', async ({ browser }) => {
	const page = await openNewAd(browser, Buffer.from('not an image'))

	await expect(page.getByLabel('Image')).toHaveAccessibleDescription(/could not open this photo/)
})
