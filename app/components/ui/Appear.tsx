import { type ReactElement, type ReactNode, useEffect } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

const FADE_DURATION_MS = 150

interface AppearProps {
	children: ReactNode
	style?: StyleProp<ViewStyle>
}

/** Fades its children in when it mounts. */
export function Appear({ children, style }: AppearProps): ReactElement {
	const opacity = useSharedValue(0)
	const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

	useEffect(() => {
		opacity.set(withTiming(1, { duration: FADE_DURATION_MS }))
	}, [opacity])

	return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>
}
