import { createId } from '@core/id'
import { type MessageLocator, getMessagePath } from '@core/messaging/message'

import type { Session } from '../session/session'
import type { ConversationList } from './conversation-list'
import { openStoredMap } from './stored-state'

const MAX_FILE_COUNT = 100

interface CachedFile extends MessageLocator {
	fileName: string
	cachedAt: number
}

/** Keeps downloaded images, still encrypted, so that they open offline. A file error counts as a miss. */
export interface ImageFileCache {
	findFile(locator: MessageLocator): Promise<Uint8Array | null>
	/** Does nothing for a whisper. */
	saveFile(locator: MessageLocator, file: Uint8Array): Promise<void>
	removeFile(locator: MessageLocator): Promise<void>
}

export async function openImageFileCache(
	session: Session,
	conversations: ConversationList
): Promise<ImageFileCache> {
	const { fileStore, signal } = session
	const index = await openStoredMap<CachedFile>(session, 'imageFiles')

	function findEntry(locator: MessageLocator): CachedFile | undefined {
		return index.getState()[getMessagePath(locator)]
	}

	function isCacheable({ conversationId, messageId }: MessageLocator): boolean {
		const conversation = conversations.findConversation(conversationId)
		return (
			conversation !== null &&
			conversation.type !== 'whisper' &&
			!conversation.recentlyDeletedIds.includes(messageId)
		)
	}

	async function removeFile(locator: MessageLocator): Promise<void> {
		const entry = findEntry(locator)
		if (!entry) return
		index.setState({ [getMessagePath(locator)]: undefined })
		await Promise.allSettled([fileStore.deleteFile(entry.fileName)])
	}

	function evictFiles(): void {
		Object.values(index.getState())
			.filter(entry => entry !== undefined)
			.sort((first, second) => second.cachedAt - first.cachedAt)
			.filter((entry, rank) => rank >= MAX_FILE_COUNT || !isCacheable(entry))
			.forEach(entry => void removeFile(entry))
	}

	conversations.store.subscribe(evictFiles)

	return {
		removeFile,
		async findFile(locator) {
			const entry = findEntry(locator)
			return entry ? fileStore.readFile(entry.fileName).catch(() => null) : null
		},
		async saveFile(locator, file) {
			if (signal.aborted || !isCacheable(locator)) return
			const fileName = findEntry(locator)?.fileName ?? `image-${createId()}`
			// The entry is saved first, so that no file exists that eviction cannot find.
			index.setState({
				[getMessagePath(locator)]: { ...locator, fileName, cachedAt: Date.now() }
			})
			index.flushSave()
			await Promise.allSettled([fileStore.writeFile(fileName, file)])
			evictFiles()
		}
	}
}
