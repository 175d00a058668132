import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import { hasAccess } from '@core/account/access'

import { AppLockGate } from '@/components/app-lock/AppLockGate'
import { LaunchScreen } from '@/components/screens/account-status/LaunchScreen'
import { StartFailedScreen } from '@/components/screens/account-status/StartFailedScreen'
import { useInitialAccountQuery } from '@/hooks/account/useInitialAccountQuery'
import { useMailLanguageSync } from '@/hooks/account/useMailLanguageSync'
import { CurrentUserContext } from '@/hooks/useCurrentUser'
import { useSession } from '@/hooks/useSession'
import { type AccountStage, getAccountStage } from '@/services/account/account-stage'

import { AppNavigator } from './AppNavigator'
import { DeviceKeyGate } from './DeviceKeyGate'
import { PushRouter } from './PushRouter'
import type { RouteName } from './app-routes'

const INITIAL_ROUTES: Record<AccountStage, RouteName> = {
	unregistered: 'Registration',
	pending: 'Pending',
	suspended: 'Suspended',
	deleting: 'DeletionPending',
	member: 'Home',
	staff: 'Home'
}

const RIGHTS = ['moderator', 'recruiter'] as const

/** Shows the part of the app that the account's stage and rights allow. */
export function AccountGate(): ReactElement {
	const { account, signOut } = useSession()
	const { user, hasVerifiedClaim } = useStore(account)
	const initialQuery = useInitialAccountQuery()
	useMailLanguageSync(user?.language)

	if (!user && initialQuery.isError)
		return (
			<StartFailedScreen
				error={initialQuery.error}
				onRetry={initialQuery.refetch}
				onSignOut={signOut}
			/>
		)
	if (!user || (user.verification === 'verified' && initialQuery.isLoading))
		return <LaunchScreen />

	const stage = getAccountStage(user, hasVerifiedClaim)
	const rights = RIGHTS.filter(right => hasAccess(right, user, hasVerifiedClaim))
	const navigator = (
		<AppNavigator
			key={stage}
			audiences={[stage, ...rights]}
			initialRouteName={INITIAL_ROUTES[stage]}
		>
			{stage !== 'unregistered' && <PushRouter />}
		</AppNavigator>
	)

	return (
		<CurrentUserContext value={user}>
			<AppLockGate>
				{stage === 'member' ? <DeviceKeyGate>{navigator}</DeviceKeyGate> : navigator}
			</AppLockGate>
		</CurrentUserContext>
	)
}
