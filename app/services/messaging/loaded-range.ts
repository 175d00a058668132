import { type SortPosition, comparePositions, isAfter } from '@core/messaging/sort-position'

/** The loaded part of a list that is sorted newest first. */
export interface LoadedRange<Item> {
	/** Those older than `nextPageCursor` come from an earlier load: they may be stale or have gaps. */
	items: Item[]
	/** The newest item of the server's latest snapshot. */
	newestPosition: SortPosition | null
	/** The oldest position down to which `items` has no gap. Null when no older page is known. */
	nextPageCursor: SortPosition | null
}

export interface RangePage<Item> {
	items: Item[]
	/** False when the page reaches the end of the list. */
	isFull: boolean
}

type GetPosition<Item> = (item: Item) => SortPosition

function getPageEnd<Item>(
	{ items, isFull }: RangePage<Item>,
	getPosition: GetPosition<Item>
): SortPosition | null {
	const oldestItem = items.at(-1)
	return isFull && oldestItem ? getPosition(oldestItem) : null
}

/** Appends the other known items that are older than `end`. A null `end` leaves none. */
function appendOlderItems<Item extends { id: string }>(
	currentItems: Item[],
	knownItems: Item[],
	end: SortPosition | null,
	getPosition: GetPosition<Item>
): Item[] {
	if (end === null) return currentItems
	const currentIds = new Set(currentItems.map(({ id }) => id))
	return [
		...currentItems,
		...knownItems.filter(item => !currentIds.has(item.id) && isAfter(end, getPosition(item)))
	]
}

/** The page replaces every item in the range that it covers. */
export function mergeNewestPage<Item extends { id: string }>(
	range: LoadedRange<Item>,
	page: RangePage<Item>,
	getPosition: GetPosition<Item>
): LoadedRange<Item> {
	const { newestPosition, nextPageCursor } = range
	const pageEnd = getPageEnd(page, getPosition)
	// A retried write hides its row from the listener for a moment, so a short page does not prove
	// that the list ends there once the page is full again.
	const endsInsideRange =
		range.items.length >= page.items.length &&
		pageEnd !== null &&
		newestPosition !== null &&
		!isAfter(pageEnd, newestPosition) &&
		(nextPageCursor === null || !isAfter(nextPageCursor, pageEnd))

	return {
		items: appendOlderItems(page.items, range.items, pageEnd, getPosition),
		newestPosition: page.items[0] ? getPosition(page.items[0]) : null,
		nextPageCursor: endsInsideRange ? nextPageCursor : pageEnd
	}
}

/** `page` holds the items after `cursor`. It is dropped when the range's cursor moved during the read. */
export function mergeOlderPage<Item extends { id: string }>(
	range: LoadedRange<Item>,
	cursor: SortPosition,
	page: RangePage<Item>,
	getPosition: GetPosition<Item>
): LoadedRange<Item> {
	if (range.nextPageCursor !== cursor) return range

	const pageEnd = getPageEnd(page, getPosition)
	const newerItems = range.items.filter(item => !isAfter(cursor, getPosition(item)))
	const currentItems = appendOlderItems(newerItems, page.items, cursor, getPosition)
	return {
		...range,
		items: appendOlderItems(currentItems, range.items, pageEnd, getPosition),
		nextPageCursor: pageEnd
	}
}

export function upsertItem<Item extends { id: string }>(
	items: Item[],
	item: Item,
	getPosition: GetPosition<Item>
): Item[] {
	return [item, ...items.filter(({ id }) => id !== item.id)].sort((first, second) =>
		comparePositions(getPosition(second), getPosition(first))
	)
}
