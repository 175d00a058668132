import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import Mail from 'lucide-react-native/icons/mail'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { isMember } from '@core/account/access'

import { Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { ListRow, RowGroup, SectionHeader, SwitchRow } from '@/components/ui'
import { useAppLockSetting } from '@/hooks/settings/useAppLockSetting'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useToast } from '@/hooks/useToast'

export function PrivacySettingsScreen(): ReactElement {
	const { t } = useTranslation(['settings', 'account'])
	const { showError } = useToast()
	const { isAvailable, isEnabled, saveSetting } = useAppLockSetting()
	const navigation = useAppNavigation()
	const user = useCurrentUser()

	return (
		<Screen>
			<ScreenHeader title={t('privacy.title')} />
			<ScrollBody>
				<RowGroup>
					{isAvailable === false ? (
						<ListRow
							icon={LockKeyhole}
							title={t('appLock.title')}
							subtitle={t('appLock.unavailable')}
						/>
					) : (
						<SwitchRow
							icon={LockKeyhole}
							tone='primary'
							title={t('appLock.title')}
							subtitle={t('appLock.detail')}
							value={isEnabled === true}
							onChange={shouldEnable =>
								void saveSetting(shouldEnable).catch(showError)
							}
						/>
					)}
					{isMember(user) && (
						<ListRow
							icon={ShieldCheck}
							tone='success'
							title={t('privacy.encryptionTitle')}
							subtitle={t('privacy.encryptionMessage')}
						/>
					)}
				</RowGroup>
				<SectionHeader label={t('privacy.account')} />
				<RowGroup>
					<ListRow icon={Mail} title={t('account:signIn.email')} subtitle={user.email} />
					<ListRow
						icon={UserX}
						tone='danger'
						title={t('account:deleteAccount')}
						subtitle={t('privacy.deleteAccountDetail')}
						onPress={() => navigation.navigate('DeleteAccount')}
					/>
				</RowGroup>
			</ScrollBody>
		</Screen>
	)
}
