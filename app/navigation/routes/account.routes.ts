import type { NavigatorScreenParams } from '@react-navigation/native'

import type { LegalDocumentName } from '@core/legal/legal-documents'

import { DeviceReplacedScreen } from '@/components/screens/account-status/DeviceReplacedScreen'
import { SuspendedScreen } from '@/components/screens/account-status/SuspendedScreen'
import { LegalScreen } from '@/components/screens/legal/LegalScreen'
import { MemberProfileScreen } from '@/components/screens/member-profile/MemberProfileScreen'
import { NotificationsScreen } from '@/components/screens/notifications/NotificationsScreen'
import { PendingScreen } from '@/components/screens/pending/PendingScreen'
import {
	type RegistrationParams,
	RegistrationScreen
} from '@/components/screens/registration/RegistrationScreen'
import { SignInScreen } from '@/components/screens/sign-in/SignInScreen'

import { type HomeTabParams, HomeTabs } from '../HomeTabs'
import type { RouteTable } from '../route-table'

export type AccountRouteParams = {
	SignIn: undefined
	DeviceReplaced: undefined
	Registration: RegistrationParams
	Pending: undefined
	Suspended: undefined
	Legal: { document: LegalDocumentName }
	Home: NavigatorScreenParams<HomeTabParams> | undefined
	Notifications: undefined
	MemberProfile: { userId: string }
}

export const accountRoutes: RouteTable<AccountRouteParams> = {
	SignIn: { component: SignInScreen, audiences: ['signedOut'] },
	DeviceReplaced: { component: DeviceReplacedScreen, audiences: ['signedOut'] },
	Registration: {
		component: RegistrationScreen,
		audiences: ['unregistered', 'pending', 'member']
	},
	Pending: { component: PendingScreen, audiences: ['pending'] },
	Suspended: { component: SuspendedScreen, audiences: ['suspended'] },
	Legal: {
		component: LegalScreen,
		audiences: ['signedOut', 'unregistered', 'pending', 'member', 'staff']
	},
	Home: { component: HomeTabs, audiences: ['member', 'staff'] },
	Notifications: { component: NotificationsScreen, audiences: ['member', 'staff'] },
	MemberProfile: { component: MemberProfileScreen, audiences: ['member'] }
}
