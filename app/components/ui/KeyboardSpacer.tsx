import type { ReactElement } from 'react'
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Empty space for the bottom of a window, as tall as the home bar or the keyboard. */
export function KeyboardSpacer(): ReactElement {
	const bottomInset = useSafeAreaInsets().bottom
	// The library reports the keyboard's height as a negative offset.
	const { height: keyboardOffset } = useReanimatedKeyboardAnimation()
	const spacerStyle = useAnimatedStyle(() => ({
		height: Math.max(bottomInset, -keyboardOffset.value)
	}))
	return <Animated.View style={spacerStyle} />
}
