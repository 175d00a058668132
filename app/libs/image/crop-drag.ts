import { type Drag, type Point, type Rect, clampNumber, getDragRect } from './geometry'

const HANDLE_TOUCH_RADIUS = 44
export const MIN_CROP_SIDE = 56

/** Each corner as its direction from the centre. */
const CORNER_DIRECTIONS: Point[] = [
	{ x: -1, y: -1 },
	{ x: 1, y: -1 },
	{ x: -1, y: 1 },
	{ x: 1, y: 1 }
]

interface CropConstraints {
	bounds: Rect
	isSquare: boolean
}

function getCorner({ x, y, width, height }: Rect, direction: Point): Point {
	return { x: direction.x > 0 ? x + width : x, y: direction.y > 0 ? y + height : y }
}

function findDraggedCorner(crop: Rect, start: Point): Point | undefined {
	// The radius shrinks with the crop, so that corners never overlap and its centre still moves it.
	const radius = Math.min(HANDLE_TOUCH_RADIUS, crop.width / 2, crop.height / 2)
	return CORNER_DIRECTIONS.find(direction => {
		const corner = getCorner(crop, direction)
		return Math.hypot(corner.x - start.x, corner.y - start.y) < radius
	})
}

function resizeCrop(
	crop: Rect,
	direction: Point,
	offset: Point,
	{ bounds, isSquare }: CropConstraints
): Rect {
	const anchor = getCorner(crop, { x: -direction.x, y: -direction.y })
	const limit = getCorner(bounds, direction)
	const maxWidth = Math.abs(limit.x - anchor.x)
	const maxHeight = Math.abs(limit.y - anchor.y)
	const width = clampNumber(crop.width + offset.x * direction.x, MIN_CROP_SIDE, maxWidth)
	const height = clampNumber(crop.height + offset.y * direction.y, MIN_CROP_SIDE, maxHeight)
	const squareSide = Math.min((width + height) / 2, maxWidth, maxHeight)

	const end = {
		x: anchor.x + direction.x * (isSquare ? squareSide : width),
		y: anchor.y + direction.y * (isSquare ? squareSide : height)
	}
	return getDragRect({ start: anchor, end }, bounds)
}

function moveCrop(crop: Rect, offset: Point, bounds: Rect): Rect {
	return {
		...crop,
		x: clampNumber(crop.x + offset.x, bounds.x, bounds.x + bounds.width - crop.width),
		y: clampNumber(crop.y + offset.y, bounds.y, bounds.y + bounds.height - crop.height)
	}
}

/** A drag that starts at a corner resizes `crop`; any other moves it. All values are in screen points. */
export function applyCropDrag(
	crop: Rect,
	{ start, end }: Drag,
	constraints: CropConstraints
): Rect {
	const offset = { x: end.x - start.x, y: end.y - start.y }
	const direction = findDraggedCorner(crop, start)
	return direction
		? resizeCrop(crop, direction, offset, constraints)
		: moveCrop(crop, offset, constraints.bounds)
}
