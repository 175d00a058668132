import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Users from 'lucide-react-native/icons/users'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { TabBar } from '@/components/layout'
import { CalendarScreen } from '@/components/screens/calendar/CalendarScreen'
import { CommunityScreen } from '@/components/screens/community/CommunityScreen'
import { JobsScreen } from '@/components/screens/jobs/JobsScreen'
import { MessagesScreen } from '@/components/screens/messages/MessagesScreen'
import { MoreScreen } from '@/components/screens/more/MoreScreen'
import { RecruiterDashboardScreen } from '@/components/screens/recruiter-dashboard/RecruiterDashboardScreen'
import { useReminderSync } from '@/hooks/calendar/useReminders'
import { usePostQueue } from '@/hooks/community/usePostQueue'
import { useTotalUnreadCount } from '@/hooks/messaging/useTotalUnreadCount'
import { useAppLockOffer } from '@/hooks/settings/useAppLockOffer'
import { useCurrentUser } from '@/hooks/useCurrentUser'

const TAB_ICONS = {
	Messages: MessageCircle,
	Community: Users,
	Jobs: BriefcaseBusiness,
	Postings: BriefcaseBusiness,
	Calendar: CalendarDays,
	More: LayoutGrid
}

export type HomeTabParams = Record<keyof typeof TAB_ICONS, undefined>

const Tabs = createBottomTabNavigator<HomeTabParams>()

export function HomeTabs(): ReactElement {
	useAppLockOffer()
	return useCurrentUser().role === 'staff' ? <StaffTabs /> : <MemberTabs />
}

function MemberTabs(): ReactElement {
	const { t } = useTranslation('account')
	const unreadCount = useTotalUnreadCount()
	// Tabs mount on their first visit, and queued posts and moved reminders cannot wait for that.
	usePostQueue()
	useReminderSync()

	return (
		<TabNavigator>
			<Tabs.Screen
				name='Messages'
				component={MessagesScreen}
				options={{ title: t('tabs.messages'), tabBarBadge: unreadCount }}
			/>
			<Tabs.Screen
				name='Community'
				component={CommunityScreen}
				options={{ title: t('tabs.community') }}
			/>
			<Tabs.Screen name='Jobs' component={JobsScreen} options={{ title: t('tabs.jobs') }} />
			<Tabs.Screen
				name='Calendar'
				component={CalendarScreen}
				options={{ title: t('tabs.calendar') }}
			/>
		</TabNavigator>
	)
}

function StaffTabs(): ReactElement {
	const { t } = useTranslation('account')

	return (
		<TabNavigator>
			<Tabs.Screen
				name='Postings'
				component={RecruiterDashboardScreen}
				options={{ title: t('tabs.postings') }}
			/>
		</TabNavigator>
	)
}

/** The given tabs, followed by More. */
function TabNavigator({ children }: PropsWithChildren): ReactElement {
	const { t } = useTranslation('account')

	return (
		<Tabs.Navigator
			screenOptions={{ headerShown: false }}
			tabBar={props => <TabBar {...props} icons={TAB_ICONS} />}
		>
			{children}
			<Tabs.Screen name='More' component={MoreScreen} options={{ title: t('tabs.more') }} />
		</Tabs.Navigator>
	)
}
