import type { ReactElement } from 'react'
import { type StoreApi, useStore } from 'zustand'

import { LaunchScreen } from '@/components/screens/account-status/LaunchScreen'
import { StartFailedScreen } from '@/components/screens/account-status/StartFailedScreen'
import { SessionProvider } from '@/providers/SessionProvider'
import { SignedOutProvider } from '@/providers/SignedOutProvider'
import type { SessionState } from '@/services/session/session-manager'

import { AccountGate } from './AccountGate'
import { AppNavigator } from './AppNavigator'

export function SessionGate({
	sessionStore
}: {
	sessionStore: StoreApi<SessionState>
}): ReactElement {
	const state = useStore(sessionStore)

	switch (state.status) {
		case 'loading':
			return <LaunchScreen />
		case 'failed':
			return <StartFailedScreen error={state.error} onRetry={state.retryOpening} />
		case 'signedOut':
			return (
				<SignedOutProvider>
					<AppNavigator
						audiences={['signedOut']}
						initialRouteName={
							state.reason === 'device-replaced' ? 'DeviceReplaced' : 'SignIn'
						}
					/>
				</SignedOutProvider>
			)
		case 'signedIn':
			return (
				<SessionProvider key={state.session.userId} session={state.session}>
					<AccountGate />
				</SessionProvider>
			)
	}
}
