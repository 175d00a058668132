import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Path, Svg } from 'react-native-svg'

import { cn } from '@/components/ui'
import { useTheme } from '@/hooks/useTheme'
import type { Rect } from '@/libs/image/geometry'

import { getRectStyle } from './rect-style'

const SCRIM_OPACITY = 0.7

const HANDLE_CLASSES = [
	'-left-1 -top-1 border-l-4 border-t-4',
	'-right-1 -top-1 border-r-4 border-t-4',
	'-bottom-1 -left-1 border-b-4 border-l-4',
	'-bottom-1 -right-1 border-b-4 border-r-4'
]

function toPathData({ x, y, width, height }: Rect): string {
	return `M${x} ${y}h${width}v${height}h${-width}Z`
}

/** Dims the part of `frame` outside `crop`, and draws the grid and the corner handles. */
export function CropFrame({ crop, frame }: { crop: Rect; frame: Rect }): ReactElement {
	const { colors } = useTheme()
	return (
		<>
			<Svg width='100%' height='100%' style={StyleSheet.absoluteFill}>
				<Path
					d={toPathData(frame) + toPathData(crop)}
					fillRule='evenodd'
					fill={colors.background}
					fillOpacity={SCRIM_OPACITY}
				/>
			</Svg>
			<View style={getRectStyle(crop)}>
				<View className='absolute inset-0 border border-primary-text' />
				<View className='absolute inset-y-0 left-1/3 w-1/3 border-x border-primary-text/40' />
				<View className='absolute inset-x-0 top-1/3 h-1/3 border-y border-primary-text/40' />
				{HANDLE_CLASSES.map(classes => (
					<View
						key={classes}
						className={cn('absolute h-6 w-6 border-primary-text', classes)}
					/>
				))}
			</View>
		</>
	)
}
