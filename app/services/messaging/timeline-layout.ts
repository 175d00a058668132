import { type SortPosition, getMessagePosition, isAfter } from '@core/messaging/sort-position'

import type { EventRow, TimelineRow } from './timeline-row'

/** What was unread when the timeline opened. It stays fixed while the user reads. */
export interface UnreadRange {
	after: SortPosition
	until: SortPosition
	/** The conversation list's count, which also covers pages that are not loaded. */
	listedCount: number
}

function isInUnreadRange(row: EventRow, { after, until }: UnreadRange): boolean {
	const position = getMessagePosition(row)
	return (
		row.type === 'message' &&
		!row.isOwn &&
		isAfter(position, after) &&
		!isAfter(position, until)
	)
}

function getNextMidnight(time: number): number {
	return new Date(time).setHours(24, 0, 0, 0)
}

/** Adds day separators and the unread marker to `eventRows`, oldest first, and groups each sender's runs. */
export function layOutRows(eventRows: EventRow[], unreadRange: UnreadRange | null): TimelineRow[] {
	const unreadRows = unreadRange ? eventRows.filter(row => isInUnreadRange(row, unreadRange)) : []
	const rows: TimelineRow[] = []
	let nextMidnight = 0

	for (const row of eventRows) {
		if (row.sentAt >= nextMidnight) {
			nextMidnight = getNextMidnight(row.sentAt)
			rows.push({
				type: 'day',
				id: `day/${nextMidnight}`,
				sentAt: new Date(row.sentAt).setHours(0, 0, 0, 0)
			})
		}
		if (row === unreadRows[0]) {
			rows.push({
				type: 'unread',
				id: 'marker/unread',
				count: Math.max(unreadRows.length, unreadRange?.listedCount ?? 0)
			})
		}
		const previousRow = rows.at(-1)
		const continuesRun =
			row.type === 'message' &&
			previousRow?.type === 'message' &&
			previousRow.senderId === row.senderId
		rows.push(continuesRun ? { ...row, isFirstOfRun: false } : row)
	}
	return rows
}

/** Runs for every loaded row at each change. Zustand's `shallow` would allocate two Maps per call. */
function hasSameFields<Row extends TimelineRow>(row: Row, previousRow: Row): boolean {
	for (const field in row) if (row[field] !== previousRow[field]) return false
	return true
}

/** Keeps the previous object of each unchanged row, so that its component does not render again. */
export function reuseUnchangedRows(
	rows: TimelineRow[],
	previousRows: TimelineRow[]
): TimelineRow[] {
	const previousRowsById = new Map(previousRows.map(row => [row.id, row]))
	return rows.map(row => {
		const previousRow = previousRowsById.get(row.id)
		return previousRow && hasSameFields(row, previousRow) ? previousRow : row
	})
}
