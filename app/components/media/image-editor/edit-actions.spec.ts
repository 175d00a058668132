import { toPixelRect } from '@/libs/image/geometry'
import { createImageEdit } from '@/libs/image/image-edit'

import { applyEditAction } from './edit-actions'

const IMAGE_SIZE = { width: 200, height: 100 }

function applyActions(tool, actions, edit = createImageEdit(IMAGE_SIZE, false)) {
	return actions.reduce((result, action) => applyEditAction(result, tool, action), edit)
}

describe('applyEditAction', () => {
	it('narrows the crop about its centre', () => {
		const { crop } = applyActions('crop', ['decreaseWidth'])

		expect(toPixelRect(crop, IMAGE_SIZE)).toEqual({ x: 20, y: 0, width: 160, height: 100 })
	})

	it('stops the crop at the edge of the image', () => {
		const { crop } = applyActions('crop', ['decreaseWidth', 'moveLeft', 'moveLeft', 'moveLeft'])

		expect(crop.x).toBe(0)
	})

	it('keeps a square crop square at its largest size', () => {
		const { crop } = applyActions('crop', ['increaseSize'], createImageEdit(IMAGE_SIZE, true))

		expect(toPixelRect(crop, IMAGE_SIZE)).toMatchObject({ width: 100, height: 100 })
	})

	it('moves only the latest box', () => {
		const { boxes } = applyActions('cover', ['addBox', 'addBox', 'moveDown'])

		expect(boxes.map(box => toPixelRect(box, IMAGE_SIZE).y)).toEqual([45, 50])
	})
})
