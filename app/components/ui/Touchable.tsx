import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'
import type { ReactElement } from 'react'
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native'

import { cn } from '@core/design/cn'

const LONG_PRESS_DELAY_MS = 300

/** The base of every control: a button role, pressed feedback, and a haptic on long press. */
export function Touchable({ className, onLongPress, ...props }: PressableProps): ReactElement {
	function handleLongPress(event: GestureResponderEvent): void {
		void impactAsync(ImpactFeedbackStyle.Medium)
		onLongPress?.(event)
	}

	return (
		<Pressable
			role='button'
			delayLongPress={LONG_PRESS_DELAY_MS}
			onLongPress={onLongPress ? handleLongPress : undefined}
			className={cn('active:opacity-60', className)}
			{...props}
		/>
	)
}
