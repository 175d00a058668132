import { getPreferencesPath } from '@core/settings/user-preferences'

import { CONVERSATION_PAGE_SIZE } from '@/services/messaging/conversation-list'

import { createDoctors } from '@tests/support/accounts'
import { startClient } from '@tests/support/messaging'
import { createSharedServerContext } from '@tests/support/server-context'
import { waitUntil } from '@tests/support/wait-until'

/** The ids are newest first, and the last two are beyond the first page. */
async function startClientWithLongList() {
	const context = createSharedServerContext()
	const [member] = await createDoctors(context, 1)
	const conversationIds = Array.from({ length: CONVERSATION_PAGE_SIZE + 2 }, () =>
		crypto.randomUUID()
	)
	const batch = context.firestore.batch()
	conversationIds.forEach((id, index) =>
		batch.set(context.firestore.doc(`conversations/${id}`), {
			type: 'group',
			memberIds: [member.id],
			lastMessage: null,
			lastActivityAt: 1000 - index
		})
	)
	await batch.commit()

	const { conversations } = (await startClient(member)).messenger
	await waitUntil(() => conversations.store.getState().isSynced)
	return {
		context,
		member,
		conversationIds,
		conversations,
		listIds: () => conversations.store.getState().items.map(({ id }) => id)
	}
}

describe('conversation list', () => {
	it('loads one page, then the rest', async () => {
		const { conversationIds, conversations, listIds } = await startClientWithLongList()
		expect(listIds()).toHaveLength(CONVERSATION_PAGE_SIZE)

		await conversations.loadMore()

		expect(listIds()).toEqual(conversationIds)
	})

	it('includes a pinned conversation from beyond the first page', async () => {
		const { context, member, conversationIds, listIds } = await startClientWithLongList()

		await context.firestore
			.doc(getPreferencesPath(member.id))
			.set({ pinnedConversationIds: conversationIds.slice(-1) })

		await waitUntil(() => expect(listIds()).toContain(conversationIds.at(-1)))
	})
})
