import type { NotificationKind } from '../notifications/notification'

/** Written by its owner. The document may be absent, and so may each field. */
export interface UserPreferences {
	disabledNotificationKinds: NotificationKind[]
	/** Notifications created after this time are unread. */
	notificationsReadAt: number
	pinnedConversationIds: string[]
	mutedConversationIds: string[]
}

export const DEFAULT_USER_PREFERENCES: UserPreferences = {
	disabledNotificationKinds: [],
	notificationsReadAt: 0,
	pinnedConversationIds: [],
	mutedConversationIds: []
}

export function getPreferencesPath(userId: string): string {
	return `users/${userId}/settings/preferences`
}
