import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

interface HeaderBarProps {
	children: ReactNode
	trailing?: ReactNode
}

/** The surface that both headers share. It extends under the status bar. */
export function HeaderBar({ children, trailing }: HeaderBarProps): ReactElement {
	const insets = useSafeAreaInsets()
	return (
		<View className='border-b border-border bg-surface' style={{ paddingTop: insets.top }}>
			<View className='min-h-[62px] flex-row items-center gap-2 px-3.5 py-1.5'>
				{children}
				{!!trailing && <View className='flex-row items-center gap-1.5'>{trailing}</View>}
			</View>
		</View>
	)
}
