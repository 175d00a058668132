import { NavigationContext } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { type ReactElement, type ReactNode, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, IconButton, type IconComponent, Text, Touchable } from '@/components/ui'

import { HeaderBar } from './HeaderBar'

const TITLE_CLASSES = 'min-h-11 flex-1 justify-center gap-0.5 px-0.5'

interface ScreenHeaderProps {
	title: string
	subtitle?: string | null
	/** A small violet icon before the subtitle. */
	subtitleIcon?: IconComponent
	onTitlePress?: () => void
	/** The default goes back in the navigator. `null` hides the back button. */
	onBack?: (() => void) | null
	/** Icon buttons and badges. */
	trailing?: ReactNode
}

export function ScreenHeader({
	title,
	subtitle,
	subtitleIcon,
	onTitlePress,
	onBack,
	trailing
}: ScreenHeaderProps): ReactElement {
	const { t } = useTranslation()
	// Unlike `useNavigation`, the context also allows a header outside a navigator.
	const navigation = useContext(NavigationContext)

	const titleBlock = (
		<>
			<Text role='heading' variant='headline' numberOfLines={1} maxFontSizeMultiplier={1.4}>
				{title}
			</Text>
			{!!subtitle && (
				<View className='flex-row items-center gap-1'>
					{subtitleIcon && <Icon icon={subtitleIcon} size={13} tone='primary' />}
					<Text
						variant='caption'
						tone='muted'
						numberOfLines={1}
						maxFontSizeMultiplier={1.4}
						className='shrink'
					>
						{subtitle}
					</Text>
				</View>
			)}
		</>
	)

	return (
		<HeaderBar trailing={trailing}>
			{onBack !== null && (
				<IconButton
					icon={ArrowLeft}
					accessibilityLabel={t('back')}
					onPress={() => (onBack ? onBack() : navigation?.goBack())}
				/>
			)}
			{onTitlePress ? (
				<Touchable onPress={onTitlePress} className={TITLE_CLASSES}>
					{titleBlock}
				</Touchable>
			) : (
				<View className={TITLE_CLASSES}>{titleBlock}</View>
			)}
		</HeaderBar>
	)
}
