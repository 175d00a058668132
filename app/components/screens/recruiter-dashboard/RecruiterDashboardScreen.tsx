import { useRoute } from '@react-navigation/native'
import { openURL } from 'expo-linking'
import Plus from 'lucide-react-native/icons/plus'
import ShieldOff from 'lucide-react-native/icons/shield-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { hasRecruiterRights, needsTermsAcceptance } from '@core/account/access'

import { HomeHeader, Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { NotificationBell } from '@/components/notifications/NotificationBell'
import { EmptyState, IconButton } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useSession } from '@/hooks/useSession'

import { RecruiterPostingList } from './RecruiterPostingList'
import { StaffTermsForm } from './StaffTermsForm'

/** Only staff see this: a doctor who loses the rights loses the route too. */
function RevokedRightsBody(): ReactElement {
	const { t } = useTranslation('jobs')
	const { contactEmail } = useSession()
	return (
		<ScrollBody>
			<EmptyState
				icon={ShieldOff}
				tone='warning'
				title={t('dashboard.revokedTitle')}
				message={t('dashboard.revokedMessage')}
				action={{
					label: t('dashboard.contactSupport'),
					onPress: () => openURL(`mailto:${contactEmail}`)
				}}
			/>
		</ScrollBody>
	)
}

/** A stack route for doctors, and the first tab for staff. */
export function RecruiterDashboardScreen(): ReactElement {
	const { t } = useTranslation(['jobs', 'account'])
	const navigation = useAppNavigation()
	const user = useCurrentUser()
	const isTab = useRoute().name === 'Postings'
	const isRecruiter = hasRecruiterRights(user)
	const needsTerms = needsTermsAcceptance(user)
	const newPostingButton = isRecruiter && !needsTerms && (
		<IconButton
			icon={Plus}
			variant='primary'
			accessibilityLabel={t('editor.newTitle')}
			onPress={() => navigation.navigate('NewPosting')}
		/>
	)

	function renderBody(): ReactElement {
		if (!isRecruiter) return <RevokedRightsBody />
		return needsTerms ? <StaffTermsForm /> : <RecruiterPostingList />
	}

	return (
		<Screen>
			{isTab ? (
				<HomeHeader
					title={t('account:tabs.postings')}
					trailing={
						<>
							{newPostingButton}
							<NotificationBell />
						</>
					}
				/>
			) : (
				<ScreenHeader
					title={t('dashboard.title')}
					subtitle={user.recruiterHospitalName}
					trailing={newPostingButton}
				/>
			)}
			{renderBody()}
		</Screen>
	)
}
