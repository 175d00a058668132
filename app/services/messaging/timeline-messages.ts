import { Timestamp, collection, query, where } from 'firebase/firestore'

import { LIMITS } from '@core/limits'
import {
	type Conversation,
	getConversationPath,
	getHistoryStart
} from '@core/messaging/conversation'
import { type Message, toMessage } from '@core/messaging/message'
import { getMessagePosition } from '@core/messaging/sort-position'

import type { Session } from '../session/session'
import { logCacheFailure } from '../storage/cache-failure'
import { type LivePages, watchLivePages } from './live-pages'
import { createDeferredSave, limitJsonLength } from './stored-state'

const KEY_PREFIX = 'timeline/'
const MAX_CACHE_LENGTH = 70_000

/** Shows the newest page from disk until the server answers, and keeps that copy current. */
function attachDiskCache(
	{ storage, userId }: Session,
	conversation: Conversation,
	{ store }: LivePages<Message>,
	signal: AbortSignal
): void {
	const storageKey = KEY_PREFIX + conversation.id
	const historyStart = getHistoryStart(conversation, userId)

	storage.readValue<Message[]>(storageKey).then(messages => {
		if (messages && !store.getState().isSynced)
			store.setState({ items: messages.filter(({ sentAt }) => sentAt >= historyStart) })
	}, logCacheFailure)

	const { scheduleSave } = createDeferredSave(() => {
		const newestPage = store.getState().items.slice(0, LIMITS.messagePageSize)
		return storage.writeValue(storageKey, limitJsonLength(newestPage, MAX_CACHE_LENGTH))
	}, signal)
	store.subscribe(({ isSynced }) => isSynced && scheduleSave())
}

export function watchMessages(
	session: Session,
	conversation: Conversation,
	signal: AbortSignal
): LivePages<Message> {
	const historyStart = Timestamp.fromMillis(getHistoryStart(conversation, session.userId))
	const pages = watchLivePages<Message>({
		// The filter also leaves out this device's pending writes, whose `sentAt` is not yet a timestamp.
		filteredQuery: query(
			collection(session.firestore, getConversationPath(conversation.id), 'messages'),
			where('sentAt', '>=', historyStart)
		),
		timeField: 'sentAt',
		toStoredTime: Timestamp.fromMillis,
		toItem: toMessage,
		getPosition: getMessagePosition,
		pageSize: LIMITS.messagePageSize,
		signal
	})
	if (conversation.type !== 'whisper') attachDiskCache(session, conversation, pages, signal)
	return pages
}

/** Removes the cached page of every conversation other than `keptConversations`. */
export async function pruneTimelineCaches(
	{ storage }: Session,
	keptConversations: Conversation[]
): Promise<void> {
	const keptKeys = new Set(keptConversations.map(({ id }) => KEY_PREFIX + id))
	const storedKeys = await storage.listKeys(KEY_PREFIX)
	await Promise.all(storedKeys.filter(key => !keptKeys.has(key)).map(storage.removeValue))
}
