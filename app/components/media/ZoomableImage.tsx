import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'

import { useLayoutSize } from '@/hooks/media/useLayoutSize'
import { type SwipeDirection, useZoomGesture } from '@/hooks/media/useZoomGesture'
import { type Size, UNIT_RECT } from '@/libs/image/geometry'

import { RemoteImage, type RemoteImageProps } from './RemoteImage'

interface ZoomableImageProps extends Pick<
	RemoteImageProps,
	'source' | 'accessibilityLabel' | 'hasFailed' | 'onRetry'
> {
	onSwipe?: (direction: SwipeDirection) => void
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ onSwipe, ...imageProps }: ZoomableImageProps): ReactElement {
	const { size: containerSize, onLayout } = useLayoutSize()
	const [imageSize, setImageSize] = useState<Size>(UNIT_RECT)
	const { gesture, zoomStyle } = useZoomGesture(imageSize, containerSize ?? UNIT_RECT, onSwipe)

	return (
		<View className='flex-1 overflow-hidden' onLayout={onLayout}>
			<GestureDetector gesture={gesture}>
				<View collapsable={false} style={StyleSheet.absoluteFill}>
					<Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
						<RemoteImage
							{...imageProps}
							isFullResolution
							contentFit='contain'
							onLoad={setImageSize}
							className='flex-1 bg-transparent'
						/>
					</Animated.View>
				</View>
			</GestureDetector>
		</View>
	)
}
