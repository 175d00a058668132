import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Profile } from '@core/directory/profile'

import { ProfileFacts } from '@/components/directory/ProfileFacts'
import { ListRow, Notice, RowGroup, SectionHeader } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'

/** What only a reviewed credential can change. */
export function VerifiedDetails({ profile }: { profile: Profile }): ReactElement {
	const { t } = useTranslation('settings')
	const navigation = useAppNavigation()
	const user = useCurrentUser()

	return (
		<>
			<SectionHeader label={t('profile.verifiedDetails')} />
			<ProfileFacts profile={{ ...profile, affiliation: '' }} />
			{user.rejectReason !== null && (
				<Notice
					tone='danger'
					title={t('profile.credentialRejected')}
					message={user.rejectReason}
				/>
			)}
			{user.latestCredential?.decision === null ? (
				<Notice icon={Hourglass} tone='warning' message={t('profile.credentialPending')} />
			) : (
				<RowGroup>
					<ListRow
						icon={GraduationCap}
						tone='primary'
						title={t('profile.newCredential')}
						subtitle={t('profile.newCredentialDetail')}
						onPress={() =>
							navigation.navigate('Registration', {
								affiliation: profile.affiliation
							})
						}
					/>
				</RowGroup>
			)}
		</>
	)
}
