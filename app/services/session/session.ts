import type { Firestore } from 'firebase/firestore'
import type { StoreApi } from 'zustand/vanilla'

import type { User } from '@core/account/user'
import type { UserBlock } from '@core/directory/user-block'
import type { AppNotification } from '@core/notifications/notification'
import type { UserPreferences } from '@core/settings/user-preferences'

import type { AppServices } from '../app-services'
import type { LiveValue } from '../firestore/live-value'
import type { AccountStorage } from '../storage/account-storage'

export interface AccountState {
	/** Null until the disk cache or the server supplies it. */
	user: User | null
	/** Whether this device's token carries the `verified` claim. */
	hasVerifiedClaim: boolean
}

/** The part of a session that exists before its listeners start. */
export interface SessionScope extends AppServices, AccountStorage {
	userId: string
	firestore: Firestore
	/** Aborts when the account signs out or the app stops. */
	signal: AbortSignal
}

/** One signed-in account on this device. Every service function takes it first. */
export interface Session extends SessionScope {
	account: StoreApi<AccountState>
	blocks: LiveValue<UserBlock[]>
	/** The newest page, which drives the bell's unread state. */
	recentNotifications: LiveValue<AppNotification[]>
	preferences: LiveValue<Partial<UserPreferences> | null>
	/** Erases the caches, drafts and queues, and keeps the device key. */
	signOut(): Promise<void>
}
