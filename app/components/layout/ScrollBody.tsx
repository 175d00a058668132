import type { ReactElement, ReactNode, Ref } from 'react'
import { ScrollView, View } from 'react-native'

import { cn } from '@/components/ui'

import { useBodyBottomInset } from './useBodyBottomInset'
import { useRefreshControl } from './useRefreshControl'

interface ScrollBodyProps {
	children: ReactNode
	/** Turns on pull to refresh. */
	onRefresh?: () => unknown
	/** Classes of the content, which has the gutter and `gap-3` by default. */
	className?: string
	ref?: Ref<ScrollView>
}

/** The scrolling body of a screen with no text input. */
export function ScrollBody({ children, onRefresh, className, ref }: ScrollBodyProps): ReactElement {
	const bottomInset = useBodyBottomInset()
	const refreshControl = useRefreshControl(onRefresh)
	return (
		<ScrollView
			ref={ref}
			refreshControl={refreshControl}
			keyboardShouldPersistTaps='handled'
			contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
		>
			<View className={cn('grow gap-3 p-4', className)}>{children}</View>
		</ScrollView>
	)
}
