import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'
import type { PropsWithChildren, ReactElement } from 'react'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withTiming
} from 'react-native-reanimated'

const LONG_PRESS_DURATION_MS = 300
const PRESSED_SCALE = 0.96
/** A scroll that starts on a message cancels the press before it shows. */
const FEEDBACK_DELAY_MS = 100

export function LongPressArea({
	onLongPress,
	children
}: PropsWithChildren<{ onLongPress(): void }>): ReactElement {
	const scale = useSharedValue(1)
	const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

	const gesture = Gesture.LongPress()
		.runOnJS(true)
		.minDuration(LONG_PRESS_DURATION_MS)
		.onBegin(() =>
			scale.set(
				withDelay(
					FEEDBACK_DELAY_MS,
					withTiming(PRESSED_SCALE, {
						duration: LONG_PRESS_DURATION_MS - FEEDBACK_DELAY_MS
					})
				)
			)
		)
		.onStart(() => {
			void impactAsync(ImpactFeedbackStyle.Medium)
			onLongPress()
		})
		.onFinalize(() => scale.set(withTiming(1)))

	return (
		<GestureDetector gesture={gesture} touchAction='pan-y'>
			<Animated.View style={[{ maxWidth: '100%' }, animatedStyle]}>{children}</Animated.View>
		</GestureDetector>
	)
}
