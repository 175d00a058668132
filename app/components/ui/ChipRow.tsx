import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { cn } from '@core/design/cn'

interface ChipRowProps {
	children: ReactNode
	/** Wraps onto more lines instead of scrolling sideways. */
	isWrapping?: boolean
	className?: string
}

/** Place it inside the 16-point gutter. A scrolling row extends across the gutter to the screen's edges. */
export function ChipRow({ children, isWrapping = false, className }: ChipRowProps): ReactElement {
	if (isWrapping)
		return (
			<View className={cn('-my-1 flex-row flex-wrap gap-x-1.5', className)}>{children}</View>
		)
	return (
		<View className={cn('-mx-4 -my-1', className)}>
			<ScrollView
				horizontal
				className='grow-0'
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps='handled'
				contentContainerClassName='items-center gap-1.5 px-4'
			>
				{children}
			</ScrollView>
		</View>
	)
}
