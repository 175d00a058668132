import {
	type Query,
	type QueryDocumentSnapshot,
	type QuerySnapshot,
	documentId,
	getDocsFromServer,
	limit,
	orderBy,
	query,
	startAfter
} from 'firebase/firestore'
import { type StoreApi, createStore } from 'zustand/vanilla'

import { type ApiError, toApiError } from '@core/api/api-error'
import type { SortPosition } from '@core/messaging/sort-position'

import { type ValueObserver, maintainListener } from '@/libs/firebase/maintain-listener'

import { awaitResponse, observeQuery } from '../connection/firestore-streams'
import {
	type LoadedRange,
	type RangePage,
	mergeNewestPage,
	mergeOlderPage,
	upsertItem
} from './loaded-range'

export interface LivePagesState<Item> extends LoadedRange<Item> {
	/** False until the server's first snapshot. */
	isSynced: boolean
	isLoadingMore: boolean
	error: ApiError | null
}

export interface LivePages<Item> {
	store: StoreApi<LivePagesState<Item>>
	loadMore(): Promise<void>
	/** Reads the newest page again, without waiting for the backoff after a failure. */
	restartListener(): void
	/** Adds or replaces an item that arrived by another route. */
	putItem(item: Item): void
	removeItem(id: string): void
}

interface LivePagesOptions<Item> {
	filteredQuery: Query
	timeField: string
	/** Converts a `SortPosition.time` to the stored type of `timeField`. */
	toStoredTime(time: number): unknown
	toItem(snapshot: QueryDocumentSnapshot): Item
	getPosition(item: Item): SortPosition
	pageSize: number
	signal: AbortSignal
}

/** A list, newest first, whose first page is live and whose older pages are read on demand. */
export function watchLivePages<Item extends { id: string }>(
	options: LivePagesOptions<Item>
): LivePages<Item> {
	const { getPosition, pageSize, toItem } = options
	const pageQuery = query(
		options.filteredQuery,
		orderBy(options.timeField, 'desc'),
		orderBy(documentId(), 'desc'),
		limit(pageSize)
	)
	const store = createStore<LivePagesState<Item>>(() => ({
		items: [],
		newestPosition: null,
		nextPageCursor: null,
		isSynced: false,
		isLoadingMore: false,
		error: null
	}))

	let listenerController = new AbortController()

	function observeNewestPage(observer: ValueObserver<RangePage<Item>>): () => void {
		// Only changed documents are converted, and the others keep their identity.
		const itemsById = new Map<string, Item>()

		function handleSnapshot(snapshot: QuerySnapshot): void {
			for (const { type, doc } of snapshot.docChanges()) {
				if (type === 'removed') itemsById.delete(doc.id)
				else itemsById.set(doc.id, toItem(doc))
			}
			if (snapshot.metadata.fromCache) return

			const items = snapshot.docs.flatMap(({ id }) => itemsById.get(id) ?? [])
			observer.onValue({ items, isFull: items.length === pageSize })
		}
		return observeQuery(pageQuery, { next: handleSnapshot, error: observer.onError })
	}

	async function loadMore(): Promise<void> {
		const { nextPageCursor: cursor, isLoadingMore } = store.getState()
		if (cursor === null || isLoadingMore) return

		store.setState({ isLoadingMore: true, error: null })
		try {
			const { docs } = await awaitResponse(
				pageQuery.firestore,
				getDocsFromServer(
					query(pageQuery, startAfter(options.toStoredTime(cursor.time), cursor.id))
				)
			)
			const page = { items: docs.map(toItem), isFull: docs.length === pageSize }
			store.setState(range => ({
				...mergeOlderPage(range, cursor, page, getPosition),
				isLoadingMore: false
			}))
		} catch (error) {
			store.setState({ isLoadingMore: false, error: toApiError(error) })
		}
	}

	function restartListener(): void {
		listenerController.abort()
		if (options.signal.aborted) return
		listenerController = new AbortController()
		maintainListener(listenerController.signal, observeNewestPage, {
			onValue: page =>
				store.setState(range => ({
					...mergeNewestPage(range, page, getPosition),
					isSynced: true,
					error: null
				})),
			onError: error => store.setState({ error: toApiError(error) })
		})
	}

	restartListener()
	options.signal.addEventListener('abort', () => listenerController.abort())

	return {
		store,
		loadMore,
		restartListener,
		putItem: item =>
			store.setState(({ items }) => ({ items: upsertItem(items, item, getPosition) })),
		removeItem: id =>
			store.setState(({ items }) => ({ items: items.filter(item => item.id !== id) }))
	}
}
