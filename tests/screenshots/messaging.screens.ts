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
import { disconnectNetwork } from '@tests/e2e/support/network-states'
import { createVerifiedDoctor, replaceDevice } from '@tests/support/accounts'

import {
	LONG_PRESS,
	closeSheet,
	confirmDialog,
	getButton,
	getRow,
	getText,
	pressButton,
	pressButtons,
	pressRow,
	selectRadio,
	toggleCheckbox,
	waitForText
} from './support/controls'
import { stallRequests } from './support/requests'
import { signInOnNewDevice } from './support/sign-in'
import { expect, test } from './support/test'

const { surgeon, internist, pediatrician, radiologist, student, resident } = SEED_ACCOUNTS

test('list without profiles', async ({ page, capture }) => {
	await stallRequests(page, /profiles/)
	await signInAs(page, surgeon)
	await waitForText(page, 'Surgery night duty')
	await capture('list-names-loading')
})

test('list and direct conversation', async ({ page, t, capture, states }) => {
	await states.captureLoadingAndError('list', () => signInAs(page, surgeon), /conversations/)
	await states.retryLoading()
	await waitForText(page, internist.name)
	await expect(page.getByText(t('messaging:message.decrypting'))).toHaveCount(0)
	await states.captureContent('list')
	await states.captureOffline('list')
	await states.captureAll('direct', () => pressRow(page, internist.name), /messages/)

	await getText(page, 'Repeat the lactate').click(LONG_PRESS)
	await capture('message-options')
	await pressButton(page, t('messaging:message.report'))
	await expect(page.getByRole('radio').first()).toBeVisible()
	await capture('report')
	await closeSheet(page)

	await pressButton(page, t('common:moreOptions'))
	await capture('conversation-options')
	await states.captureAll('safety-number', () => pressButton(page, t('messaging:safety.title')))
	await pressButton(page, t('messaging:safety.markVerified'))
	await capture('safety-number-verified')
	await pressButton(page, t('common:back'))

	await disconnectNetwork(page)
	await page.getByRole('textbox').fill('108/64 and holding. Will do.')
	await pressButton(page, t('common:send'))
	await getText(page, 'Repeat the lactate').click(LONG_PRESS)
	await pressButton(page, t('messaging:message.reply'))
	await expect(getButton(page, t('messaging:composer.cancelReply'))).toBeVisible()
	await capture('offline-reply')
	await pressButton(page, t('messaging:message.viewPhoto'))
	await capture('photo-viewer')
})

test('groups', async ({ page, t, capture, states }) => {
	await signInAs(page, surgeon)
	await getRow(page, 'Surgery night duty').click(LONG_PRESS)
	await capture('row-options')
	await closeSheet(page)
	await pressRow(page, 'Surgery night duty')
	await waitForText(page, 'Consent is signed')
	await capture('group')

	await pressRow(page, 'Surgery night duty')
	await waitForText(page, internist.name)
	await capture('group-details')
	await states.captureOffline('group-details')
	await pressRow(page, resident.name)
	await capture('member-options')
	await closeSheet(page)
	await pressButton(page, t('messaging:group.rename'))
	await capture('rename')
	await closeSheet(page)
	await pressButtons(page, [t('common:back'), t('common:back')])

	await pressButton(page, t('messaging:list.search'))
	await page.getByRole('searchbox').fill('zzz')
	await capture('search-empty')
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
	await waitForText(page, 'The slides are in')
	await pressButton(page, t('messaging:newWhisper'))
	await pressRow(page, pediatrician.name)
	await pressRow(page, t('messaging:whisper.tapToOpen'))
	await expect(page.getByRole('timer')).toBeVisible()
	await capture('whisper')
	await pressButton(page, t('common:back'))

	await pressButton(page, t('messaging:newShooter'))
	for (const { name } of [radiologist, internist, pediatrician]) await toggleCheckbox(page, name)
	await capture('shooter')
	await pressButton(page, t('messaging:composer.addPhoto'))
	await pickImage(page)
	await capture('shooter-photo')
	await disconnectNetwork(page)
	await pressButton(page, t('common:send'))
	await expect(getButton(page, t('messaging:newShooter'))).toBeVisible()
	await capture('shooter-queued')
	await pressRow(page, new RegExp(`^${radiologist.name}`))
	await capture('photo-queued')
	await pressButton(page, t('common:back'))
	await pressRow(page, 'Journal club')
	await capture('timeline-not-cached')
})

test('empty and refused states', async ({ page, t, capture }) => {
	const block = createDevServerContext().firestore.doc(getUserBlockPath('seed-yerin', student.id))
	await block.set({ createdAt: Date.now() })

	await signInAs(page, student)
	await selectRadio(page, t('messaging:list.filters.whisper'))
	await waitForText(page, t('messaging:empty.whisper.title'))
	await capture('whispers-empty')

	await pressButton(page, t('messaging:newChat'))
	await pressRow(page, 'Ahn Yerin')
	await waitForText(page, t('messaging:timeline.empty'))
	await capture('direct-empty')
	await page.getByRole('textbox').fill('May I visit your clinic next week?')
	await pressButton(page, t('common:send'))
	await expect(getButton(page, t('messaging:message.resend'))).toBeVisible()
	await capture('not-sent')
	await block.delete()

	await pressButton(page, t('common:moreOptions'))
	await pressButton(page, t('directory:block.block'))
	await confirmDialog(page, t('directory:block.block'))
	await waitForText(page, t('messaging:composer.blockedTitle'))
	await capture('blocked')
	await pressButton(page, t('directory:block.unblock'))
	await waitForText(page, t('directory:block.unblocked'))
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
	await signInOnNewDevice(page, member, t)
	await pressRow(page, 'Morbidity review')
	await peer.callApi('removeGroupMember', {
		conversationId: group.conversation.id,
		userId: member.id
	})
	await waitForText(page, t('messaging:timeline.goneTitle'))
	await capture('removed')
	await pressButton(page, t('common:close'))

	await storePeerMessage('Welcome back. The rota is at example.com/rota')
	await (await storePeerMessage('Corrupted')).update({ ciphertext: 'AAAA' })
	await pressRow(page, peer.name)
	await pressButtons(page, [
		t('common:moreOptions'),
		t('messaging:safety.title'),
		t('messaging:safety.markVerified'),
		t('common:back')
	])
	await replaceDevice(peer)
	await waitForText(page, t('messaging:timeline.keyChanged', { name: peer.name }))
	await capture('key-changed')
	await page.getByRole('textbox').fill('New phone?')
	await pressButton(page, t('common:send'))
	await capture('confirm-key-change')
	await pressButton(page, t('messaging:safety.sendAnyway'))
	await expect(page.getByRole('img', { name: t('messaging:status.sent') })).toBeVisible()

	await context.firestore.doc(`profiles/${peer.id}`).delete()
	await eraseMessagingData(context, peer.id)
	await expect(page.getByRole('heading', { name: t('directory:deletedMember') })).toBeVisible()
	await capture('deleted-member')
})
