import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { cn } from '@core/design/cn'
import type { Tone } from '@core/design/tones'

import { Gradient } from './Gradient'
import type { IconComponent } from './Icon'
import { IconTile } from './IconTile'
import { StateText } from './StateText'

interface StatusViewProps {
	icon: IconComponent
	tone?: Tone
	title: string
	message?: string
	/** Details below the message. */
	children?: ReactNode
	/** Buttons at the bottom. */
	actions?: ReactNode
}

/** A whole screen, safe areas included, that reports one state. */
export function StatusView({
	icon,
	tone,
	title,
	message,
	children,
	actions
}: StatusViewProps): ReactElement {
	const insets = useSafeAreaInsets()
	return (
		<View
			className='flex-1 bg-background'
			style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
		>
			<Gradient className='bottom-auto h-96' />
			<ScrollView
				keyboardShouldPersistTaps='handled'
				contentContainerClassName='grow gap-6 px-5 py-3'
			>
				<View className={cn('grow gap-3', !children && 'justify-center pb-16')}>
					{children && <View className='max-h-14 grow' />}
					<View className='mb-4 items-center gap-2'>
						<IconTile icon={icon} tone={tone} size='xl' className='mb-3' />
						<StateText title={title} titleVariant='display' message={message} />
					</View>
					{children}
				</View>
				<View className='gap-2.5'>{actions}</View>
			</ScrollView>
		</View>
	)
}
