import { mergeNewestPage, mergeOlderPage } from './loaded-range'

const PAGE_SIZE = 3
const EMPTY_RANGE = { items: [], newestPosition: null, nextPageCursor: null }

const getPosition = item => item

function createPage(times) {
	return {
		items: times.map(time => ({ id: `item${time}`, time })),
		isFull: times.length === PAGE_SIZE
	}
}

function applySnapshots(...snapshots) {
	return snapshots.reduce(
		(range, times) => mergeNewestPage(range, createPage(times), getPosition),
		EMPTY_RANGE
	)
}

function summarizeRange({ items, nextPageCursor }) {
	return { times: items.map(({ time }) => time), cursorTime: nextPageCursor?.time ?? null }
}

describe('mergeNewestPage', () => {
	it('keeps an item that a new one pushes out of the page', () => {
		expect(summarizeRange(applySnapshots([5, 4, 3], [6, 5, 4]))).toEqual({
			times: [6, 5, 4, 3],
			cursorTime: 3
		})
	})

	it('drops an item that was deleted from the page', () => {
		expect(summarizeRange(applySnapshots([5, 4, 3], [5, 3, 2]))).toEqual({
			times: [5, 3, 2],
			cursorTime: 2
		})
	})

	it('moves the cursor above a gap', () => {
		expect(applySnapshots([5, 4, 3], [12, 11, 10]).nextPageCursor.time).toBe(10)
	})

	it('offers older pages again after the page was short for one snapshot', () => {
		expect(applySnapshots([5, 4, 3], [4, 3], [5, 4, 3]).nextPageCursor.time).toBe(3)
	})

	it('lists an item once after it moves to the top', () => {
		const page = {
			items: [{ id: 'item3', time: 9 }, ...createPage([5, 4]).items],
			isFull: true
		}

		expect(
			summarizeRange(mergeNewestPage(applySnapshots([5, 4, 3]), page, getPosition)).times
		).toEqual([9, 5, 4])
	})
})

describe('mergeOlderPage', () => {
	it('fills a gap and drops a stale item that the page covers', () => {
		const range = applySnapshots([5, 4, 3], [12, 11, 10])

		const merged = mergeOlderPage(
			range,
			range.nextPageCursor,
			createPage([9, 8, 4]),
			getPosition
		)

		expect(summarizeRange(merged)).toEqual({ times: [12, 11, 10, 9, 8, 4, 3], cursorTime: 4 })
	})

	it('ignores a page whose cursor moved during the read', () => {
		const range = applySnapshots([5, 4, 3], [12, 11, 10])

		expect(
			mergeOlderPage(range, { id: 'item3', time: 3 }, createPage([2, 1]), getPosition)
		).toBe(range)
	})
})
