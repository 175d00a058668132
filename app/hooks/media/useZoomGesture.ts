import type { ViewStyle } from 'react-native'
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler'
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { type Point, type Size, fitRect } from '@/libs/image/geometry'

const MAX_SCALE = 6
const DOUBLE_TAP_SCALE = 2.5
const MIN_SWIPE_DISTANCE = 80

export type SwipeDirection = 'left' | 'right' | 'vertical'

/** The translation is of the image's centre, in screen points. */
type Zoom = Record<'scale' | 'x' | 'y', number>

/** Scales about `focus`, so that the pixel under the fingers stays there. */
function scaleZoom(zoom: Zoom, requestedScale: number, focus: Point, container: Size): Zoom {
	'worklet'
	const scale = clamp(requestedScale, 1, MAX_SCALE)
	const ratio = scale / zoom.scale
	const focusX = focus.x - container.width / 2
	const focusY = focus.y - container.height / 2
	return { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio }
}

function constrainZoom({ scale, x, y }: Zoom, content: Size, container: Size): Zoom {
	'worklet'
	const maxX = Math.max(0, (content.width * scale - container.width) / 2)
	const maxY = Math.max(0, (content.height * scale - container.height) / 2)
	return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) }
}

function findSwipeDirection({ scale, x, y }: Zoom): SwipeDirection | null {
	'worklet'
	if (scale > 1 || Math.hypot(x, y) < MIN_SWIPE_DISTANCE) return null
	if (Math.abs(y) > Math.abs(x)) return 'vertical'
	return x < 0 ? 'left' : 'right'
}

/** Pinch, pan and double tap for an image fitted in `container`. `onSwipe` fires only when it is not zoomed. */
export function useZoomGesture(
	imageSize: Size,
	container: Size,
	onSwipe?: (direction: SwipeDirection) => void
): { gesture: ComposedGesture; zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>> } {
	const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 })
	const hasPinched = useSharedValue(false)
	const content = fitRect(imageSize, container)

	const animateZoom = (target: Zoom): void => {
		'worklet'
		zoom.set(withTiming(constrainZoom(target, content, container)))
	}

	const pinch = Gesture.Pinch()
		.onChange(({ scaleChange, focalX, focalY }) => {
			hasPinched.set(true)
			zoom.set(
				scaleZoom(
					zoom.get(),
					zoom.get().scale * scaleChange,
					{ x: focalX, y: focalY },
					container
				)
			)
		})
		.onEnd(() => animateZoom(zoom.get()))

	const pan = Gesture.Pan()
		.averageTouches(true)
		.onBegin(() => hasPinched.set(false))
		.onChange(({ changeX, changeY }) => {
			const { scale, x, y } = zoom.get()
			zoom.set({ scale, x: x + changeX, y: y + changeY })
		})
		.onEnd(() => {
			const direction = findSwipeDirection(zoom.get())
			if (onSwipe && direction && !hasPinched.get()) scheduleOnRN(onSwipe, direction)
			animateZoom(zoom.get())
		})

	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.maxDistance(MIN_SWIPE_DISTANCE / 2)
		.onEnd(({ x, y }) => {
			const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE
			animateZoom(scaleZoom(zoom.get(), scale, { x, y }, container))
		})

	const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
		const { scale, x, y } = zoom.get()
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
	})

	return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle }
}
