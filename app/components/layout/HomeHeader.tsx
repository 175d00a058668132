import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { LogoMark, Text, Wordmark } from '@/components/ui'

import { HeaderBar } from './HeaderBar'

interface HomeHeaderProps {
	title: string
	/** Icon buttons. */
	trailing?: ReactNode
}

/** The header of a Home tab. */
export function HomeHeader({ title, trailing }: HomeHeaderProps): ReactElement {
	return (
		<HeaderBar trailing={trailing}>
			<View className='px-0.5'>
				<LogoMark />
			</View>
			<View className='flex-1'>
				<Wordmark />
				<Text role='heading' variant='title' numberOfLines={1} maxFontSizeMultiplier={1.4}>
					{title}
				</Text>
			</View>
		</HeaderBar>
	)
}
