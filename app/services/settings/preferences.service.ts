import {
	type PartialWithFieldValue,
	arrayRemove,
	arrayUnion,
	doc,
	setDoc
} from 'firebase/firestore'

import type { NotificationKind } from '@core/notifications/notification'
import { type UserPreferences, getPreferencesPath } from '@core/settings/user-preferences'

import { commitWrite } from '../firestore/documents'
import { observeRecord } from '../firestore/listeners'
import { type LiveValue, createLiveValue } from '../firestore/live-value'
import type { SessionScope } from '../session/session'

export function watchPreferences(scope: SessionScope): LiveValue<Partial<UserPreferences> | null> {
	const reference = doc(scope.firestore, getPreferencesPath(scope.userId))
	return createLiveValue(scope, 'preferences', observer => observeRecord(reference, observer))
}

/** `changes` may use `arrayUnion` and `arrayRemove`. The listener shows the change before the server confirms it. */
export function updatePreferences(
	{ connection, firestore, userId }: SessionScope,
	changes: PartialWithFieldValue<UserPreferences>
): Promise<void> {
	return commitWrite({ connection, firestore }, () =>
		setDoc(doc(firestore, getPreferencesPath(userId)), changes, { merge: true })
	)
}

export function setNotificationKindEnabled(
	scope: SessionScope,
	kind: NotificationKind,
	isEnabled: boolean
): Promise<void> {
	return updatePreferences(scope, {
		disabledNotificationKinds: isEnabled ? arrayRemove(kind) : arrayUnion(kind)
	})
}
