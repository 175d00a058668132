import { createId } from '@core/id'
import { LIMITS } from '@core/limits'

import { deleteEmptyConversations } from '@functions/messaging/delete-empty-conversations'

import { createDoctors, replaceDevice, storeBlock } from '@tests/support/accounts'
import {
	createStoredGroup,
	createStoredPair,
	listStoredRows,
	readConversation
} from '@tests/support/messaging'
import { createServerContext } from '@tests/support/server-context'

const STALE_SECOND_EPOCH = { keyEpoch: 2, isKeyEpochPublished: false }

async function createGroupOfThree() {
	const context = createServerContext()
	const [creator, second, third, outsider] = await createDoctors(context, 4)
	const group = await createStoredGroup([creator, second, third])
	return {
		...group,
		context,
		creator,
		second,
		third,
		outsider,
		readGroup: () => readConversation(context, group.conversationId)
	}
}

async function createProfileIds({ firestore }, count) {
	const userIds = Array.from({ length: count }, createId)
	const batch = firestore.batch()
	for (const userId of userIds) batch.set(firestore.doc(`profiles/${userId}`), { keyVersion: 1 })
	await batch.commit()
	return userIds
}

function buildMemberKeys(members) {
	return Object.fromEntries(
		members.map(({ id, keyVersion }) => [
			id,
			{ keyVersion, encryptedGroupKey: 'AAAA', nonce: 'A'.repeat(32) }
		])
	)
}

describe('groups', () => {
	it('writes one notice for each change, and none for a retry', async () => {
		const { context, conversationId, creator, second, third, outsider } =
			await createGroupOfThree()
		const requests = [
			['createGroup', { title: 'Night duty', userIds: [third.id, second.id] }],
			['renameGroup', { title: 'Day duty' }],
			['addGroupMembers', { userIds: [outsider.id] }],
			['removeGroupMember', { userId: third.id }]
		]

		for (const [operation, input] of requests.flatMap(request => [request, request]))
			await creator.callApi(operation, { conversationId, ...input })
		await second.callApi('leaveGroup', { conversationId })

		expect(
			(await listStoredRows(context, conversationId)).map(({ notice }) => notice)
		).toMatchObject([
			{ type: 'created', actorId: creator.id },
			{ type: 'renamed', title: 'Day duty' },
			{ type: 'added', userIds: [outsider.id] },
			{ type: 'removed', userIds: [third.id] },
			{ type: 'left', actorId: second.id }
		])
	})

	it('refuses a retried creation that leaves a member out', async () => {
		const { conversationId, creator, second } = await createGroupOfThree()

		const result = creator.callApi('createGroup', {
			conversationId,
			title: 'Night duty',
			userIds: [second.id]
		})

		await expect(result).rejects.toMatchObject({ code: 'already-saved' })
	})

	it('refuses the 201st member and names the limit', async () => {
		const { context, conversationId, creator, outsider } = await createGroupOfThree()
		await creator.callApi('addGroupMembers', {
			conversationId,
			userIds: await createProfileIds(context, LIMITS.groupMemberCount - 3)
		})

		const result = creator.callApi('addGroupMembers', {
			conversationId,
			userIds: [outsider.id]
		})

		await expect(result).rejects.toMatchObject({
			code: 'group-full',
			message: 'memberCount would be 201; the maximum is 200',
			parameters: { maxCount: 200 }
		})
	})

	it.each(['createGroup', 'addGroupMembers'])(
		'%s refuses a member who blocked the caller',
		async operation => {
			const { conversationId, creator, outsider } = await createGroupOfThree()
			await storeBlock(outsider, creator)

			const result = creator.callApi(operation, {
				conversationId: operation === 'createGroup' ? createId() : conversationId,
				title: 'Ward',
				userIds: [outsider.id]
			})

			await expect(result).rejects.toMatchObject({
				code: 'member-unavailable',
				parameters: { userId: outsider.id }
			})
		}
	)

	it('refuses a removal by a member other than the creator', async () => {
		const { conversationId, second, third } = await createGroupOfThree()

		await expect(
			second.callApi('removeGroupMember', { conversationId, userId: third.id })
		).rejects.toMatchObject({ code: 'permission-denied' })
	})

	it('lets the longest-standing member remove others after the creator leaves', async () => {
		const { conversationId, creator, second, third, readGroup } = await createGroupOfThree()
		await creator.callApi('leaveGroup', { conversationId })

		await second.callApi('removeGroupMember', { conversationId, userId: third.id })

		expect((await readGroup()).memberIds).toEqual([second.id])
	})

	it('refuses an outsider who adds themselves', async () => {
		const { conversationId, outsider } = await createGroupOfThree()

		await expect(
			outsider.callApi('addGroupMembers', { conversationId, userIds: [outsider.id] })
		).rejects.toMatchObject({ code: 'not-found' })
	})

	it('refuses to add a member to a direct conversation', async () => {
		const { creator, second, third } = await createGroupOfThree()
		const { conversationId } = await createStoredPair(creator, second)

		await expect(
			creator.callApi('addGroupMembers', { conversationId, userIds: [third.id] })
		).rejects.toMatchObject({ code: 'invalid-input' })
	})

	it('deletes a group and its images after the last member leaves', async () => {
		const { context, conversationId, creator, second, third, storeMessage } =
			await createGroupOfThree()
		const { message } = await storeMessage(creator, '', {
			image: { bytes: new Uint8Array(8), width: 1, height: 1 }
		})
		for (const member of [creator, second, third])
			await member.callApi('leaveGroup', { conversationId })

		await deleteEmptyConversations(context)

		expect(await context.firestore.collection('conversations').listDocuments()).toEqual([])
		expect(await context.mediaStore.hasObject(message.imagePath)).toBe(false)
	})
})

describe('key epochs', () => {
	it.each([
		[
			'a join',
			({ conversationId, creator, outsider }) =>
				creator.callApi('addGroupMembers', { conversationId, userIds: [outsider.id] })
		],
		[
			'a departure',
			({ conversationId, second }) => second.callApi('leaveGroup', { conversationId })
		],
		[
			'a removal',
			({ conversationId, creator, third }) =>
				creator.callApi('removeGroupMember', { conversationId, userId: third.id })
		],
		['a device change', ({ second }) => replaceDevice(second)]
	])('%s starts a new epoch', async (_, applyChange) => {
		const group = await createGroupOfThree()

		await applyChange(group)

		expect(await group.readGroup()).toMatchObject(STALE_SECOND_EPOCH)
	})

	it.each([
		['omits a member', ({ creator }) => [creator]],
		['includes the member who left', ({ creator, second, third }) => [creator, second, third]],
		[
			'uses another key version',
			({ creator, second }) => [creator, { ...second, keyVersion: 2 }]
		]
	])('refuses an epoch that %s', async (_, selectMembers) => {
		const group = await createGroupOfThree()
		const { conversationId, creator, third } = group
		await third.callApi('leaveGroup', { conversationId })

		const result = creator.callApi('publishKeyEpoch', {
			conversationId,
			keyEpoch: 2,
			memberKeys: buildMemberKeys(selectMembers(group))
		})

		await expect(result).rejects.toMatchObject({ code: 'invalid-input' })
	})

	it('keeps the first key when a second member publishes the same epoch', async () => {
		const { context, conversationId, creator, second, third } = await createGroupOfThree()

		await second.callApi('publishKeyEpoch', {
			conversationId,
			keyEpoch: 1,
			memberKeys: buildMemberKeys([creator, second, third])
		})

		expect(
			(await context.firestore.doc(`conversations/${conversationId}/keyEpochs/1`).get()).get(
				'publisherId'
			)
		).toBe(creator.id)
	})
})
