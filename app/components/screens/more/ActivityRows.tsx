import FileText from 'lucide-react-native/icons/file-text'
import Hospital from 'lucide-react-native/icons/hospital'
import PenLine from 'lucide-react-native/icons/pen-line'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { hasModeratorRights, hasRecruiterRights } from '@core/account/access'

import { ListRow, RowGroup, SectionHeader } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'

export function ActivityRows(): ReactElement {
	const { t } = useTranslation(['settings', 'account'])
	const { navigate } = useAppNavigation()
	const user = useCurrentUser()
	const isRecruiter = hasRecruiterRights(user)

	return (
		<>
			<SectionHeader label={t('more.activity')} />
			<RowGroup>
				{hasModeratorRights(user) && (
					<ListRow
						icon={ShieldCheck}
						tone='primary'
						title={t('account:moderatorTools')}
						onPress={() => navigate('Moderation')}
					/>
				)}
				{isRecruiter && (
					<ListRow
						icon={Hospital}
						tone='primary'
						title={t('more.recruiterDashboard')}
						onPress={() => navigate('RecruiterDashboard')}
					/>
				)}
				<ListRow
					icon={PenLine}
					title={t('more.myPosts')}
					onPress={() => navigate('MyPosts')}
				/>
				<ListRow
					icon={FileText}
					title={t('more.myApplications')}
					onPress={() => navigate('MyApplications')}
				/>
				{!isRecruiter && user.role === 'doctor' && (
					<ListRow
						icon={Hospital}
						title={t('more.recruiterRequest')}
						onPress={() => navigate('RecruiterRequest')}
					/>
				)}
			</RowGroup>
		</>
	)
}
