import type { ActiveDeviceKey } from '../account/device-key.service'
import type { Session } from '../session/session'
import type { ContactKeys } from './contact-keys'
import type { ConversationList } from './conversation-list'
import type { ImageFileCache } from './image-file-cache'
import type { Keyring } from './keyring'
import type { Outbox } from './outbox'
import type { Previews } from './previews'
import type { ReadCursors } from './read-cursors'
import type { StoredMap } from './stored-state'
import type { UnreadCounts } from './unread-counts'

export interface ShooterResult {
	deliveredCount: number
	unreachedIds: string[]
}

/** The parts of a messenger that deliver an outbox entry. */
export interface DeliveryScope {
	session: Session
	contactKeys: ContactKeys
	keyring: Keyring
	conversations: ConversationList
	/** By batch id, until the user dismisses each. */
	shooterResults: StoredMap<ShooterResult>
}

/** The messaging state of one account on its active device. */
export interface Messenger extends DeliveryScope {
	deviceKey: ActiveDeviceKey
	outbox: Outbox
	imageFiles: ImageFileCache
	previews: Previews
	readCursors: ReadCursors
	unreadCounts: UnreadCounts
	/** By conversation id. */
	drafts: StoredMap<string>
}
