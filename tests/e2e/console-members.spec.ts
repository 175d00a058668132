import { LIMITS } from '@core/limits'

import { listInboxMessages } from '@dev/mail/inbox-client'
import { createRecruiterRequest } from '@tests/support/jobs'

import { openApp } from './support/app'
import { clickButton, findSeriousViolations, openConsole, waitForContent } from './support/console'
import { createDoctor } from './support/console-records'
import { disconnectNetwork } from './support/network-states'
import { createEmailAddress } from './support/sign-in'
import { expect, test } from './support/test'

async function openActionDialog(browser, account, actionName: RegExp) {
	const page = await openConsole(browser, { path: `/members?id=${account.id}` })
	await clickButton(page, actionName)
	return page
}

async function openPointsDialog(browser) {
	const doctor = await createDoctor()
	const page = await openActionDialog(browser, doctor, /^Adjust points/)
	await page.getByLabel('Change in points').fill('300')
	return { page, doctor, reasonField: page.getByRole('textbox', { name: 'Reason' }) }
}

/** Leaves `text` unconfirmed in the focused field, as a Korean input method does. */
async function composeText(page, text: string) {
	const session = await page.context().newCDPSession(page)
	await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 })
}

test('console: a member found by e-mail is suspended and restored', async ({ browser }) => {
	const doctor = await createDoctor()
	const page = await openConsole(browser, { path: '/members' })
	await page.getByRole('searchbox').fill(doctor.email)
	await expect(page.getByRole('main').getByRole('listitem')).toHaveCount(1)
	await page.getByRole('button', { name: doctor.email }).click()

	await clickButton(page, /^Suspend /)
	await page.getByRole('textbox', { name: 'Reason' }).fill('Repeated harassment')
	await clickButton(page, 'Suspend')
	await expect.poll(doctor.readUser).toMatchObject({ accountStatus: 'suspended' })

	await clickButton(page, /^Restore /)
	await clickButton(page, 'Restore')
	await expect.poll(doctor.readUser).toMatchObject({ accountStatus: 'active' })
})

test('console: a revoked verification shows the member the reason', async ({ browser }) => {
	const reason = 'The licence belongs to another doctor.'
	const doctor = await createDoctor()
	const phone = await openApp(browser, { account: doctor })
	await clickButton(phone, 'Use this device')
	await expect(phone.getByRole('tab', { name: 'Community' })).toBeVisible()
	const page = await openActionDialog(browser, doctor, /^Revoke verification/)

	await page.getByRole('textbox', { name: 'Reason' }).fill(reason)
	await clickButton(page, 'Revoke verification')

	await expect(phone.getByText(reason)).toBeVisible()
	await expect(phone.getByRole('button', { name: 'Resubmit' })).toBeVisible()
})

test('console: a member and its dialog have no serious axe violation', async ({ browser }) => {
	const page = await openConsole(browser, { path: `/members?id=${(await createDoctor()).id}` })
	await waitForContent(page)
	expect(await findSeriousViolations(page)).toEqual([])

	await clickButton(page, /^Change e-mail/)
	await clickButton(page, 'Change e-mail')
	await expect(page.getByRole('alert')).toHaveCount(2)
	expect(await findSeriousViolations(page)).toEqual([])
})

test('console: a list loads its next page on scroll', async ({ browser }) => {
	const page = await openConsole(browser, { path: '/members' })
	const rows = page.getByRole('main').getByRole('listitem')
	await expect(rows).toHaveCount(LIMITS.pageSize)

	await rows.last().scrollIntoViewIfNeeded()

	await expect(rows.nth(LIMITS.pageSize)).toBeAttached()
})

test('console: Enter does not submit while a syllable is being composed', async ({ browser }) => {
	const { page, reasonField } = await openPointsDialog(browser)
	await reasonField.fill('설문 보')

	await composeText(page, '사')
	await page.keyboard.press('Enter')
	await page.keyboard.insertText('상')
	await page.keyboard.press('Enter')

	await expect(page.getByRole('row', { name: 'Adjusted points' })).toContainText('설문 보상')
})

test('console: the last syllable within a limit can be finished', async ({ browser }) => {
	const { page, reasonField } = await openPointsDialog(browser)
	const prefix = '가'.repeat(LIMITS.reasonLength - 1)
	await reasonField.fill(prefix)

	await composeText(page, '하')
	await page.keyboard.insertText('한')

	await expect(reasonField).toHaveValue(`${prefix}한`)
	await expect(page.getByText('500 / 500')).toBeVisible()
})

test('console: a failed save keeps the input for a retry', async ({ browser }) => {
	const { page, doctor, reasonField } = await openPointsDialog(browser)
	await reasonField.fill('Missed reward')
	const reconnectNetwork = await disconnectNetwork(page)
	await clickButton(page, 'Adjust points')
	await expect(page.getByRole('dialog').getByRole('alert')).toContainText('You are offline')

	await reconnectNetwork()
	await clickButton(page, 'Adjust points')

	await expect.poll(doctor.readUser).toMatchObject({ pointBalance: 300 })
})

test('console: closing a dialog asks before it discards input', async ({ browser }) => {
	const { page } = await openPointsDialog(browser)

	await page.keyboard.press('Escape')
	await clickButton(page, 'Keep editing')

	await expect(page.getByLabel('Change in points')).toHaveValue('300')
})

test('console: approving a request makes the doctor a recruiter', async ({ browser }) => {
	const doctor = await createDoctor()
	await createRecruiterRequest(doctor)
	const page = await openConsole(browser, { path: '/recruiters' })

	await clickButton(page.getByRole('row', { name: doctor.email }), 'Approve')
	await clickButton(page.getByRole('alertdialog'), 'Approve')

	await expect
		.poll(doctor.readUser)
		.toMatchObject({ isRecruiter: true, recruiterHospitalName: 'Daon Hospital' })
})

test('console: invited staff are listed and get an e-mail', async ({ browser }) => {
	const email = createEmailAddress()
	const page = await openConsole(browser, { path: '/recruiters' })

	await clickButton(page, 'Invite staff')
	await page.getByRole('textbox', { name: 'Name' }).fill('최유나')
	await page.getByRole('textbox', { name: 'E-mail' }).fill(email)
	await page.getByRole('textbox', { name: 'Hospital' }).fill('다온병원')
	await clickButton(page, 'Send invitation')

	await expect(page.getByRole('row', { name: email })).toContainText('Not signed in yet')
	expect(await listInboxMessages(email)).toMatchObject([
		{ text: expect.stringContaining('다온병원') }
	])
})

test('console: "Delete now" erases an account before its due date', async ({ browser }) => {
	const doctor = await createDoctor()
	await doctor.callApi('requestDeletion', { shouldEraseContent: false })
	const page = await openConsole(browser, { path: '/deletion-requests' })

	await clickButton(page.getByRole('row', { name: doctor.email }), 'Delete now')
	await clickButton(page.getByRole('alertdialog'), 'Delete now')

	await expect(page.getByText('Account deleted')).toBeVisible()
	await expect(doctor.readUser()).rejects.toMatchObject({ code: 'not-found' })
})
