import { toByteArray } from 'base64-js'

import { getUserBlockPath } from '@core/directory/user-block'
import { getMessagePath } from '@core/messaging/message'

import { eraseMessagingData } from '@functions/messaging/erase-messaging-data'

import {
	storeGroup,
	storeMessages,
	storePairConversation
} from '@dev/messaging/conversation-writer'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { signInAs } from '@tests/e2e/support/app'
import { pickImage } from '@tests/e2e/support/image-picker'
import { disconnectNetwork, stallRequests } from '@tests/e2e/support/network-states'
import { createVerifiedDoctor, replaceDevice } from '@tests/support/accounts'

import { expect, test } from './support/test'

const { surgeon, internist, pediatrician, radiologist, student, resident } = SEED_ACCOUNTS

function findText(page, text) {
	return page.getByText(text).filter({ visible: true }).first()
}

function pressButton(page, name) {
	return page.getByRole('button', { name, exact: true }).first().click()
}

function openRow(page, text, options = {}) {
	return page.getByRole('button', { name: text }).first().click(options)
}

test('list and direct conversation', async ({ page, t, capture }) => {
	await signInAs(page, surgeon)
	await expect(findText(page, 'OR 3 is ready for you')).toBeVisible()
	await expect(findText(page, 'The slides are in')).toBeVisible()
	await capture('01-list')

	const releaseRequests = await stallRequests(page)
	await openRow(page, internist.name)
	await capture('02-direct-loading')
	await releaseRequests()
	await expect(
		page.getByRole('button', { name: t('messaging:message.viewPhoto') }).locator('img')
	).toBeVisible()
	await capture('03-direct')

	await findText(page, 'Repeat the lactate').click({ delay: 800 })
	await capture('04-message-options')
	await pressButton(page, t('messaging:message.report'))
	await expect(page.getByRole('radio').first()).toBeVisible()
	await capture('05-report')
	await page.keyboard.press('Escape')

	await pressButton(page, t('moreOptions'))
	await capture('06-conversation-options')
	await pressButton(page, t('messaging:safety.title'))
	await pressButton(page, t('messaging:safety.markVerified'))
	await capture('07-safety-number')
	await pressButton(page, t('back'))

	await disconnectNetwork(page)
	await page.getByRole('textbox').fill('108/64 and holding. Will do.')
	await pressButton(page, t('send'))
	await findText(page, 'Repeat the lactate').click({ delay: 800 })
	await pressButton(page, t('messaging:message.reply'))
	await expect(
		page.getByRole('button', { name: t('messaging:composer.cancelReply') })
	).toBeVisible()
	await capture('08-offline-reply')
	await pressButton(page, t('messaging:message.viewPhoto'))
	await capture('09-photo-viewer')
})

test('groups', async ({ page, t, capture }) => {
	await signInAs(page, surgeon)
	await openRow(page, 'Surgery night duty', { delay: 800 })
	await capture('10-row-options')
	await page.keyboard.press('Escape')
	await openRow(page, 'Surgery night duty')
	await expect(findText(page, 'Consent is signed')).toBeVisible()
	await capture('11-group')

	await openRow(page, 'Surgery night duty')
	await expect(findText(page, internist.name)).toBeVisible()
	await capture('12-group-details')
	await openRow(page, resident.name)
	await capture('13-member-options')
	await page.keyboard.press('Escape')
	await pressButton(page, t('messaging:group.rename'))
	await capture('14-rename')
	await page.keyboard.press('Escape')
	await pressButton(page, t('messaging:group.add'))
	await expect(page.getByRole('checkbox').nth(3)).toBeVisible()
	await capture('15-add-members')
	for (let step = 0; step < 3; step++) await pressButton(page, t('back'))

	await pressButton(page, t('messaging:list.search'))
	await page.getByRole('searchbox').fill('zzz')
	await capture('16-search-empty')
	await pressButton(page, t('messaging:empty.findColleague'))
	await capture('17-new-chat')
	await openRow(page, t('messaging:newGroup'))
	await page.getByRole('checkbox').first().click()
	await pressButton(page, t('messaging:group.create'))
	await capture('18-new-group-invalid')
})

test('whisper and shooter', async ({ page, t, capture }) => {
	// Opening a whisper destroys it, so each run stores its own.
	const context = createDevServerContext()
	const whisper = await storePairConversation(
		context,
		{ id: surgeon.id, secretKey: toByteArray(surgeon.deviceSecretKey) },
		pediatrician.id,
		10
	)
	await storeMessages(context, whisper, [
		{
			senderId: pediatrician.id,
			text: 'It is. Apply before Friday and I will put in a word.',
			sentAt: Date.now()
		}
	])

	await signInAs(page, surgeon)
	await expect(findText(page, 'The slides are in')).toBeVisible()
	await pressButton(page, t('messaging:newWhisper'))
	await capture('20-new-whisper')
	await openRow(page, pediatrician.name)
	await openRow(page, t('messaging:whisper.tapToOpen'))
	await expect(page.getByRole('timer')).toBeVisible()
	await capture('21-whisper')
	await pressButton(page, t('back'))

	await pressButton(page, t('messaging:newShooter'))
	for (const { name } of [radiologist, internist, pediatrician])
		await page.getByRole('checkbox', { name }).click()
	await capture('22-shooter')
	await pressButton(page, t('messaging:composer.addPhoto'))
	await pickImage(page)
	await capture('23-shooter-photo')
	await disconnectNetwork(page)
	await pressButton(page, t('send'))
	await expect(page.getByRole('button', { name: t('messaging:newShooter') })).toBeVisible()
	await capture('24-shooter-queued')
	await openRow(page, new RegExp(`^${radiologist.name}`))
	await capture('25-photo-queued')
	await pressButton(page, t('back'))
	await openRow(page, 'Journal club')
	await capture('25-timeline-not-cached')
})

test('empty and refused states', async ({ page, t, capture }) => {
	const block = createDevServerContext().firestore.doc(getUserBlockPath('seed-yerin', student.id))
	await block.set({ createdAt: Date.now() })

	await signInAs(page, student)
	await page.getByRole('radio', { name: t('messaging:list.filters.whisper') }).click()
	await expect(findText(page, t('messaging:empty.whisper.title'))).toBeVisible()
	await capture('26-list-empty')

	await pressButton(page, t('messaging:newChat'))
	await openRow(page, 'Ahn Yerin')
	await expect(findText(page, t('messaging:timeline.empty'))).toBeVisible()
	await capture('27-direct-empty')
	await page.getByRole('textbox').fill('May I visit your clinic next week?')
	await pressButton(page, t('send'))
	await expect(page.getByRole('button', { name: t('messaging:message.resend') })).toBeVisible()
	await capture('28-not-sent')
	await block.delete()

	await pressButton(page, t('moreOptions'))
	await pressButton(page, t('directory:block.block'))
	await pressButton(page.getByRole('alertdialog'), t('directory:block.block'))
	await expect(findText(page, t('messaging:composer.blockedTitle'))).toBeVisible()
	await capture('29-blocked')
	await pressButton(page, t('directory:block.unblock'))
	await expect(findText(page, t('directory:block.unblocked'))).toBeVisible()
})

test('key changes and departures', async ({ page, t, capture }) => {
	const context = createDevServerContext()
	const member = await createVerifiedDoctor(context, { name: '한서윤' })
	const peer = await createVerifiedDoctor(context, { name: 'Namgung Alexandria Haneulbyeol' })
	const creator = { id: peer.id, secretKey: peer.keyPair.secretKey }
	const group = await storeGroup(context, creator, {
		title: 'Morbidity review',
		userIds: [member.id]
	})

	async function storePeerMessage(text) {
		const direct = await storePairConversation(context, creator, member.id)
		const [{ conversationId, id }] = await storeMessages(context, direct, [
			{ senderId: peer.id, text, sentAt: Date.now() }
		])
		return context.firestore.doc(getMessagePath({ conversationId, messageId: id }))
	}

	await storePeerMessage('For the previous phone')
	await signInAs(page, member)
	await pressButton(page, t('account:newDevice.confirm'))
	await openRow(page, 'Morbidity review')
	await peer.callApi('removeGroupMember', {
		conversationId: group.conversation.id,
		userId: member.id
	})
	await expect(findText(page, t('messaging:timeline.goneTitle'))).toBeVisible()
	await capture('30-removed')
	await pressButton(page, t('close'))

	await storePeerMessage('Welcome back. The rota is at example.com/rota')
	await (await storePeerMessage('Corrupted')).update({ ciphertext: 'AAAA' })
	await openRow(page, peer.name)
	for (const name of [
		t('moreOptions'),
		t('messaging:safety.title'),
		t('messaging:safety.markVerified'),
		t('back')
	])
		await pressButton(page, name)
	await replaceDevice(peer)
	await expect(
		findText(page, t('messaging:timeline.keyChanged', { name: peer.name }))
	).toBeVisible()
	await capture('31-key-changed')
	await page.getByRole('textbox').fill('New phone?')
	await pressButton(page, t('send'))
	await capture('32-confirm-key-change')
	await pressButton(page, t('messaging:safety.sendAnyway'))
	await expect(page.getByRole('img', { name: t('messaging:status.sent') })).toBeVisible()

	await context.firestore.doc(`profiles/${peer.id}`).delete()
	await eraseMessagingData(context, peer.id)
	await expect(page.getByRole('heading', { name: t('directory:deletedMember') })).toBeVisible()
	await capture('33-deleted-member')
})
