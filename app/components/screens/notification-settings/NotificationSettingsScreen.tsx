import { openSettings } from 'expo-linking'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { getSwitchableKinds } from '@core/notifications/switchable-kinds'

import { Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { NOTIFICATION_PRESENTATIONS } from '@/components/notifications/notification-presentation'
import { Notice, OfflineBanner, RowGroup, SwitchRow, Text } from '@/components/ui'
import { usePushTokenQuery } from '@/hooks/notifications/usePushTokenQuery'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useIsOffline } from '@/hooks/useIsOffline'
import { usePreferences } from '@/hooks/usePreferences'
import { useSession } from '@/hooks/useSession'
import { useToast } from '@/hooks/useToast'
import { setNotificationKindEnabled } from '@/services/settings/preferences.service'

export function NotificationSettingsScreen(): ReactElement {
	const { t } = useTranslation(['settings', 'common'])
	const { showError } = useToast()
	const { disabledNotificationKinds } = usePreferences()
	const session = useSession()
	const isOffline = useIsOffline()
	const kinds = getSwitchableKinds(useCurrentUser())
	const isPushDenied = usePushTokenQuery().data === null

	return (
		<Screen>
			<ScreenHeader title={t('notifications.title')} />
			{isOffline && <OfflineBanner />}
			<ScrollBody>
				{isPushDenied && (
					<Notice
						icon={BellOff}
						tone='warning'
						title={t('notifications.deniedTitle')}
						message={t('notifications.deniedMessage')}
						action={{ label: t('common:openSettings'), onPress: openSettings }}
					/>
				)}
				<RowGroup>
					{kinds.map(kind => (
						<SwitchRow
							key={kind}
							icon={NOTIFICATION_PRESENTATIONS[kind].icon}
							tone={NOTIFICATION_PRESENTATIONS[kind].tone}
							title={t(`notifications.kinds.${kind}`)}
							value={!disabledNotificationKinds.includes(kind)}
							onChange={isEnabled =>
								void setNotificationKindEnabled(session, kind, isEnabled).catch(
									showError
								)
							}
						/>
					))}
				</RowGroup>
				<Text variant='caption' tone='muted' className='px-1'>
					{t('notifications.privacyNote')}
				</Text>
			</ScrollBody>
		</Screen>
	)
}
