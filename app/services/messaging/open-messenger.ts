import type { ActiveDeviceKey } from '../account/device-key.service'
import type { Session } from '../session/session'
import { openContactKeys } from './contact-keys'
import { openConversationList } from './conversation-list'
import { deliverMessage } from './deliver-message'
import { deliverShooter } from './deliver-shooter'
import { openImageFileCache } from './image-file-cache'
import { openKeyring } from './keyring'
import type { DeliveryScope, Messenger, ShooterResult } from './messenger'
import { openOutbox } from './outbox'
import { watchPreviews } from './previews'
import { openReadCursors } from './read-cursors'
import { openStoredMap } from './stored-state'
import { pruneTimelineCaches } from './timeline-messages'
import { watchUnreadCounts } from './unread-counts'

/** Resolves from the disk cache, with no network round trip. It runs until `session.signal` aborts. */
export async function openMessenger(
	session: Session,
	deviceKey: ActiveDeviceKey
): Promise<Messenger> {
	const [contactKeys, conversations, readCursors, drafts, shooterResults] = await Promise.all([
		openContactKeys(session),
		openConversationList(session),
		openReadCursors(session),
		openStoredMap<string>(session, 'messageDrafts'),
		openStoredMap<ShooterResult>(session, 'shooterResults')
	])
	const keyring = await openKeyring(session, deviceKey, contactKeys)
	const scope: DeliveryScope = { session, contactKeys, keyring, conversations, shooterResults }

	const [imageFiles, outbox, unreadCounts] = await Promise.all([
		openImageFileCache(session, conversations),
		openOutbox(session, entry =>
			entry.destination.type === 'shooter'
				? deliverShooter(scope, entry, entry.destination.recipientIds)
				: deliverMessage(scope, entry, entry.destination.conversationId)
		),
		watchUnreadCounts({ session, deviceKey, conversations, readCursors }),
		pruneTimelineCaches(session, conversations.store.getState().items)
	])
	const previews = watchPreviews(session, conversations, keyring)
	return { ...scope, deviceKey, imageFiles, outbox, previews, readCursors, unreadCounts, drafts }
}
