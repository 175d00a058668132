import { z } from 'zod'

/** The sort values of a page's last row, followed by its document id. */
export type Cursor = (string | number)[]

export const cursorSchema = z
	.array(z.union([z.string().max(500), z.number()]))
	.min(1)
	.max(5)
	.nullable()
	.default(null)

export interface Page<Item> {
	items: Item[]
	/** Null on the last page. */
	nextCursor: Cursor | null
}

export interface PageRequest {
	/** Sort fields. The document id breaks ties, in the direction of the last field. */
	orderBy: Record<string, 'asc' | 'desc'>
	cursor: Cursor | null
	/** Defaults to `LIMITS.pageSize`. */
	pageSize?: number
}

/** The part of a document snapshot that the client SDK and the Admin SDK have in common. */
export interface RecordSnapshot {
	id: string
	data(): object | undefined
	get(fieldPath: string): unknown
}

/** Returns the document's fields with its id. Stored data was validated when it was written. */
export function toRecord<Item>(snapshot: RecordSnapshot): Item {
	return { ...snapshot.data(), id: snapshot.id } as Item
}

export function getTieBreakDirection({ orderBy }: PageRequest): 'asc' | 'desc' {
	return Object.values(orderBy).at(-1) ?? 'asc'
}

/** Builds a page from a query for `pageSize + 1` rows: the extra row shows that more exist. */
export function toPage<Item>(
	snapshots: RecordSnapshot[],
	{ orderBy }: PageRequest,
	pageSize: number
): Page<Item> {
	const items = snapshots.slice(0, pageSize).map(toRecord<Item>)
	const lastSnapshot = snapshots[pageSize - 1]
	if (!lastSnapshot || snapshots.length <= pageSize) return { items, nextCursor: null }

	const sortValues = Object.keys(orderBy).map(field => lastSnapshot.get(field)) as Cursor
	return { items, nextCursor: [...sortValues, lastSnapshot.id] }
}
