import { AboutScreen } from '@/components/screens/about/AboutScreen'
import { AppearanceSettingsScreen } from '@/components/screens/appearance-settings/AppearanceSettingsScreen'
import { BlockedUsersScreen } from '@/components/screens/blocked-users/BlockedUsersScreen'
import { DeleteAccountScreen } from '@/components/screens/delete-account/DeleteAccountScreen'
import { DeletionPendingScreen } from '@/components/screens/delete-account/DeletionPendingScreen'
import { EditProfileScreen } from '@/components/screens/edit-profile/EditProfileScreen'
import { NotificationSettingsScreen } from '@/components/screens/notification-settings/NotificationSettingsScreen'
import { PrivacySettingsScreen } from '@/components/screens/privacy-settings/PrivacySettingsScreen'

import type { RouteTable } from '../route-table'

export type SettingsRouteParams = {
	EditProfile: undefined
	NotificationSettings: undefined
	PrivacySettings: undefined
	BlockedUsers: undefined
	AppearanceSettings: undefined
	About: undefined
	DeleteAccount: undefined
	DeletionPending: undefined
}

export const settingsRoutes: RouteTable<SettingsRouteParams> = {
	EditProfile: { component: EditProfileScreen, audiences: ['member'] },
	NotificationSettings: { component: NotificationSettingsScreen, audiences: ['member', 'staff'] },
	PrivacySettings: { component: PrivacySettingsScreen, audiences: ['member', 'staff'] },
	BlockedUsers: { component: BlockedUsersScreen, audiences: ['member'] },
	AppearanceSettings: { component: AppearanceSettingsScreen, audiences: ['member', 'staff'] },
	About: { component: AboutScreen, audiences: ['member', 'staff'] },
	DeleteAccount: {
		component: DeleteAccountScreen,
		audiences: ['unregistered', 'pending', 'suspended', 'member', 'staff']
	},
	DeletionPending: { component: DeletionPendingScreen, audiences: ['deleting'] }
}
