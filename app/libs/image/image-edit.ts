import { applyCropDrag } from './crop-drag'
import {
	type Drag,
	type Rect,
	type Size,
	UNIT_RECT,
	fitRect,
	getDragRect,
	mapRect,
	rotateUnitRect
} from './geometry'

/** In screen points. Anything thinner is a slip of the finger. */
const MIN_BOX_SIDE = 3

export type EditTool = 'crop' | 'cover'

/** Rectangles are fractions of the whole image after its rotation, so they hold at any scale. */
export interface ImageEdit {
	/** Clockwise, from 0 to 3. */
	quarterTurnCount: number
	crop: Rect
	isSquare: boolean
	boxes: Rect[]
}

export function createImageEdit({ width, height }: Size, isSquare: boolean): ImageEdit {
	const imageRect = { x: 0, y: 0, width, height }
	const crop = isSquare ? mapRect(fitRect(UNIT_RECT, imageRect), imageRect, UNIT_RECT) : UNIT_RECT
	return { quarterTurnCount: 0, crop, isSquare, boxes: [] }
}

export function rotateEdit(edit: ImageEdit): ImageEdit {
	return {
		...edit,
		quarterTurnCount: (edit.quarterTurnCount + 1) % 4,
		crop: rotateUnitRect(edit.crop, 1),
		boxes: edit.boxes.map(box => rotateUnitRect(box, 1))
	}
}

/** The part of the image that a tool shows. Covering enlarges the crop, for precision. */
export function getViewport(edit: ImageEdit, tool: EditTool): Rect {
	return tool === 'crop' ? UNIT_RECT : edit.crop
}

/** `frame` is where the tool's viewport is on screen. Returns `edit` itself for a box that is too thin. */
export function applyDrag(edit: ImageEdit, tool: EditTool, drag: Drag, frame: Rect): ImageEdit {
	const viewport = getViewport(edit, tool)
	if (tool === 'crop') {
		const crop = applyCropDrag(mapRect(edit.crop, viewport, frame), drag, {
			bounds: frame,
			isSquare: edit.isSquare
		})
		return { ...edit, crop: mapRect(crop, frame, viewport) }
	}

	const box = getDragRect(drag, frame)
	if (Math.min(box.width, box.height) < MIN_BOX_SIDE) return edit
	return { ...edit, boxes: [...edit.boxes, mapRect(box, frame, viewport)] }
}

/** Returns the boxes in pixels of the cropped output, rounded outwards so that no edge is translucent. */
export function getOutputBoxes({ boxes, crop }: ImageEdit, { width, height }: Size): Rect[] {
	return boxes.map(unitBox => {
		const box = mapRect(unitBox, crop, { x: 0, y: 0, width, height })
		const x = Math.floor(box.x)
		const y = Math.floor(box.y)
		return {
			x,
			y,
			width: Math.ceil(box.x + box.width) - x,
			height: Math.ceil(box.y + box.height) - y
		}
	})
}
