import { type QueryKey, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useSearchParams } from 'react-router'

import type { Cursor, Page } from '@core/api/page'
import { type PagedQuery, updatePagedItems, usePagedQuery } from '@core/hooks/usePagedQuery'

import { useShortcuts } from './useShortcuts'

interface ReviewQueueOptions<Item, Status> {
	name: string
	initialStatus: Status
	fetchPage(status: Status, cursor: Cursor | null): Promise<Page<Item>>
}

interface ReviewQueue<Item, Status> {
	query: PagedQuery<Item>
	status: Status
	selectedId: string | null
	selectStatus(status: Status): void
	selectItem(id: string): void
	/** Takes a decided item off the list, and advances to the next. */
	completeItem(id: string): void
}

/** A list that is worked through in order. `?id=` in the address selects an item at first. */
export function useReviewQueue<Item extends { id: string }, Status>({
	name,
	initialStatus,
	fetchPage
}: ReviewQueueOptions<Item, Status>): ReviewQueue<Item, Status> {
	const queryClient = useQueryClient()
	const [searchParams] = useSearchParams()
	const [status, setStatus] = useState(initialStatus)
	const [selectedId, setSelectedId] = useState(searchParams.get('id'))
	const queryKey: QueryKey = [name, status]
	const query = usePagedQuery({ queryKey, fetchPage: cursor => fetchPage(status, cursor) })
	const ids = query.items.map(item => item.id)

	// Stored and not derived, so that a refresh never swaps the item that is about to be decided.
	if (selectedId === null && ids[0]) setSelectedId(ids[0])

	function findAdjacentId(id: string | null, offset: number): string | undefined {
		return ids[ids.findIndex(otherId => otherId === id) + offset]
	}

	useShortcuts({
		KeyJ: () => setSelectedId(id => findAdjacentId(id, 1) ?? id),
		KeyK: () => setSelectedId(id => findAdjacentId(id, -1) ?? id)
	})

	return {
		query,
		status,
		selectedId,
		selectItem: setSelectedId,
		selectStatus(nextStatus) {
			setStatus(nextStatus)
			setSelectedId(null)
		},
		completeItem(id) {
			const nextId = findAdjacentId(id, 1) ?? findAdjacentId(id, -1) ?? null
			updatePagedItems<Item>(queryClient, queryKey, items =>
				items.filter(item => item.id !== id)
			)
			setSelectedId(currentId => (currentId === id ? nextId : currentId))
		}
	}
}
