import { doc } from 'firebase/firestore'
import { type StoreApi, createStore } from 'zustand/vanilla'

import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import { applyTimeout } from '@core/async/timers'

import { maintainListener } from '@/libs/firebase/maintain-listener'

import { assertNetworkConnected } from '../connection/connection.service'
import { fetchRecord } from '../firestore/documents'
import { observeRecord } from '../firestore/listeners'
import type { AccountState, Session, SessionScope } from '../session/session'
import { logCacheFailure } from '../storage/cache-failure'

const STORAGE_KEY = 'account'

/** Follows `users/{uid}`. The same listener shows whether Firestore is reachable. */
export async function watchAccount(scope: SessionScope): Promise<StoreApi<AccountState>> {
	const { connection, firestore, signal, storage, userId } = scope
	const cachedState = await storage.readValue<AccountState>(STORAGE_KEY)
	const account = createStore<AccountState>(
		() => cachedState ?? { user: null, hasVerifiedClaim: false }
	)
	account.subscribe(state => void storage.writeValue(STORAGE_KEY, state).catch(logCacheFailure))

	maintainListener<User | null>(
		signal,
		observer => observeRecord(doc(firestore, 'users', userId), observer),
		{
			onValue(user) {
				connection.setState({ isServerReachable: true })
				account.setState(state => ({
					user,
					hasVerifiedClaim: state.hasVerifiedClaim && user?.verification === 'verified'
				}))
			},
			onCachedSnapshot: () => connection.setState({ isServerReachable: false }),
			onError() {
				connection.setState({ isServerReachable: false })
				// Rules give no reason for a refusal. The API does, and `callApi` ends a revoked session.
				// After any other failure the listener retries.
				scope.callApi('checkSession', {}).catch(() => undefined)
			}
		}
	)
	signal.addEventListener('abort', () => connection.setState({ isServerReachable: true }))
	return account
}

/** Forces a token refresh, which picks up the `verified` claim, and reads the user's record again. */
export async function refreshAccount({
	account,
	connection,
	firebase,
	firestore,
	userId
}: Session): Promise<void> {
	assertNetworkConnected(connection)
	await firebase.auth.authStateReady()
	const authUser = firebase.auth.currentUser
	if (!authUser) throw new ApiError('unauthenticated', `userId=${userId} is not signed in`)

	// The record is read first: an approval sets the claim before it changes the record.
	account.setState({ user: await fetchRecord<User>(doc(firestore, 'users', userId)) })
	const token = await applyTimeout(authUser.getIdTokenResult(true))
	account.setState({ hasVerifiedClaim: token.claims.verified === true })
}
