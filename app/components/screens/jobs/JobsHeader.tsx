import FileText from 'lucide-react-native/icons/file-text'
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { hasRecruiterRights } from '@core/account/access'

import { HomeHeader } from '@/components/layout'
import { NotificationBell } from '@/components/notifications/NotificationBell'
import { IconButton } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'

export function JobsHeader(): ReactElement {
	const { t } = useTranslation('jobs')
	const navigation = useAppNavigation()
	const isRecruiter = hasRecruiterRights(useCurrentUser())

	return (
		<HomeHeader
			title={t('list.title')}
			trailing={
				<>
					{isRecruiter && (
						<IconButton
							icon={LayoutDashboard}
							accessibilityLabel={t('dashboard.title')}
							onPress={() => navigation.navigate('RecruiterDashboard')}
						/>
					)}
					<IconButton
						icon={FileText}
						accessibilityLabel={t('applications.title')}
						onPress={() => navigation.navigate('MyApplications')}
					/>
					<NotificationBell />
				</>
			}
		/>
	)
}
