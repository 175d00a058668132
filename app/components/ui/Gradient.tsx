import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { cn } from '@core/design/cn'

import { useTheme } from '@/hooks/useTheme'

const END_POINTS = { vertical: { x: 0, y: 1 }, diagonal: { x: 0.8, y: 1 } }

interface GradientProps {
	direction?: keyof typeof END_POINTS
	className?: string
}

/** A violet wash that fades out. Render it as the first child; it fills its parent, behind its siblings. */
export function Gradient({ direction = 'vertical', className }: GradientProps): ReactElement {
	const { gradientTop } = useTheme().colors
	return (
		<View
			className={cn('pointer-events-none absolute bottom-0 left-0 right-0 top-0', className)}
		>
			<LinearGradient
				colors={[gradientTop, `${gradientTop}00`]}
				start={{ x: 0, y: 0 }}
				end={END_POINTS[direction]}
				style={StyleSheet.absoluteFill}
			/>
		</View>
	)
}
