import { type ReactElement, useRef } from 'react'
import { PixelRatio, Platform, View } from 'react-native'
import { Image, Svg, Rect as SvgRect } from 'react-native-svg'

import type { Rect, Size } from '@/libs/image/geometry'
import type { PickedImage } from '@/libs/image/picked-image'

import { COVER_COLOR } from './rect-style'

export interface FlattenRequest {
	image: PickedImage
	/** In pixels of `image`. */
	boxes: Rect[]
	onCaptured: (pngBase64: string) => void
}

function getCaptureSizes({ width, height }: Size): { viewSize: Size; captureSize: Size } {
	if (Platform.OS === 'ios') {
		// iOS takes the capture size in points, and draws at the view's own size without scaling.
		const density = PixelRatio.get()
		const pointSize = { width: Math.ceil(width / density), height: Math.ceil(height / density) }
		return { viewSize: pointSize, captureSize: pointSize }
	}
	// The drawing is scaled to a size in pixels. Rounding the view's size would leave a margin.
	return { viewSize: { width: width / 4, height: height / 4 }, captureSize: { width, height } }
}

/**
 * Draws `boxes` over `image` and captures the result at the image's own resolution. Android loads
 * an SVG image only while drawing it, so render this on screen, behind an opaque view.
 */
export function BoxFlattener({ image, boxes, onCaptured }: FlattenRequest): ReactElement {
	const svgRef = useRef<Svg>(null)
	const pixelSize = { width: image.width, height: image.height }
	const { viewSize, captureSize } = getCaptureSizes(pixelSize)
	// Android fires no `onLoad` for a URI that is in its bitmap cache; the id makes this one new.
	const uri = `data:image/jpeg;id=${image.id};base64,${image.base64}`

	function captureSvg(): void {
		// iOS fires `onLoad` just before it hands the bitmap to the view.
		requestAnimationFrame(() => svgRef.current?.toDataURL(onCaptured, captureSize))
	}

	return (
		<View aria-hidden className='absolute inset-0 overflow-hidden'>
			<View style={viewSize}>
				<Svg
					ref={svgRef}
					{...viewSize}
					viewBox={`0 0 ${image.width} ${image.height}`}
					preserveAspectRatio='none'
				>
					<Image href={uri} {...pixelSize} onLoad={captureSvg} />
					{boxes.map((box, index) => (
						<SvgRect key={index} {...box} fill={COVER_COLOR} />
					))}
				</Svg>
			</View>
		</View>
	)
}
