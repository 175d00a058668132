import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Gradient } from '@/components/ui'

interface ScreenProps {
	/** For a screen with no header: draws the violet wash and keeps content below the status bar. */
	hasHero?: boolean
	children: ReactNode
}

/** The root of a screen: a header, a body, then an optional footer or composer. Those parts apply the safe areas. */
export function Screen({ hasHero = false, children }: ScreenProps): ReactElement {
	const insets = useSafeAreaInsets()
	return (
		<View className='flex-1 bg-background' style={{ paddingTop: hasHero ? insets.top : 0 }}>
			{hasHero && <Gradient className='bottom-auto h-96' />}
			{children}
		</View>
	)
}
