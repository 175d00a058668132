import { onAuthStateChanged, signOut } from 'firebase/auth'
import { type StoreApi, createStore } from 'zustand/vanilla'

import { type ApiError, toApiError } from '@core/api/api-error'

import { getDeviceKeyName } from '@/libs/device/key-store'

import type { AppServices } from '../app-services'
import { logCacheFailure } from '../storage/cache-failure'
import { type SignOutReason, openSession } from './open-session'
import type { Session } from './session'

// Firebase Auth reports its stored user only after a network round trip. With this entry the
// cached content shows first.
const ACTIVE_USER_ID_KEY = 'activeUserId'

export type SessionState =
	| { status: 'loading' }
	| { status: 'signedOut'; reason: SignOutReason }
	| { status: 'failed'; error: ApiError; retryOpening(): Promise<void> }
	| { status: 'signedIn'; session: Session }

/** Opens and closes the account's session as the sign-in changes, until `signal` aborts. */
export function startSessionManager(
	services: AppServices,
	signal: AbortSignal
): StoreApi<SessionState> {
	const { fileStore, firebase, keyStore, keyValueStore, pushGateway } = services
	const store = createStore<SessionState>(() => ({ status: 'loading' }))
	let current: { userId: string; controller: AbortController } | null = null

	function closeSession(): void {
		current?.controller.abort()
		current = null
	}

	async function endSession(session: Session, reason: SignOutReason): Promise<void> {
		if (session.signal.aborted) return
		closeSession()
		store.setState({ status: 'loading' }, true)

		// A failed step must not leave the account signed in, so every step runs.
		await Promise.allSettled([
			session.storage.destroyStorage(),
			fileStore.deleteAllFiles(),
			pushGateway.unregister(),
			keyValueStore.removeItem(ACTIVE_USER_ID_KEY),
			reason === 'device-replaced' && keyStore.deleteSecret(getDeviceKeyName(session.userId)),
			signOut(firebase.auth)
		])
		store.setState({ status: 'signedOut', reason }, true)
	}

	async function startSession(userId: string): Promise<void> {
		closeSession()
		const controller = new AbortController()
		current = { userId, controller }
		try {
			await keyValueStore.setItem(ACTIVE_USER_ID_KEY, userId).catch(logCacheFailure)
			const session = await openSession(services, {
				userId,
				signal: controller.signal,
				endSession
			})
			if (!controller.signal.aborted) store.setState({ status: 'signedIn', session }, true)
		} catch (error) {
			if (controller.signal.aborted) return
			store.setState(
				{
					status: 'failed',
					error: toApiError(error),
					retryOpening: () => startSession(userId)
				},
				true
			)
		}
	}

	/** Auth dropped the sign-in by itself. The outbox stays on disk for the next one. */
	function handleLostSignIn(): void {
		closeSession()
		keyValueStore.removeItem(ACTIVE_USER_ID_KEY).catch(logCacheFailure)
		store.setState({ status: 'signedOut', reason: 'session-revoked' }, true)
	}

	function followSignIn(activeUserId: string | null): void {
		if (signal.aborted) return
		if (activeUserId) void startSession(activeUserId)
		else store.setState({ status: 'signedOut', reason: null }, true)

		const unsubscribe = onAuthStateChanged(firebase.auth, authUser => {
			if (authUser?.uid === current?.userId) return
			if (authUser) void startSession(authUser.uid)
			else handleLostSignIn()
		})
		signal.addEventListener('abort', unsubscribe)
	}

	void keyValueStore.getItem(ACTIVE_USER_ID_KEY).catch(logCacheFailure).then(followSignIn)
	signal.addEventListener('abort', closeSession)
	return store
}
