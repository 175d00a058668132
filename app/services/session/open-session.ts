import type { CallApi } from '@core/api/api-client'
import { toApiError } from '@core/api/api-error'

import { watchAccount } from '../account/account.service'
import type { AppServices } from '../app-services'
import { watchBlocks } from '../directory/block.service'
import { watchRecentNotifications } from '../notifications/notification.service'
import { watchPreferences } from '../settings/preferences.service'
import { openAccountStorage } from '../storage/account-storage'
import type { Session, SessionScope } from './session'

/** Null when the user signed out, or never signed in. */
export type SignOutReason = 'device-replaced' | 'session-revoked' | null

interface SessionOptions {
	userId: string
	signal: AbortSignal
	endSession(session: Session, reason: SignOutReason): Promise<void>
}

/** Only the server's explicit refusal ends a session: a network failure never does. */
function detectRevocation(callApi: CallApi, onRevoked: (reason: SignOutReason) => void): CallApi {
	return async (operation, input) => {
		try {
			return await callApi(operation, input)
		} catch (error) {
			const { code } = toApiError(error)
			if (code === 'device-replaced' || code === 'session-revoked') onRevoked(code)
			throw error
		}
	}
}

export async function openSession(
	services: AppServices,
	{ userId, signal, endSession }: SessionOptions
): Promise<Session> {
	const scope: SessionScope = {
		...services,
		...(await openAccountStorage(services, userId)),
		userId,
		signal,
		firestore: services.firebase.firestore,
		callApi: detectRevocation(services.callApi, reason => void endSession(session, reason))
	}
	const session: Session = {
		...scope,
		account: await watchAccount(scope),
		blocks: watchBlocks(scope),
		recentNotifications: watchRecentNotifications(scope),
		preferences: watchPreferences(scope),
		signOut: () => endSession(session, null)
	}
	return session
}
