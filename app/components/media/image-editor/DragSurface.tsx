import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Drag } from '@/libs/image/geometry'

interface DragSurfaceProps {
	/** Receives the drag in progress, or null when it is cancelled. */
	onDragChange: (drag: Drag | null) => void
	onDragEnd: (drag: Drag) => void
}

/** Covers its parent and reports one-finger drags in the parent's coordinates. */
export function DragSurface({ onDragChange, onDragEnd }: DragSurfaceProps): ReactElement {
	// A pan's translation starts where it activates, which is past the point first touched.
	const start = useSharedValue({ x: 0, y: 0 })
	const pan = Gesture.Pan()
		.minDistance(1)
		.maxPointers(1)
		.onBegin(({ x, y }) => start.set({ x, y }))
		.onUpdate(({ x, y }) => scheduleOnRN(onDragChange, { start: start.get(), end: { x, y } }))
		.onEnd(({ x, y }, isCompleted) => {
			if (isCompleted) scheduleOnRN(onDragEnd, { start: start.get(), end: { x, y } })
			else scheduleOnRN(onDragChange, null)
		})

	return (
		<GestureDetector gesture={pan}>
			<View collapsable={false} style={StyleSheet.absoluteFill} />
		</GestureDetector>
	)
}
