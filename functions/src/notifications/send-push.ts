import type { PushPayload } from '@core/notifications/notification'
import { type UserPreferences, getPreferencesPath } from '@core/settings/user-preferences'

import type { ServerContext } from '../platform/context'
import { findRecords } from '../platform/documents'

function isPushSuppressed(
	{ kind, targetId }: PushPayload,
	preferences: Partial<UserPreferences>
): boolean {
	const { disabledNotificationKinds = [], mutedConversationIds = [] } = preferences
	return (
		disabledNotificationKinds.includes(kind) ||
		(kind === 'message' && mutedConversationIds.includes(targetId))
	)
}

/** Sends to each user who has neither switched the kind off nor muted the conversation. */
export async function sendPush(
	context: ServerContext,
	userIds: string[],
	payload: PushPayload
): Promise<void> {
	const preferences = await findRecords<Partial<UserPreferences>>(
		context.firestore,
		userIds.map(getPreferencesPath)
	)
	const recipientIds = userIds.filter(
		(_, index) => !isPushSuppressed(payload, preferences[index] ?? {})
	)
	await Promise.all(recipientIds.map(userId => context.pushSender.send(userId, payload)))
}
