import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

import { Screen } from '@/components/layout'
import { Overlay } from '@/components/ui'
import { ColorSchemeContext } from '@/hooks/useTheme'

interface MediaOverlayProps {
	isOpen: boolean
	/** Called for Android Back. */
	onClose: () => void
	children: ReactNode
}

/** A full-screen modal that is dark in both themes, since a bright surround washes out a photo. */
export function MediaOverlay({ isOpen, onClose, children }: MediaOverlayProps): ReactElement {
	return (
		<ColorSchemeContext value='dark'>
			<Overlay isOpen={isOpen} onClose={onClose}>
				{progress => <FadingScreen progress={progress}>{children}</FadingScreen>}
			</Overlay>
		</ColorSchemeContext>
	)
}

function FadingScreen({
	progress,
	children
}: {
	progress: SharedValue<number>
	children: ReactNode
}): ReactElement {
	const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
	return (
		<Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
			<StatusBar style='light' />
			<Screen>{children}</Screen>
		</Animated.View>
	)
}
