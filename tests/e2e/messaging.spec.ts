import { toByteArray } from 'base64-js'
import sharp from 'sharp'

import { getMemberPath } from '@core/messaging/conversation'

import { storeGroup, storeMessages } from '@dev/messaging/conversation-writer'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'

import { openApp } from './support/app'
import { clickButton, openConsole } from './support/console'
import { getCasePath } from './support/console-records'
import { pickImage } from './support/image-picker'
import { disconnectNetwork } from './support/network-states'
import { expect, test } from './support/test'

const { pediatrician, radiologist } = SEED_ACCOUNTS

// This file also covers the animations of sheets and overlays.
test.use({ contextOptions: { reducedMotion: 'no-preference' } })

function findText(page, text) {
	return page.getByText(text, { exact: true }).filter({ visible: true })
}

async function sendText(page, text) {
	await page.getByRole('textbox', { name: 'Message' }).fill(text)
	await clickButton(page, 'Send')
}

function openBothApps(browser) {
	return Promise.all([pediatrician, radiologist].map(account => openApp(browser, { account })))
}

/** Stores a new group in which the pediatrician has sent `texts` to the radiologist. */
async function storeGroupMessages(texts) {
	const context = createDevServerContext()
	const title = `Ward round ${Date.now()}`
	const startTime = Date.now() - 1000
	const creator = { id: pediatrician.id, secretKey: toByteArray(pediatrician.deviceSecretKey) }
	const group = await storeGroup({ ...context, getTime: () => startTime }, creator, {
		title,
		userIds: [radiologist.id]
	})
	const messages = await storeMessages(
		context,
		group,
		texts.map((text, index) => ({ senderId: creator.id, text, sentAt: startTime + index + 1 }))
	)
	return { context, title, group, messages }
}

test('two members chat, and a message written offline arrives once', async ({ browser }) => {
	const [question, answer] = ['Could you read film', '판독했습니다'].map(
		text => `${text} ${Date.now()}`
	)
	const [askerPage, readerPage] = await openBothApps(browser)

	await clickButton(askerPage, 'New chat')
	await askerPage.getByRole('searchbox').fill(radiologist.name)
	await askerPage.getByRole('button', { name: radiologist.name }).click()
	await sendText(askerPage, question)
	await readerPage.getByRole('button', { name: question }).click()
	await findText(readerPage, question).click({ delay: 800 })
	await clickButton(readerPage, 'Reply')
	await expect(readerPage.getByRole('button', { name: 'Cancel reply' })).toBeVisible()
	const reconnectNetwork = await disconnectNetwork(readerPage)
	await sendText(readerPage, answer)
	await expect(findText(readerPage, 'Sending')).toBeVisible()
	await reconnectNetwork()

	await expect(findText(askerPage, answer)).toHaveCount(1)
	await expect(findText(askerPage, question)).toHaveCount(2)
})

test('a photo with GPS tags reaches a new group without EXIF data', async ({ browser }) => {
	const title = `Case review ${Date.now()}`
	const [senderPage, recipientPage] = await openBothApps(browser)

	await clickButton(senderPage, 'New chat')
	await senderPage.getByRole('button', { name: 'New group' }).click()
	await senderPage.getByRole('textbox', { name: 'Group name' }).fill(title)
	await senderPage.getByRole('searchbox').fill(radiologist.name)
	await senderPage.getByRole('checkbox', { name: radiologist.name }).click()
	await clickButton(senderPage, 'Create group')
	await clickButton(senderPage, 'Add a photo')
	await pickImage(senderPage)
	await clickButton(senderPage, 'Send')
	await recipientPage.getByRole('button', { name: title }).click()

	const dataUri = await recipientPage
		.getByRole('button', { name: 'View photo' })
		.locator('img')
		.getAttribute('src')
	const { format, exif } = await sharp(Buffer.from(dataUri.split(',')[1], 'base64')).metadata()
	expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined })
})

test('a long conversation opens at its unread marker and pages back to its start', async ({
	browser
}) => {
	const texts = Array.from({ length: 60 }, (_, index) => `Bed ${index + 1}`)
	const { context, title, group, messages } = await storeGroupMessages(texts)
	await context.firestore
		.doc(getMemberPath(group.conversation.id, radiologist.id))
		.update({ lastReadAt: messages[29].sentAt, lastReadMessageId: messages[29].id })
	const page = await openApp(browser, { account: radiologist })

	await page.getByRole('button', { name: title }).click()

	await expect(findText(page, '30 unread')).toBeInViewport()
	await findText(page, 'Bed 11').scrollIntoViewIfNeeded()
	await expect(findText(page, 'Bed 1')).toBeVisible()
	await clickButton(page, 'Jump to the latest message')
	await expect(findText(page, 'Bed 60')).toBeInViewport()
})

test('console: a message reported in the app is shown as verified', async ({ browser }) => {
	const text = `Cheap loans ${Date.now()}`
	const { title, messages } = await storeGroupMessages([text])
	const app = await openApp(browser, { account: radiologist })
	await app.getByRole('button', { name: title }).click()
	await findText(app, text).click({ delay: 800 })
	await clickButton(app, 'Report')
	await app.getByRole('radio', { name: 'Spam' }).click()
	await clickButton(app, 'Send report')
	await expect(app.getByText('A moderator will review it')).toBeVisible()

	const page = await openConsole(browser, { path: await getCasePath(messages[0].id) })

	await expect(page.getByText('Verified: this is the message that was sent.')).toBeVisible()
})
