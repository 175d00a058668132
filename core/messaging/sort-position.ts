/** Orders rows as Firestore does: by time, then by document id, since timestamps tie. */
export interface SortPosition {
	time: number
	id: string
}

export function comparePositions(first: SortPosition, second: SortPosition): number {
	if (first.time !== second.time) return first.time - second.time
	if (first.id === second.id) return 0
	return first.id < second.id ? -1 : 1
}

export function isAfter(first: SortPosition, second: SortPosition): boolean {
	return comparePositions(first, second) > 0
}

export function getMessagePosition({ id, sentAt }: { id: string; sentAt: number }): SortPosition {
	return { time: sentAt, id }
}
