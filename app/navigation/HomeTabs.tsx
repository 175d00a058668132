import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { TabBar } from '@/components/layout'
import { MessagesScreen } from '@/components/screens/messages/MessagesScreen'
import { MoreScreen } from '@/components/screens/more/MoreScreen'
import { useTotalUnreadCount } from '@/hooks/messaging/useTotalUnreadCount'

const TAB_ICONS = { Messages: MessageCircle, More: LayoutGrid }

export type HomeTabParams = Record<keyof typeof TAB_ICONS, undefined>

const Tabs = createBottomTabNavigator<HomeTabParams>()

export function HomeTabs(): ReactElement {
	const { t } = useTranslation('account')
	const unreadCount = useTotalUnreadCount()

	return (
		<Tabs.Navigator
			screenOptions={{ headerShown: false }}
			tabBar={props => <TabBar {...props} icons={TAB_ICONS} />}
		>
			<Tabs.Screen
				name='Messages'
				component={MessagesScreen}
				options={{ title: t('tabs.messages'), tabBarBadge: unreadCount }}
			/>
			<Tabs.Screen name='More' component={MoreScreen} options={{ title: t('tabs.more') }} />
		</Tabs.Navigator>
	)
}
