import { createId } from '@core/id'

import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createPost, hidePost, listPostIds, reportPost } from '@tests/support/community'

import { openApp } from './support/app'
import { clickButton, openConsole } from './support/console'
import { createAnonymousPost, createDoctor, getCasePath } from './support/console-records'
import { expect, test } from './support/test'

async function openReportedPost(browser) {
	const [{ author, postId }, reporter] = await Promise.all([
		createAnonymousPost(),
		createDoctor()
	])
	await reportPost(reporter, postId)
	const page = await openConsole(browser, { path: await getCasePath(postId) })
	return { page, author, reporter, postId }
}

test('console: dismissing the reports returns a hidden post to its board', async ({ browser }) => {
	const title = `Handover ${createId()}`
	const { author, postId } = await createAnonymousPost({ title })
	await hidePost(author.context, postId)
	expect(await listPostIds(await createDoctor())).not.toContain(postId)
	const page = await openConsole(browser, { path: await getCasePath(postId) })

	await clickButton(page, 'Dismiss')
	await clickButton(page.getByRole('alertdialog'), 'Dismiss')
	await expect(page.getByText('Reports dismissed')).toBeVisible()

	const phone = await openApp(browser, { account: SEED_ACCOUNTS.internist })
	await phone.getByRole('tab', { name: 'Community' }).click()
	await clickButton(phone, /^Internal Medicine/)
	await expect(phone.getByText(title).filter({ visible: true })).toBeVisible()
})

test('console: removing a reported post takes it off its board', async ({ browser }) => {
	const { page, reporter, postId } = await openReportedPost(browser)
	expect(await listPostIds(reporter)).toContain(postId)

	await clickButton(page, 'Remove')
	await clickButton(page.getByRole('alertdialog'), 'Remove')

	await expect.poll(() => listPostIds(reporter)).not.toContain(postId)
})

test('console: an anonymous author is banned without being named', async ({ browser }) => {
	const { page, author } = await openReportedPost(browser)

	await clickButton(page, 'Ban author from posting')
	await clickButton(page, '30 days')
	await clickButton(page, 'Ban')

	await expect(page.getByText(/Banned until/)).toBeVisible()
	await expect(page.getByText('Anonymous author')).toBeVisible()
	await expect(createPost(author)).rejects.toMatchObject({ code: 'posting-banned' })
})

test('console: identifying an author puts the reason in the audit log', async ({ browser }) => {
	const reason = `Police request ${createId()}`
	const { page, author } = await openReportedPost(browser)

	await clickButton(page, 'Identify author')
	await page.getByRole('textbox', { name: 'Reason' }).fill(reason)
	await clickButton(page, 'Show identity')
	await expect(page.getByRole('link', { name: author.email })).toBeVisible()
	await page.getByRole('link', { name: 'Audit log' }).click()
	await page
		.getByRole('combobox', { name: 'Action' })
		.selectOption('Identified an anonymous author')

	await expect(page.getByRole('row', { name: reason })).toContainText(
		SEED_ACCOUNTS.moderator.name
	)
})
