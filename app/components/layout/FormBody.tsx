import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { cn } from '@/components/ui'

/** Room above the keyboard for a `ScreenFooter` and the focused field's error line. */
const KEYBOARD_CLEARANCE = 120

interface FormBodyProps {
	children: ReactNode
	/** Classes of the content, which has the gutter and `gap-4` by default. */
	className?: string
}

/** The scrolling body of a form. It keeps the focused field above the keyboard and the footer. */
export function FormBody({ children, className }: FormBodyProps): ReactElement {
	const insets = useSafeAreaInsets()
	return (
		<KeyboardAwareScrollView
			bottomOffset={KEYBOARD_CLEARANCE}
			keyboardShouldPersistTaps='handled'
			contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
		>
			<View className={cn('grow gap-4 p-4', className)}>{children}</View>
		</KeyboardAwareScrollView>
	)
}
