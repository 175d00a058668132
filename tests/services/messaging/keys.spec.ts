import { openEnvelope } from '@core/messaging/envelope'

import { getKeyBytes } from '@/services/messaging/keyring'
import { fetchSafetyNumber } from '@/services/messaging/safety-number.service'

import { createKeyPair, replaceDevice } from '@tests/support/accounts'
import {
	createClientGroup,
	listStoredMessages,
	startClient,
	startClients,
	startPair
} from '@tests/support/messaging'
import { waitUntil } from '@tests/support/wait-until'

describe('group keys', () => {
	it('let every member read all messages when several senders publish the first epoch at once', async () => {
		const { clients } = await startClients(3)
		const conversationId = await createClientGroup(clients)
		const timelines = await Promise.all(
			clients.map(client => client.viewConversation(conversationId))
		)

		await Promise.all(
			clients.map((client, index) => client.deliverText(conversationId, String(index)))
		)

		await waitUntil(() =>
			timelines.forEach(timeline =>
				expect(timeline.listTexts().sort()).toEqual(['0', '1', '2'])
			)
		)
	})

	it('leave a removed member without the key of later messages', async () => {
		const {
			context,
			clients: [creator, remaining, removed]
		} = await startClients(3)
		const conversationId = await createClientGroup([creator, remaining, removed])
		await removed.deliverText(conversationId, 'before')

		await creator.account.callApi('removeGroupMember', { conversationId, userId: removed.id })
		await creator.deliverText(conversationId, 'after')

		await (await remaining.viewConversation(conversationId)).waitForTexts(['before', 'after'])
		const [earlier, later] = await listStoredMessages(context, conversationId)
		expect(
			openEnvelope(
				later,
				getKeyBytes(removed.messenger.keyring.getMessageKey(conversationId, earlier))
			)
		).toBeNull()
		await expect(
			removed.messenger.keyring.getMessageKey(conversationId, later)
		).rejects.toMatchObject({ code: 'permission-denied' })
	})

	it('leave a new member without the key of earlier messages', async () => {
		const {
			context,
			clients: [creator, second, newcomer]
		} = await startClients(3)
		const conversationId = await createClientGroup([creator, second])
		await creator.deliverText(conversationId, 'before')

		await creator.account.callApi('addGroupMembers', { conversationId, userIds: [newcomer.id] })
		await creator.deliverText(conversationId, 'after')

		await (await newcomer.viewConversation(conversationId)).waitForTexts(['after'])
		const [earlier] = await listStoredMessages(context, conversationId)
		expect(await newcomer.messenger.keyring.getMessageKey(conversationId, earlier)).toEqual({
			status: 'notMember'
		})
		await waitUntil(() => expect(newcomer.getUnreadCount(conversationId)).toBe(1))
	})

	it('give a new device only the messages after its registration', async () => {
		const {
			clients: [creator, member]
		} = await startClients(2)
		const conversationId = await createClientGroup([creator, member])
		await creator.deliverText(conversationId, 'before')
		const newDevice = await startClient(await replaceDevice(member.account))

		await creator.deliverText(conversationId, 'after')

		const timeline = await newDevice.viewConversation(conversationId)
		await timeline.waitForTexts(['after'])
		expect(timeline.store.getState().hasUnavailableHistory).toBe(true)
	})
})

describe('pinned keys', () => {
	it('give both members the same safety number', async () => {
		const { sender, recipient } = await startPair()

		const { blocks } = await fetchSafetyNumber(sender.messenger, recipient.id)

		expect((await fetchSafetyNumber(recipient.messenger, sender.id)).blocks).toEqual(blocks)
	})

	it('ignore a key that the server substitutes for a pinned version', async () => {
		const { context, sender, recipient, conversationId } = await startPair()
		await fetchSafetyNumber(sender.messenger, recipient.id)
		await context.firestore
			.doc(`profiles/${recipient.id}/publicKeys/1`)
			.update({ publicKey: createKeyPair().publicKey })

		await (await sender.restart()).deliverText(conversationId, 'hello')

		await (await recipient.viewConversation(conversationId)).waitForTexts(['hello'])
	})

	it('show a change in the timeline, once, where it happened', async () => {
		const { sender, recipient, conversationId } = await startPair()
		await sender.deliverText(conversationId, 'before')
		const timeline = await sender.viewConversation(conversationId)
		const listRowTypes = () =>
			timeline.store
				.getState()
				.rows.map(({ type }) => type)
				.filter(type => type !== 'day')

		await replaceDevice(recipient.account)
		await waitUntil(() => expect(listRowTypes()).toEqual(['message', 'keyChange']))
		await sender.deliverText(conversationId, 'after')
		await waitUntil(() => timeline.listRows()[1].status === 'sent')

		expect(listRowTypes()).toEqual(['message', 'keyChange', 'message'])
	})

	it('hold back a queued message when a verified key changes', async () => {
		const { context, sender, recipient, conversationId } = await startPair()
		const { keyVersion } = await fetchSafetyNumber(sender.messenger, recipient.id)
		sender.messenger.contactKeys.setVerifiedKeyVersion(recipient.id, keyVersion)
		sender.device.network.setAirplaneMode(true)
		await sender.queueText(conversationId, 'sensitive')
		await replaceDevice(recipient.account)

		sender.device.network.setAirplaneMode(false)

		expect((await sender.waitForFailure()).failure.code).toBe('verified-key-changed')
		expect(await listStoredMessages(context, conversationId)).toEqual([])
	})
})
