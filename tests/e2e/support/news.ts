import { type Page, expect } from '@playwright/test'

import { createI18n } from '@core/i18n/create-i18n'

export async function openNews(app: Page, t = createI18n('en').t) {
	await app.getByRole('tab', { name: t('account:tabs.more') }).click()
	await app.getByRole('button', { name: t('news:title'), exact: true }).click()
}

/** Scrolls a virtualised list until its first ad is in view, and returns that ad. */
export async function scrollToAd(app: Page, t = createI18n('en').t) {
	const label = app.getByText(t('ads:label'), { exact: true })
	const ad = app.getByRole('link').filter({ has: label }).first()
	await app.getByRole('link').first().hover()
	await expect(async () => {
		await app.mouse.wheel(0, 400)
		await expect(ad).toBeInViewport({ ratio: 0.9, timeout: 500 })
	}).toPass({ intervals: [0] })
	return ad
}
