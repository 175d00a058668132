import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CountBadge, Icon, type IconComponent, Text, Touchable } from '@/components/ui'

interface TabBarProps extends BottomTabBarProps {
	/** By route name. */
	icons: Record<string, IconComponent>
}

/** Reads each tab's label from its `title` option and its unread count from `tabBarBadge`. */
export function TabBar({
	state,
	descriptors,
	navigation,
	insets,
	icons
}: TabBarProps): ReactElement {
	const { t } = useTranslation()
	return (
		<View
			role='tablist'
			className='flex-row border-t border-border bg-surface'
			style={{ paddingBottom: insets.bottom }}
		>
			{state.routes.map((route, index) => {
				const { title = route.name, tabBarBadge = 0 } =
					descriptors[route.key]?.options ?? {}
				const unreadCount = Number(tabBarBadge)
				const icon = icons[route.name]
				const isFocused = state.index === index
				const tone = isFocused ? 'primary' : 'muted'

				function selectTab(): void {
					const event = navigation.emit({
						type: 'tabPress',
						target: route.key,
						canPreventDefault: true
					})
					if (!isFocused && !event.defaultPrevented)
						navigation.navigate(route.name, route.params)
				}

				return (
					<Touchable
						key={route.key}
						role='tab'
						aria-label={title}
						aria-selected={isFocused}
						accessibilityHint={
							unreadCount > 0 ? t('unreadCount', { total: unreadCount }) : undefined
						}
						onPress={selectTab}
						className='min-h-14 flex-1 items-center justify-center gap-0.5 pt-0.5'
					>
						{icon && <Icon icon={icon} size={24} tone={tone} />}
						<Text
							variant='micro'
							weight='semibold'
							tone={tone}
							numberOfLines={1}
							maxFontSizeMultiplier={1.15}
						>
							{title}
						</Text>
						<CountBadge
							count={unreadCount}
							className='absolute left-1/2 top-0.5 ml-1'
						/>
					</Touchable>
				)
			})}
		</View>
	)
}
