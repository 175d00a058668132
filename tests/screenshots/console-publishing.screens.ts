import { pressButton } from './support/controls'
import { signInToConsole } from './support/sign-in'
import { consoleTest } from './support/test'

const PAGES = [
	{ name: 'events', namespace: 'consoleEvents' },
	{ name: 'news-channels', namespace: 'consoleNewsChannels' },
	{ name: 'ads', namespace: 'consoleAds' }
]

for (const { name, namespace } of PAGES) {
	consoleTest(name, async ({ page, t, capture }) => {
		await signInToConsole(page, `/${name}`)
		await page
			.getByRole('button', { name: t('common:edit'), exact: true })
			.first()
			.click()
		await capture(`${name}-edit`)
		await page.keyboard.press('Escape')

		await pressButton(page, t(`${namespace}:add`))
		await page.getByRole('dialog').locator('[type=submit]').click()
		await capture(`${name}-invalid`)
	})
}
