import { toPage } from './page'

const REQUEST = { orderBy: { score: 'desc' }, cursor: null }

function buildSnapshots(scores) {
	return scores.map(score => ({ id: `row${score}`, data: () => ({ score }), get: () => score }))
}

describe('toPage', () => {
	it('omits the extra row and points the cursor at the last row shown', () => {
		expect(toPage(buildSnapshots([9, 8, 7]), REQUEST, 2)).toEqual({
			items: [
				{ id: 'row9', score: 9 },
				{ id: 'row8', score: 8 }
			],
			nextCursor: [8, 'row8']
		})
	})

	it.each([[[]], [[9]], [[9, 8]]])(
		'has no cursor after the rows %j at a page size of 2',
		scores => {
			expect(toPage(buildSnapshots(scores), REQUEST, 2).nextCursor).toBeNull()
		}
	)
})
