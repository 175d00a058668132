import { clickButton, createConsoleTranslator, openConsole } from '@tests/e2e/support/console'

import { expect, test } from './support/test'

const PAGES = [
	{ name: 'events', namespace: 'consoleEvents' },
	{ name: 'news-channels', namespace: 'consoleNewsChannels' },
	{ name: 'ads', namespace: 'consoleAds' }
]

for (const { name, namespace } of PAGES) {
	test(name, async ({ browser, locale, capture }) => {
		const t = createConsoleTranslator(locale)
		const page = await openConsole(browser, { path: `/${name}` })
		const editButton = page.getByRole('button', { name: t('common:edit'), exact: true }).first()
		await expect(editButton).toBeVisible()
		await capture(name, page)
		await editButton.click()
		await capture(`${name}-edit`, page)
		await page.keyboard.press('Escape')

		await clickButton(page, t(`${namespace}:add`))
		await page.getByRole('dialog').locator('[type=submit]').click()
		await capture(`${name}-invalid`, page)
	})
}
