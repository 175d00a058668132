import { toByteArray } from 'base64-js'
import sharp from 'sharp'

import { getMemberPath } from '@core/messaging/conversation'

import { storeGroup, storeMessages } from '@dev/messaging/conversation-writer'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'

import { openApp } from './support/app'
import { pickImage } from './support/image-picker'
import { disconnectNetwork } from './support/network-states'
import { expect, test } from './support/test'

const { pediatrician, radiologist } = SEED_ACCOUNTS

function findText(page, text) {
	return page.getByText(text, { exact: true }).filter({ visible: true })
}

function pressButton(page, name) {
	return page.getByRole('button', { name, exact: true }).click()
}

async function sendText(page, text) {
	await page.getByRole('textbox', { name: 'Message' }).fill(text)
	await pressButton(page, 'Send')
}

function openBothApps(browser) {
	return Promise.all([pediatrician, radiologist].map(account => openApp(browser, { account })))
}

test('two members chat, and a message written offline arrives once', async ({ browser }) => {
	const [question, answer] = ['Could you read film', '판독했습니다'].map(
		text => `${text} ${Date.now()}`
	)
	const [askerPage, readerPage] = await openBothApps(browser)

	await pressButton(askerPage, 'New chat')
	await askerPage.getByRole('searchbox').fill(radiologist.name)
	await askerPage.getByRole('button', { name: radiologist.name }).click()
	await sendText(askerPage, question)
	await readerPage.getByRole('button', { name: question }).click()
	await findText(readerPage, question).click({ delay: 800 })
	await pressButton(readerPage, 'Reply')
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

	await pressButton(senderPage, 'New chat')
	await senderPage.getByRole('button', { name: 'New group' }).click()
	await senderPage.getByRole('textbox', { name: 'Group name' }).fill(title)
	await senderPage.getByRole('searchbox').fill(radiologist.name)
	await senderPage.getByRole('checkbox', { name: radiologist.name }).click()
	await pressButton(senderPage, 'Create group')
	await pressButton(senderPage, 'Add a photo')
	await pickImage(senderPage)
	await pressButton(senderPage, 'Send')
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
		Array.from({ length: 60 }, (_, index) => ({
			senderId: creator.id,
			text: `Bed ${index + 1}`,
			sentAt: startTime + index + 1
		}))
	)
	await context.firestore
		.doc(getMemberPath(group.conversation.id, radiologist.id))
		.update({ lastReadAt: messages[29].sentAt, lastReadMessageId: messages[29].id })
	const page = await openApp(browser, { account: radiologist })

	await page.getByRole('button', { name: title }).click()

	await expect(findText(page, '30 unread')).toBeInViewport()
	await findText(page, 'Bed 11').scrollIntoViewIfNeeded()
	await expect(findText(page, 'Bed 1')).toBeVisible()
	await pressButton(page, 'Jump to the latest message')
	await expect(findText(page, 'Bed 60')).toBeInViewport()
})
