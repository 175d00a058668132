import Ban from 'lucide-react-native/icons/ban'
import Bell from 'lucide-react-native/icons/bell'
import Info from 'lucide-react-native/icons/info'
import Languages from 'lucide-react-native/icons/languages'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { isMember } from '@core/account/access'

import { ListRow, RowGroup, SectionHeader } from '@/components/ui'
import { usePushTokenQuery } from '@/hooks/notifications/usePushTokenQuery'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'

export function SettingsRows(): ReactElement {
	const { t } = useTranslation('settings')
	const { navigate } = useAppNavigation()
	const hasProfile = isMember(useCurrentUser())
	const isPushDenied = usePushTokenQuery().data === null

	return (
		<>
			<SectionHeader label={t('more.settings')} />
			<RowGroup>
				{hasProfile && (
					<ListRow
						icon={UserRound}
						title={t('profile.title')}
						onPress={() => navigate('EditProfile')}
					/>
				)}
				<ListRow
					icon={Bell}
					tone={isPushDenied ? 'warning' : 'neutral'}
					title={t('notifications.title')}
					subtitle={isPushDenied ? t('notifications.deniedTitle') : null}
					onPress={() => navigate('NotificationSettings')}
				/>
				<ListRow
					icon={LockKeyhole}
					title={t('privacy.title')}
					onPress={() => navigate('PrivacySettings')}
				/>
				{hasProfile && (
					<ListRow
						icon={Ban}
						title={t('blocked.title')}
						onPress={() => navigate('BlockedUsers')}
					/>
				)}
				<ListRow
					icon={Languages}
					title={t('appearance.title')}
					onPress={() => navigate('AppearanceSettings')}
				/>
				<ListRow icon={Info} title={t('about.title')} onPress={() => navigate('About')} />
			</RowGroup>
		</>
	)
}
