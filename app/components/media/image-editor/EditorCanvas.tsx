import { Image } from 'expo-image'
import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
	type Drag,
	type Size,
	UNIT_RECT,
	fitRect,
	mapRect,
	rotateSize
} from '@/libs/image/geometry'
import { type EditTool, type ImageEdit, applyDrag, getViewport } from '@/libs/image/image-edit'
import { type PickedImage, toImageSource } from '@/libs/image/picked-image'

import { CropFrame } from './CropFrame'
import { DragSurface } from './DragSurface'
import { COVER_COLOR, getRectStyle } from './rect-style'
import { useEditAccessibility } from './useEditAccessibility'

/** Keeps the crop handles clear of the system's edge gestures. */
const CANVAS_PADDING = 28

interface EditorCanvasProps {
	image: PickedImage
	edit: ImageEdit
	tool: EditTool
	size: Size
	onChange: (edit: ImageEdit) => void
}

export function EditorCanvas({
	image,
	edit,
	tool,
	size,
	onChange
}: EditorCanvasProps): ReactElement {
	const { t } = useTranslation('media')
	const [drag, setDrag] = useState<Drag | null>(null)
	const accessibilityProps = useEditAccessibility(edit, tool, onChange)
	const source = useMemo(() => toImageSource(image), [image])

	const viewport = getViewport(edit, tool)
	const pixelRect = { x: 0, y: 0, ...rotateSize(image, edit.quarterTurnCount) }
	const frame = fitRect(mapRect(viewport, UNIT_RECT, pixelRect), size, CANVAS_PADDING)
	const imageRect = mapRect(UNIT_RECT, viewport, { ...frame, x: 0, y: 0 })
	const { crop, boxes } = drag ? applyDrag(edit, tool, drag, frame) : edit

	function commitDrag(completedDrag: Drag): void {
		setDrag(null)
		onChange(applyDrag(edit, tool, completedDrag, frame))
	}

	return (
		<View style={StyleSheet.absoluteFill}>
			<View
				accessible
				role='img'
				aria-label={t('editor.canvas')}
				{...accessibilityProps}
				className='overflow-hidden'
				style={getRectStyle(frame)}
			>
				<View className='items-center justify-center' style={getRectStyle(imageRect)}>
					<Image
						source={source}
						accessibilityLabel=''
						cachePolicy='none'
						contentFit='fill'
						style={{
							...rotateSize(imageRect, edit.quarterTurnCount),
							transform: [{ rotate: `${90 * edit.quarterTurnCount}deg` }]
						}}
					/>
				</View>
				{boxes.map((box, index) => (
					<View
						key={index}
						className='border border-primary-text'
						style={[
							getRectStyle(mapRect(box, UNIT_RECT, imageRect)),
							{ backgroundColor: COVER_COLOR }
						]}
					/>
				))}
			</View>
			{tool === 'crop' && <CropFrame crop={mapRect(crop, viewport, frame)} frame={frame} />}
			<DragSurface onDragChange={setDrag} onDragEnd={commitDrag} />
		</View>
	)
}
