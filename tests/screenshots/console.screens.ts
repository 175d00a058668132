import { CONSOLE_SECTIONS } from '@admin/components/layout/console-sections'

import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { signInAs } from '@tests/e2e/support/app'
import {
	createConsoleTranslator,
	enterSignInCode,
	getConsoleUrl,
	openConsole,
	requestSignInCode,
	waitForContent
} from '@tests/e2e/support/console'
import { createApplicant, createDoctor } from '@tests/e2e/support/console-records'

import {
	confirmDialog,
	getRow,
	openConsoleSection,
	pressButton,
	pressRow,
	waitForText
} from './support/controls'
import { signInToConsole } from './support/sign-in'
import { consoleTest, expect, test } from './support/test'

consoleTest('sections', async ({ page, states }) => {
	const [overview, ...otherSections] = CONSOLE_SECTIONS
	await states.captureLoadingAndError('start', () => signInToConsole(page, overview.path))
	await states.captureAll(
		overview.name,
		states.retryLoading,
		/getModerationOverview|listAuditEntries/
	)
	for (const { name, path } of otherSections)
		await states.captureAll(name, () => openConsoleSection(page, path))
})

consoleTest('reviews', async ({ page, t, capture, states }) => {
	async function captureDialog(name: string, buttonLabel: string) {
		await pressButton(page, new RegExp(buttonLabel))
		await capture(`${name}-dialog`)
		await page.keyboard.press('Escape')
	}

	async function captureDetailPane(name: string, path: string, rowText: string) {
		await openConsoleSection(page, path)
		await expect(getRow(page, rowText)).toBeVisible()
		await states.captureAll(name, () => pressRow(page, rowText))
	}

	await createApplicant('Moon Chaeyoung')
	await signInToConsole(page, '/')
	await captureDetailPane('credential', '/credentials', 'Jang Taeho')
	await captureDialog('rejection', t('credentials:review.rejectTitle'))
	await pressRow(page, 'Moon Chaeyoung')
	await expect(page.getByRole('heading', { name: 'Moon Chaeyoung' })).toBeVisible()
	await pressButton(page, t('credentials:review.approve'))
	await capture('approval-dialog')
	await confirmDialog(page, t('credentials:review.approve'))
	await waitForText(page, t('credentials:review.approved', { name: 'Moon Chaeyoung' }))
	await states.captureContent('approval-toast')
	await pressButton(page, t('credentials:status.rejected'))
	await waitForText(page, t('credentials:review.photoDeleted'))
	await capture('credential-rejected')

	await captureDetailPane('report', '/reports', 'investment room')
	await captureDialog('ban', t('moderation:review.ban'))
	await openConsoleSection(page, '/recruiters')
	await pressButton(page, t('consoleRecruiters:staff.title'))
	await states.captureContent('staff')
	await captureDialog('invitation', t('consoleRecruiters:invitation.title'))

	await openConsoleSection(page, '/members')
	await page.getByRole('searchbox').fill('no such name')
	await waitForText(page, t('consoleMembers:emptyTitle'))
	await capture('members-empty')
	await page.getByRole('searchbox').fill('kang')
	await captureDetailPane('member', '/members', SEED_ACCOUNTS.recruiter.email)
	await captureDialog('points', t('consoleMembers:actions.adjustMemberPoints.label'))

	await page.setViewportSize({ width: 820, height: 1100 })
	await openConsoleSection(page, '/credentials')
	await states.captureContent('credentials-tablet')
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
	await capturePath('public-privacy', '/privacy')
	await capturePath('public-not-found', '/missing')
	await capturePath('public-deletion-email', '/delete-account')
	await requestSignInCode(page, email, t)
	await capture('public-deletion-code', page)
	await enterSignInCode(page, email, t)
	await expect(page.getByRole('checkbox')).toBeVisible()
	await capture('public-deletion-form', page)
	await pressButton(page, t('deletion:submit'))
	await expect(page.getByRole('checkbox')).toBeHidden()
	await capture('public-deletion-done', page)

	await signInAs(page, SEED_ACCOUNTS.surgeon, getConsoleUrl('/'))
	await waitForText(page, t('console:refusal.title'))
	await capture('public-refusal', page)
})
