import fc from 'fast-check'

import { MIN_CROP_SIDE, applyCropDrag } from './crop-drag'
import { limitSize, toPixelRect } from './geometry'
import { applyDrag, createImageEdit, getOutputBoxes, rotateEdit } from './image-edit'

const FRAME = { x: 20, y: 100, width: 400, height: 200 }
const EDIT = createImageEdit({ width: 2000, height: 1000 }, false)

function createDrag(startX, startY, endX, endY) {
	return { start: { x: startX, y: startY }, end: { x: endX, y: endY } }
}

describe('covering', () => {
	it('maps a box on screen to the same part of the output', () => {
		const edit = applyDrag(EDIT, 'cover', createDrag(120, 150, 220, 200), FRAME)

		expect(getOutputBoxes(edit, { width: 2000, height: 1000 })).toEqual([
			{ x: 500, y: 250, width: 500, height: 250 }
		])
	})

	it('covers up to the edge for a backward drag that starts outside the image', () => {
		const edit = applyDrag(EDIT, 'cover', createDrag(440, 320, 220, 200), FRAME)

		expect(edit.boxes).toEqual([{ x: 0.5, y: 0.5, width: 0.5, height: 0.5 }])
	})

	it('stores a box drawn on an enlarged crop relative to the whole image', () => {
		const croppedEdit = { ...EDIT, crop: { x: 0.5, y: 0.5, width: 0.5, height: 0.5 } }

		const edit = applyDrag(croppedEdit, 'cover', createDrag(20, 100, 220, 200), FRAME)

		expect(edit.boxes).toEqual([{ x: 0.5, y: 0.5, width: 0.25, height: 0.25 }])
	})

	it('turns a box with the image', () => {
		const edit = rotateEdit({ ...EDIT, boxes: [{ x: 0, y: 0, width: 0.5, height: 0.25 }] })

		expect(edit.boxes).toEqual([{ x: 0.75, y: 0, width: 0.25, height: 0.5 }])
	})

	it('rounds a box outwards to whole pixels', () => {
		const edit = { ...EDIT, boxes: [{ x: 0.19, y: 0.19, width: 0.12, height: 0.12 }] }

		expect(getOutputBoxes(edit, { width: 10, height: 10 })).toEqual([
			{ x: 1, y: 1, width: 3, height: 3 }
		])
	})

	it('adds no box for a tap', () => {
		expect(applyDrag(EDIT, 'cover', createDrag(120, 150, 121, 151), FRAME)).toBe(EDIT)
	})
})

describe('cropping', () => {
	const constraints = { bounds: FRAME, isSquare: false }
	const squareCrop = { x: 120, y: 120, width: 150, height: 150 }

	it('starts a square crop at the centre', () => {
		expect(createImageEdit({ width: 2000, height: 1000 }, true).crop).toEqual({
			x: 0.25,
			y: 0,
			width: 0.5,
			height: 1
		})
	})

	it('keeps the opposite corner still while a corner is dragged', () => {
		expect(applyCropDrag(FRAME, createDrag(25, 105, 125, 155), constraints)).toEqual({
			x: 120,
			y: 150,
			width: 300,
			height: 150
		})
	})

	it('stops at the minimum size', () => {
		expect(applyCropDrag(FRAME, createDrag(20, 100, 900, 900), constraints)).toMatchObject({
			width: MIN_CROP_SIDE,
			height: MIN_CROP_SIDE
		})
	})

	it('moves the crop no further than the edge of the image', () => {
		expect(applyCropDrag(squareCrop, createDrag(195, 195, 900, 195), constraints)).toEqual({
			...squareCrop,
			x: 270
		})
	})

	it('keeps a square crop square for any drag of a corner', () => {
		const corner = fc.constantFrom(120, 270)
		const coordinate = fc.integer({ min: -500, max: 900 })
		const property = fc.property(corner, corner, coordinate, coordinate, (...coordinates) => {
			const crop = applyCropDrag(squareCrop, createDrag(...coordinates), {
				bounds: FRAME,
				isSquare: true
			})
			expect(crop.width).toBeCloseTo(crop.height)
		})

		fc.assert(property, { seed: 1 })
	})

	it('keeps a rounded crop inside the image', () => {
		expect(
			toPixelRect({ x: 0.5, y: 0.5, width: 0.5, height: 0.5 }, { width: 101, height: 1 })
		).toEqual({ x: 50, y: 0, width: 51, height: 1 })
	})
})

describe('limitSize', () => {
	it.each([
		[
			{ width: 3024, height: 4032 },
			{ width: 1536, height: 2048 }
		],
		[
			{ width: 640, height: 480 },
			{ width: 640, height: 480 }
		],
		[
			{ width: 20_000, height: 1 },
			{ width: 2048, height: 1 }
		]
	])('limits %j to %j', (size, expectedSize) => {
		expect(limitSize(size, 2048)).toEqual(expectedSize)
	})
})
