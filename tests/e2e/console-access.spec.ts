import { CONSOLE_SECTIONS } from '@admin/components/layout/console-sections'

import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'

import {
	clickButton,
	enterSignInCode,
	findSeriousViolations,
	getConsoleUrl,
	openConsole,
	requestSignInCode,
	waitForContent
} from './support/console'
import { createDoctor } from './support/console-records'
import { expect, test } from './support/test'

const SIGN_IN_HEADING = { name: 'Sign in to the console' }
const REFUSAL_HEADING = { name: 'This console is for moderators' }

test('console: a sign-in by e-mail code lasts for its tab only', async ({ browser }) => {
	const { email } = await createDoctor({ isModerator: true })
	const page = await openConsole(browser, { account: null })
	await requestSignInCode(page, ` ${email.toUpperCase()} `)
	await enterSignInCode(page, email)
	await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible()

	await page.reload()
	const otherTab = await page.context().newPage()
	await otherTab.goto(getConsoleUrl('/'))

	await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible()
	await expect(otherTab.getByRole('heading', SIGN_IN_HEADING)).toBeVisible()
})

test('console: a member who is not a moderator is refused', async ({ browser }) => {
	const page = await openConsole(browser, { account: SEED_ACCOUNTS.surgeon, path: '/members' })

	await expect(page.getByRole('heading', REFUSAL_HEADING)).toBeVisible()
	await expect(page.getByRole('navigation')).toHaveCount(0)
})

for (const [event, changes, heading] of [
	['loses their rights is refused', { isModerator: false }, REFUSAL_HEADING],
	['has their sign-in revoked is signed out', { minSessionNumber: 100 }, SIGN_IN_HEADING]
] as const) {
	test(`console: a moderator who ${event} at the next request`, async ({ browser }) => {
		const moderator = await createDoctor({ isModerator: true })
		const page = await openConsole(browser, { account: moderator })
		await waitForContent(page)

		await moderator.updateUser(changes)
		await page.getByRole('link', { name: 'Members' }).click()

		await expect(page.getByRole('heading', heading)).toBeVisible()
	})
}

test('console: the chosen language and theme survive a reload', async ({ browser }) => {
	const page = await openConsole(browser, { account: null, path: '/privacy' })

	await page.getByLabel('Theme').selectOption('Dark')
	await page.getByLabel('Language').selectOption('한국어')
	await page.reload()

	await expect(page.getByRole('heading', { level: 1 })).toContainText('개인정보')
	await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(22, 19, 32)')
})

test('console: a member requests deletion on the public page with an e-mail code', async ({
	browser
}) => {
	const doctor = await createDoctor()
	const page = await openConsole(browser, { account: null, path: '/delete-account' })

	await requestSignInCode(page, doctor.email)
	await enterSignInCode(page, doctor.email)
	await clickButton(page, 'Delete my account')

	await expect(page.getByRole('heading', { name: /will be deleted on/ })).toBeVisible()
	expect(await doctor.readUser()).toMatchObject({ accountStatus: 'deleting' })
})

for (const colorScheme of ['light', 'dark'] as const) {
	test(`console: no page has a serious axe violation in the ${colorScheme} theme`, async ({
		browser
	}) => {
		test.slow()
		const page = await openConsole(browser, { colorScheme })

		async function checkPage(path: string) {
			await waitForContent(page)
			expect.soft(await findSeriousViolations(page), path).toEqual([])
		}

		for (const { path } of CONSOLE_SECTIONS) {
			const link = page.locator(`nav a[href="${path}"]`)
			await link.click()
			await expect(link).toHaveAttribute('aria-current', 'page')
			await checkPage(path)
		}
		await clickButton(page, 'Sign out')
		await expect(page.getByRole('heading', SIGN_IN_HEADING)).toBeVisible()
		await checkPage('sign-in')
		for (const path of ['/terms', '/privacy', '/delete-account']) {
			await page.locator(`footer a[href="${path}"]`).click()
			await checkPage(path)
		}
	})
}
