import { DAY_MS } from '@core/time/durations'

import { registerCleanup } from '@tests/support/cleanup'

import { openApp } from './support/app'
import { clickButton, openConsole } from './support/console'
import { createApplicant, createDoctor } from './support/console-records'
import { expect, test } from './support/test'

/** Opens the first of two adjacent credentials at the head of the queue. */
async function openAdjacentCredentials(browser) {
	const submittedAt = Date.now() - 30 * DAY_MS
	const first = await createApplicant('First Applicant', { submittedAt })
	const second = await createApplicant('Second Applicant', { submittedAt: submittedAt + 1 })
	for (const { context, credentialId } of [first, second]) {
		registerCleanup(() => context.firestore.doc(`credentials/${credentialId}`).delete())
	}
	const page = await openConsole(browser, { path: first.reviewPath })
	await expect(page.getByRole('link', { name: first.email })).toBeVisible()
	await expect(page.locator('button[aria-current=true]')).toBeVisible()
	return { page, first, second }
}

test('console: approving a credential lets the member in', async ({ browser }) => {
	const applicant = await createApplicant('Seo Haneul')
	const phone = await openApp(browser, { account: applicant })
	await expect(phone.getByText('We are checking your licence')).toBeVisible()
	const page = await openConsole(browser, { path: applicant.reviewPath })

	await clickButton(page, 'Approve')
	await clickButton(page.getByRole('alertdialog'), 'Approve')
	await expect(page.getByText(`${applicant.name} is approved`)).toBeVisible()
	await clickButton(phone, 'Refresh')
	await clickButton(phone, 'Use this device')

	await expect(phone.getByRole('tab', { name: 'Community' })).toBeVisible()
})

test('console: A and Enter approve a credential and advance to the next', async ({ browser }) => {
	const { page, first, second } = await openAdjacentCredentials(browser)

	await page.keyboard.press('a')
	await page.keyboard.press('Enter')

	await expect(page.getByRole('link', { name: second.email })).toBeVisible()
	expect(await Promise.all([first.readUser(), second.readUser()])).toMatchObject([
		{ verification: 'verified' },
		{ verification: 'pending' }
	])
})

test('console: J and K move through the queue while the keyboard types Hangul', async ({
	browser
}) => {
	const { page, first, second } = await openAdjacentCredentials(browser)

	await page.dispatchEvent('body', 'keydown', { code: 'KeyJ', key: 'ㅓ' })
	await expect(page.getByRole('link', { name: second.email })).toBeVisible()

	await page.dispatchEvent('body', 'keydown', { code: 'KeyK', key: 'ㅏ' })
	await expect(page.getByRole('link', { name: first.email })).toBeVisible()
})

test('console: a rejection gives the applicant the chosen preset reason', async ({ browser }) => {
	const reason = 'The name or number does not match the document.'
	const applicant = await createApplicant('이도윤')
	const page = await openConsole(browser, { path: applicant.reviewPath })

	await clickButton(page, 'Reject with reason')
	await page.getByRole('radio', { name: reason }).check()
	await clickButton(page, 'Reject')

	await expect
		.poll(applicant.readUser)
		.toMatchObject({ verification: 'rejected', rejectReason: reason })
})

test('console: a number that a member already holds gets a warning', async ({ browser }) => {
	const { number } = (await createDoctor()).latestCredential
	const applicant = await createApplicant('박지우', { number })

	const page = await openConsole(browser, { path: applicant.reviewPath })

	await expect(page.getByText('A verified member already holds this number.')).toBeVisible()
})

test('console: a credential photo zooms and rotates', async ({ browser }) => {
	const page = await openConsole(browser, { path: (await createApplicant('정하은')).reviewPath })
	const photo = page.getByRole('img', { name: 'Photo 1' })
	const { width } = await photo.boundingBox()

	await clickButton(page, /Zoom in/)
	await clickButton(page, /Rotate/)

	expect((await photo.boundingBox()).width).toBeGreaterThan(width * 1.4)
	await expect(photo).toHaveCSS('rotate', '90deg')
})

test('console: markup, a formula and a line break in a name stay text', async ({ browser }) => {
	const applicant = await createApplicant('=1+1\n<script>alert(1)</script>')

	const page = await openConsole(browser, { path: applicant.reviewPath })

	await expect(page.getByRole('heading', { level: 2 })).toHaveText(
		'=1+1 <script>alert(1)</script>'
	)
})
