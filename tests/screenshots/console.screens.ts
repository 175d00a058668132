import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import {
	clickButton,
	createConsoleTranslator,
	enterSignInCode,
	getConsoleUrl,
	openConsole,
	requestSignInCode,
	waitForContent
} from '@tests/e2e/support/console'
import { createDoctor } from '@tests/e2e/support/console-records'
import { disconnectNetwork, failRequests, stallRequests } from '@tests/e2e/support/network-states'

import { expect, test } from './support/test'

async function openSection(page, path: string) {
	await page.locator(`nav a[href="${path}"]`).click()
	await page.locator(`nav a[href="${path}"][aria-current]`).waitFor()
}

test('moderator pages', async ({ browser, locale, capture }) => {
	test.slow()
	const t = createConsoleTranslator(locale)
	const page = await openConsole(browser)

	async function captureContent(name: string) {
		await waitForContent(page)
		await capture(name, page)
	}

	async function captureDialog(name: string, buttonLabel: string) {
		await page.getByRole('button', { name: buttonLabel }).last().click()
		await capture(name, page)
		await page.keyboard.press('Escape')
	}

	await captureContent('overview')
	await openSection(page, '/credentials')
	await captureContent('credentials')
	await captureDialog('credential-rejection', t('credentials:review.rejectTitle'))
	await clickButton(page, t('console:photo.rotate'))
	await clickButton(page, t('console:photo.zoomIn'))
	await captureDialog('credential-approval', t('credentials:review.approve'))
	await page.getByRole('group').getByRole('button').last().click()
	await captureContent('credentials-rejected')
	await openSection(page, '/reports')
	await captureContent('reports')
	await captureDialog('report-ban', t('moderation:review.ban'))
	await openSection(page, '/recruiters')
	await captureContent('recruiter-requests')
	await clickButton(page, t('consoleRecruiters:staff.title'))
	await captureContent('staff')
	await captureDialog('staff-invitation', t('consoleRecruiters:invitation.title'))
	await openSection(page, '/members')
	await page.getByRole('searchbox').fill('no such name')
	await expect(page.getByText(t('consoleMembers:emptyTitle'))).toBeVisible()
	await captureContent('members-empty')
	await page.getByRole('searchbox').fill('k')
	await page.getByRole('button', { name: SEED_ACCOUNTS.recruiter.email }).click()
	await captureContent('member')
	await captureDialog('member-points', t('consoleMembers:actions.adjustMemberPoints.label'))
	await openSection(page, '/deletion-requests')
	await captureContent('deletion-requests')
	await openSection(page, '/audit-log')
	await captureContent('audit-log')
	await page.setViewportSize({ width: 820, height: 1100 })
	await openSection(page, '/credentials')
	await captureContent('credentials-tablet')
})

test('loading, error and offline', async ({ browser, capture }) => {
	const page = await openConsole(browser)
	await waitForContent(page)

	for (const [name, path, changeNetwork, role] of [
		['loading', '/credentials', stallRequests, 'status'],
		['error', '/audit-log', failRequests, 'alert'],
		['offline', '/credentials', disconnectNetwork, 'main']
	] as const) {
		const restoreNetwork = await changeNetwork(page)
		await openSection(page, path)
		await expect(page.getByRole(role).first()).toBeVisible()
		await capture(name, page)
		await restoreNetwork()
	}
})

test('public pages', async ({ browser, locale, viewport, capture }) => {
	const t = createConsoleTranslator(locale)
	const { email } = await createDoctor()
	const page = await openConsole(browser, { account: null, viewport })

	async function capturePath(name: string, path: string) {
		await page.goto(getConsoleUrl(path))
		await waitForContent(page)
		await capture(name, page)
	}

	await capturePath('public-sign-in', '/')
	await capturePath('public-terms', '/terms')
	await capturePath('public-not-found', '/missing')
	await capturePath('public-deletion-email', '/delete-account')
	await requestSignInCode(page, email, t)
	await capture('public-deletion-code', page)
	await enterSignInCode(page, email, t)
	await expect(page.getByRole('checkbox')).toBeVisible()
	await capture('public-deletion-form', page)
	await clickButton(page, t('deletion:submit'))
	await expect(page.getByRole('checkbox')).toBeHidden()
	await capture('public-deletion-done', page)

	const refusedPage = await openConsole(browser, { account: SEED_ACCOUNTS.surgeon, viewport })
	await waitForContent(refusedPage)
	await capture('public-refusal', refusedPage)
})
