import { type Rect, UNIT_RECT, clampNumber, mapRect } from '@/libs/image/geometry'
import type { EditTool, ImageEdit } from '@/libs/image/image-edit'

/** Offsets are fractions of the bounds. */
interface Adjustment {
	offsetX?: number
	offsetY?: number
	scaleX?: number
	scaleY?: number
}

const OFFSET_STEP = 0.05
const SCALE_STEP = 1.25
const MIN_SIDE = 0.02
/** In fractions of the crop: one line of text, in the middle. */
const NEW_BOX = { x: 0.25, y: 0.45, width: 0.5, height: 0.1 }

const ADJUSTMENTS = {
	moveUp: { offsetY: -OFFSET_STEP },
	moveDown: { offsetY: OFFSET_STEP },
	moveLeft: { offsetX: -OFFSET_STEP },
	moveRight: { offsetX: OFFSET_STEP },
	increaseWidth: { scaleX: SCALE_STEP },
	decreaseWidth: { scaleX: 1 / SCALE_STEP },
	increaseHeight: { scaleY: SCALE_STEP },
	decreaseHeight: { scaleY: 1 / SCALE_STEP },
	increaseSize: { scaleX: SCALE_STEP, scaleY: SCALE_STEP },
	decreaseSize: { scaleX: 1 / SCALE_STEP, scaleY: 1 / SCALE_STEP }
} satisfies Record<string, Adjustment>

/** What a screen reader offers in place of dragging. */
export type EditAction = keyof typeof ADJUSTMENTS | 'addBox'

const MOVE_ACTIONS: EditAction[] = ['moveUp', 'moveDown', 'moveLeft', 'moveRight']
const SQUARE_ACTIONS: EditAction[] = ['decreaseSize', 'increaseSize', ...MOVE_ACTIONS]
const RECT_ACTIONS: EditAction[] = [
	'decreaseWidth',
	'increaseWidth',
	'decreaseHeight',
	'increaseHeight',
	...MOVE_ACTIONS
]

/** The rectangle that the actions change: the crop, or the latest box if there is one. */
export function getActiveRect(edit: ImageEdit, tool: EditTool): Rect | undefined {
	return tool === 'crop' ? edit.crop : edit.boxes.at(-1)
}

export function listEditActions(edit: ImageEdit, tool: EditTool): EditAction[] {
	if (tool === 'crop') return edit.isSquare ? SQUARE_ACTIONS : RECT_ACTIONS
	return edit.boxes.length === 0 ? ['addBox'] : ['addBox', ...RECT_ACTIONS]
}

function adjustRect(
	rect: Rect,
	{ offsetX = 0, offsetY = 0, scaleX = 1, scaleY = 1 }: Adjustment,
	bounds: Rect
): Rect {
	// One limit for both sides keeps a square crop square.
	const maxScale = Math.min(
		scaleX > 1 ? bounds.width / rect.width : Infinity,
		scaleY > 1 ? bounds.height / rect.height : Infinity
	)
	const width = rect.width * Math.min(scaleX, Math.max(1, maxScale))
	const height = rect.height * Math.min(scaleY, Math.max(1, maxScale))
	if ((scaleX < 1 && width < MIN_SIDE) || (scaleY < 1 && height < MIN_SIDE)) return rect

	const x = rect.x + (rect.width - width) / 2 + offsetX * bounds.width
	const y = rect.y + (rect.height - height) / 2 + offsetY * bounds.height
	return {
		x: clampNumber(x, bounds.x, bounds.x + bounds.width - width),
		y: clampNumber(y, bounds.y, bounds.y + bounds.height - height),
		width,
		height
	}
}

export function applyEditAction(edit: ImageEdit, tool: EditTool, action: EditAction): ImageEdit {
	const { boxes, crop } = edit
	if (action === 'addBox')
		return { ...edit, boxes: [...boxes, mapRect(NEW_BOX, UNIT_RECT, crop)] }
	if (tool === 'crop') return { ...edit, crop: adjustRect(crop, ADJUSTMENTS[action], UNIT_RECT) }
	return {
		...edit,
		boxes: boxes.map(box =>
			box === boxes.at(-1) ? adjustRect(box, ADJUSTMENTS[action], crop) : box
		)
	}
}
