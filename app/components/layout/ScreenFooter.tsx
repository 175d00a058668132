import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { cn } from '@/components/ui'

interface ScreenFooterProps {
	children: ReactNode
	/** `flex-row` places `flex-1` buttons side by side. */
	className?: string
}

/** The bar of a screen's main action. It stays above the home bar and the keyboard. */
export function ScreenFooter({ children, className }: ScreenFooterProps): ReactElement {
	const insets = useSafeAreaInsets()
	return (
		<KeyboardStickyView offset={{ opened: insets.bottom }}>
			<View
				className='border-t border-border bg-surface'
				style={{ paddingBottom: insets.bottom }}
			>
				<View className={cn('gap-2 px-4 py-2.5', className)}>{children}</View>
			</View>
		</KeyboardStickyView>
	)
}
