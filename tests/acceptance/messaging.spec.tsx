import { fireEvent, waitFor } from '@testing-library/react-native'

import { getPairConversationId } from '@core/messaging/conversation'

import { MessageItem } from '@/components/screens/conversation/message/MessageItem'
import { listRecords } from '@functions/platform/documents'

import {
	createDoctors,
	createVerifiedDoctor,
	replaceDevice,
	signInAgain,
	storeBlock
} from '@tests/support/accounts'
import { createStoredGroup, listStoredMessages } from '@tests/support/messaging'
import {
	createColleagues,
	openMessageOptions,
	sendText,
	waitForTextRemoval
} from '@tests/support/messaging-ui'
import { renderApp, renderAppOnDevice } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'
import { createSignedInDevice, createTestDevice } from '@tests/support/test-device'

jest.mock('@/components/screens/conversation/message/MessageItem', () => ({
	MessageItem: jest.fn(
		jest.requireActual('@/components/screens/conversation/message/MessageItem').MessageItem
	)
}))

/** Their unique hospital name finds them in the shared directory. */
async function createSearchableDoctors(context, names) {
	const affiliation = crypto.randomUUID().slice(0, 8)
	return {
		affiliation,
		doctors: await Promise.all(
			names.map(name => createVerifiedDoctor(context, { name, affiliation }))
		)
	}
}

async function searchDirectory(app, affiliation) {
	fireEvent.changeText(
		await app.findByPlaceholderText('Name, specialty or hospital'),
		affiliation
	)
}

async function sendShooter(app, affiliation, recipients) {
	await app.pressButton('New shooter')
	await searchDirectory(app, affiliation)
	await waitFor(() =>
		expect(app.getAllByRole('checkbox', { name: new RegExp(affiliation) }).length).toBe(
			recipients.length
		)
	)
	for (const index of recipients.keys())
		fireEvent.press(app.getAllByRole('checkbox', { name: new RegExp(affiliation) })[index])
	await sendText(app, 'Rounds at 7', `Message to ${recipients.length} people`)
}

async function openColleagueConversation() {
	const colleagues = await createColleagues()
	const app = await renderApp(colleagues.seoyeon)
	await app.pressButton(/Park Jiho/)
	await app.findByText('1 unread')
	await app.findByText('Good morning')
	return { ...colleagues, app }
}

describe('direct messages', () => {
	it('acceptance 3: B reads "hello" from A, and the stored row holds only ciphertext', async () => {
		const context = createSharedServerContext()
		const {
			affiliation,
			doctors: [sender, recipient]
		} = await createSearchableDoctors(context, ['Kim Seoyeon', 'Park Jiho'])
		const senderApp = await renderApp(sender)
		const recipientApp = await renderApp(recipient)
		await recipientApp.findByText('No conversations yet — start one')

		await senderApp.pressButton('New chat')
		await searchDirectory(senderApp, affiliation)
		await senderApp.pressButton(new RegExp(affiliation))
		await sendText(senderApp, 'hello')
		await recipientApp.pressButton(/Kim Seoyeon/)

		expect(await recipientApp.findByText('hello')).toBeOnTheScreen()
		const messages = await listStoredMessages(
			context,
			getPairConversationId(sender.id, recipient.id)
		)
		expect(messages).toHaveLength(1)
		expect(JSON.stringify(messages) + atob(messages[0].ciphertext)).not.toContain('hello')
	})

	it('acceptance 12: a message sent in airplane mode shows Sending, then is sent once', async () => {
		const { app, context, conversationId, seoyeon } = await openColleagueConversation()
		app.device.network.setAirplaneMode(true)

		await sendText(app, 'On my way')
		expect(await app.findByText('Sending')).toBeOnTheScreen()
		app.device.network.setAirplaneMode(false)

		expect(await app.findByLabelText('Sent')).toBeOnTheScreen()
		const messages = await listStoredMessages(context, conversationId)
		expect(messages.filter(({ senderId }) => senderId === seoyeon.id)).toHaveLength(1)
	})

	it('sends one whole message and empties the composer while the last syllable is composing', async () => {
		const { app } = await openColleagueConversation()
		const input = app.getByPlaceholderText('Message')
		fireEvent.changeText(input, '확인했습니ㄷ')

		await sendText(app, '확인했습니다')
		fireEvent.changeText(input, '다')

		expect(await app.findByLabelText('Sent')).toBeOnTheScreen()
		expect(app.getByText('확인했습니다')).toBeOnTheScreen()
		expect(input).toHaveDisplayValue('')
	})

	it('renders no row for a keystroke and at most three for a new message', async () => {
		const { app, jiho, storeMessage } = await openColleagueConversation()
		for (const text of ['one', 'two', 'three', 'four']) await storeMessage(jiho, text)
		await app.findByText('four')
		MessageItem.mockClear()

		fireEvent.changeText(app.getByPlaceholderText('Message'), 'a')
		expect(MessageItem).not.toHaveBeenCalled()
		await storeMessage(jiho, 'five')
		await app.findByText('five')

		expect(MessageItem.mock.calls.length).toBeLessThanOrEqual(3)
	})

	it('drops the quote of a reply when the original is deleted for everyone', async () => {
		const { app, context, conversationId, jiho } = await openColleagueConversation()
		const [original] = await listStoredMessages(context, conversationId)
		await openMessageOptions(app, 'Good morning')
		await app.pressButton('Reply')
		await app.findByRole('button', { name: 'Cancel reply' })
		await sendText(app, 'And to you')
		await app.findByLabelText('Sent')
		expect(app.getAllByText('Good morning')).toHaveLength(2)

		await jiho.callApi('deleteMessageForEveryone', { conversationId, messageId: original.id })

		expect(await app.findByText('The original message is unavailable')).toBeOnTheScreen()
		await waitForTextRemoval(app, 'Good morning')
	})

	it('deletes a message for the member after a long press', async () => {
		const { app } = await openColleagueConversation()

		await openMessageOptions(app, 'Good morning')
		await app.pressButton('Delete for me')
		await app.pressButton('Delete')

		await waitForTextRemoval(app, 'Good morning')
	})

	it('reports a message after a long press, with its verified text', async () => {
		const { app, context, seoyeon } = await openColleagueConversation()

		await openMessageOptions(app, 'Good morning')
		await app.pressButton('Report')
		await app.pressControl('radio', /Spam/)
		await app.pressButton('Send report')

		await app.findByText(/A moderator will review it/)
		expect(
			await listRecords(
				context.firestore.collection('reports').where('reporterId', '==', seoyeon.id)
			)
		).toMatchObject([{ snapshot: { text: 'Good morning', isVerified: true } }])
	})

	it('asks before sending to a verified contact whose key has changed', async () => {
		const { app, jiho } = await openColleagueConversation()
		for (const name of ['More options', 'Safety number', 'Mark as verified', 'Back'])
			await app.pressButton(name)
		await replaceDevice(jiho)
		await app.findByText('Your safety number with Park Jiho has changed')

		await sendText(app, 'New phone?')
		await app.pressButton('Send anyway')

		expect(await app.findByLabelText('Sent')).toBeOnTheScreen()
	})
})

describe('starting the app', () => {
	it('shows cached conversations, the draft and the banner when Firestore is unreachable but the network is up', async () => {
		const { app } = await openColleagueConversation()
		fireEvent.changeText(app.getByPlaceholderText('Message'), 'Could we swap Saturday?')
		app.device.network.setReachable(false)

		await app.restart()

		expect(await app.findByText('Draft: Could we swap Saturday?')).toBeOnTheScreen()
		expect(await app.findByText('Park Jiho')).toBeOnTheScreen()
		expect(await app.findByText('Offline')).toBeOnTheScreen()
	})

	it('makes a new key and explains the missing history when secure storage has no key', async () => {
		const { seoyeon } = await createColleagues()
		const device = await createTestDevice()
		await device.signIn(await signInAgain(seoyeon), { hasDeviceKey: false })
		const app = renderAppOnDevice(device)

		await app.pressButton('Use this device')
		await app.pressButton(/Park Jiho/)

		expect(
			await app.findByText('Earlier messages are unavailable on this device')
		).toBeOnTheScreen()
		expect((await seoyeon.readUser()).keyVersion).toBe(2)
	})

	it('reads the history with the same key after secure storage throws once', async () => {
		const { seoyeon } = await createColleagues()
		const device = await createSignedInDevice(seoyeon)
		jest.spyOn(device.dependencies.keyStore, 'getSecret').mockRejectedValueOnce(
			new Error('The keychain is locked')
		)
		const app = renderAppOnDevice(device)

		await app.pressButton('Try again')

		expect(await app.findByText('Good morning')).toBeOnTheScreen()
		expect((await seoyeon.readUser()).keyVersion).toBe(1)
	})
})

describe('shooter', () => {
	it('acceptance 5: each of three recipients has one direct message, and no group exists', async () => {
		const context = createSharedServerContext()
		const {
			affiliation,
			doctors: [sender, ...recipients]
		} = await createSearchableDoctors(context, [
			'Kim Seoyeon',
			'Park Jiho',
			'Lee Hana',
			'Han Yuna'
		])
		const app = await renderApp(sender)

		await sendShooter(app, affiliation, recipients)

		expect(await app.findByText('Shooter sent to 3 people')).toBeOnTheScreen()
		for (const recipient of recipients) {
			const conversations = await listRecords(
				context.firestore
					.collection('conversations')
					.where('memberIds', 'array-contains', recipient.id)
			)
			expect(conversations).toMatchObject([
				{ type: 'direct', memberIds: [sender.id, recipient.id] }
			])
			expect(await listStoredMessages(context, conversations[0].id)).toHaveLength(1)
		}
		expect(await (await renderApp(recipients[0])).findByText('Rounds at 7')).toBeOnTheScreen()
	})

	it('names the recipient that it could not reach', async () => {
		const {
			affiliation,
			doctors: [sender, ...recipients]
		} = await createSearchableDoctors(createSharedServerContext(), [
			'Kim Seoyeon',
			'Park Jiho',
			'Lee Hana'
		])
		await storeBlock(recipients[1], sender)
		const app = await renderApp(sender)

		await sendShooter(app, affiliation, recipients)

		expect(await app.findByText('It could not reach Lee Hana.')).toBeOnTheScreen()
	})
})

describe('groups', () => {
	it('renames a group from the screen that lists its members', async () => {
		const [creator, member] = await createDoctors(createSharedServerContext(), 2)
		await createStoredGroup([creator, member])
		const app = await renderApp(creator)
		for (const name of [/Night duty/, 'More options', 'Group details'])
			await app.pressButton(name)
		await app.findByText(member.name)

		await app.pressButton('Rename group')
		fireEvent.changeText(await app.findByLabelText('Group name'), 'Day duty')
		await app.pressButton('Save')

		expect(await app.findByText('Day duty')).toBeOnTheScreen()
	})

	it('closes the timeline of a member who is removed while reading it', async () => {
		const [creator, member] = await createDoctors(createSharedServerContext(), 2)
		const { conversationId, storeMessage } = await createStoredGroup([creator, member])
		await storeMessage(creator, 'Handover at 8')
		const app = await renderApp(member)
		await app.pressButton(/Night duty/)
		await app.findByText('Kim Seoyeon created the group')

		await creator.callApi('removeGroupMember', { conversationId, userId: member.id })

		expect(await app.findByText('This conversation is not available')).toBeOnTheScreen()
		await waitForTextRemoval(app, /Handover at 8/)
	})
})
