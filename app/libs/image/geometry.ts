export interface Point {
	x: number
	y: number
}

export interface Size {
	width: number
	height: number
}

export interface Rect extends Point, Size {}

export interface Drag {
	start: Point
	end: Point
}

export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 }

export function clampNumber(value: number, min: number, max: number): number {
	return Math.min(Math.max(value, min), max)
}

/** Returns the largest rectangle with the proportions of `content`, centred in `container`. */
export function fitRect(content: Size, container: Size, padding = 0): Rect {
	const scale = Math.min(
		(container.width - 2 * padding) / content.width,
		(container.height - 2 * padding) / content.height
	)
	const width = content.width * scale
	const height = content.height * scale
	return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height }
}

/** Scales `size` down, never up, to whole pixels. */
export function limitSize({ width, height }: Size, maxLongSide: number): Size {
	const scale = Math.min(1, maxLongSide / Math.max(width, height))
	return {
		width: Math.max(1, Math.round(width * scale)),
		height: Math.max(1, Math.round(height * scale))
	}
}

/** Applies to `rect` the scaling and translation that turn `source` into `target`. */
export function mapRect(rect: Rect, source: Rect, target: Rect): Rect {
	const scaleX = target.width / source.width
	const scaleY = target.height / source.height
	return {
		x: target.x + (rect.x - source.x) * scaleX,
		y: target.y + (rect.y - source.y) * scaleY,
		width: rect.width * scaleX,
		height: rect.height * scaleY
	}
}

/** Returns the part of the dragged rectangle that lies inside `bounds`. */
export function getDragRect({ start, end }: Drag, bounds: Rect): Rect {
	const clampX = (x: number): number => clampNumber(x, bounds.x, bounds.x + bounds.width)
	const clampY = (y: number): number => clampNumber(y, bounds.y, bounds.y + bounds.height)
	const x = clampX(Math.min(start.x, end.x))
	const y = clampY(Math.min(start.y, end.y))
	return {
		x,
		y,
		width: clampX(Math.max(start.x, end.x)) - x,
		height: clampY(Math.max(start.y, end.y)) - y
	}
}

export function rotateSize({ width, height }: Size, quarterTurnCount: number): Size {
	return quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width }
}

/** Turns a part of `UNIT_RECT` clockwise about its centre. */
export function rotateUnitRect(rect: Rect, quarterTurnCount: number): Rect {
	if (quarterTurnCount % 4 === 0) return rect
	const { x, y, width, height } = rect
	return rotateUnitRect(
		{ x: 1 - y - height, y: x, width: height, height: width },
		quarterTurnCount - 1
	)
}

/** Converts a part of `UNIT_RECT` to at least one whole pixel inside an image of `size`. */
export function toPixelRect(rect: Rect, size: Size): Rect {
	const width = clampNumber(Math.round(rect.width * size.width), 1, size.width)
	const height = clampNumber(Math.round(rect.height * size.height), 1, size.height)
	return {
		x: clampNumber(Math.round(rect.x * size.width), 0, size.width - width),
		y: clampNumber(Math.round(rect.y * size.height), 0, size.height - height),
		width,
		height
	}
}
