import { collection, doc, query, where } from 'firebase/firestore'

import { type ApiError, toApiError } from '@core/api/api-error'
import { toRecord } from '@core/api/page'
import { type Conversation, getConversationPath } from '@core/messaging/conversation'

import { maintainListener } from '@/libs/firebase/maintain-listener'

import { observeRecord } from '../firestore/listeners'
import type { Session } from '../session/session'
import { type LivePages, watchLivePages } from './live-pages'
import { createDeferredSave, limitJsonLength } from './stored-state'

export const CONVERSATION_PAGE_SIZE = 30

const STORAGE_KEY = 'conversations'
const MAX_CACHE_LENGTH = 700_000

export interface ConversationList extends LivePages<Conversation> {
	/** Whether a list, even an empty one, was restored from disk. */
	isRestored: boolean
	findConversation(conversationId: string): Conversation | null
	/** Adds the result of an operation, unless a listener has already supplied a copy, which is newer. */
	addConversation(conversation: Conversation): void
	/** Keeps one conversation current until `signal` aborts, on whichever page it is. */
	followConversation(
		conversationId: string,
		signal: AbortSignal,
		onError?: (error: ApiError) => void
	): void
}

function getPinnedIds({ preferences }: Session): string[] {
	return preferences.getState().value?.pinnedConversationIds ?? []
}

function followPinnedConversations(session: Session, list: ConversationList): void {
	const followedIds = new Set<string>()

	function followNewPins(): void {
		for (const conversationId of getPinnedIds(session).filter(id => !followedIds.has(id))) {
			followedIds.add(conversationId)
			const controller = new AbortController()
			session.signal.addEventListener('abort', () => controller.abort())
			// A pin outlives the membership, so a refused listener is not started again.
			list.followConversation(conversationId, controller.signal, ({ code }) => {
				if (code === 'permission-denied') controller.abort()
			})
		}
	}

	if (session.signal.aborted) return
	followNewPins()
	session.signal.addEventListener('abort', session.preferences.subscribe(followNewPins))
}

function selectCachedConversations(
	session: Session,
	conversations: Conversation[]
): Conversation[] {
	const pinnedIds = getPinnedIds(session)
	// A conversation without activity sorts last, but it may hold a draft or a queued message.
	const selected = conversations.filter(
		({ id, lastActivityAt }, index) =>
			index < CONVERSATION_PAGE_SIZE || pinnedIds.includes(id) || lastActivityAt === 0
	)
	return limitJsonLength(selected, MAX_CACHE_LENGTH)
}

export async function openConversationList(session: Session): Promise<ConversationList> {
	const { firestore, signal, storage, userId } = session
	const cachedConversations = await storage.readValue<Conversation[]>(STORAGE_KEY)
	const pages = watchLivePages<Conversation>({
		filteredQuery: query(
			collection(firestore, 'conversations'),
			where('memberIds', 'array-contains', userId)
		),
		timeField: 'lastActivityAt',
		toStoredTime: time => time,
		toItem: toRecord,
		getPosition: ({ id, lastActivityAt }) => ({ time: lastActivityAt, id }),
		pageSize: CONVERSATION_PAGE_SIZE,
		signal
	})
	pages.store.setState({ items: cachedConversations ?? [] })

	const { scheduleSave } = createDeferredSave(
		() =>
			storage.writeValue(
				STORAGE_KEY,
				selectCachedConversations(session, pages.store.getState().items)
			),
		signal
	)
	pages.store.subscribe(({ isSynced, items }) => {
		if (isSynced || items.length > 0) scheduleSave()
	})

	const list: ConversationList = {
		...pages,
		isRestored: cachedConversations !== null,
		findConversation: conversationId =>
			pages.store.getState().items.find(({ id }) => id === conversationId) ?? null,
		addConversation(conversation) {
			if (!list.findConversation(conversation.id)) pages.putItem(conversation)
		},
		followConversation(conversationId, followSignal, onError) {
			const reference = doc(firestore, getConversationPath(conversationId))
			maintainListener<Conversation | null>(
				followSignal,
				observer => observeRecord(reference, observer),
				{
					onValue: conversation => conversation && pages.putItem(conversation),
					onError(cause) {
						const error = toApiError(cause)
						if (error.code === 'permission-denied') pages.removeItem(conversationId)
						onError?.(error)
					}
				}
			)
		}
	}
	followPinnedConversations(session, list)
	return list
}
