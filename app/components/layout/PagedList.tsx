import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, type Ref, useEffect, useEffectEvent } from 'react'
import { Keyboard, View } from 'react-native'

import { isConnectionError } from '@core/api/api-error'
import type { PagedQuery } from '@core/hooks/usePagedQuery'

import { CardsSkeleton, ErrorState, OfflineBanner, RowsSkeleton, Spinner } from '@/components/ui'
import { useIsOffline } from '@/hooks/useIsOffline'

import { ListCell } from './ListCell'
import { RetryNotice } from './RetryNotice'
import { useBodyBottomInset } from './useBodyBottomInset'
import { useRefreshControl } from './useRefreshControl'

const ITEM_CLASSES = {
	/** Inside the gutter, 10 points apart. */
	cards: 'px-4 pb-2.5',
	/** Full width, parted by lines. The row supplies its own `px-4`. */
	rows: 'border-b border-border',
	/** Full width, with nothing between. */
	plain: ''
}

// FlashList anchors to the first visible row by default, which would hide a row added at the top.
const SCROLL_ANCHORING = { disabled: true }

interface PagedListProps<Item> {
	query: PagedQuery<Item>
	/** Rows are recycled: keep no item state in them. */
	renderItem: (item: Item, index: number) => ReactElement | null
	keyExtractor: (item: Item) => string
	getItemType?: (item: Item) => string
	variant?: keyof typeof ITEM_CLASSES
	/** Scrolls with the list and stays in every state. Drawn inside the gutter with `gap-3`. */
	header?: ReactNode
	/** Drawn inside the gutter, after the last item. */
	footer?: ReactNode
	/** An `EmptyState`. */
	empty: ReactNode
	/** The default matches `variant`. */
	skeleton?: ReactNode
	ref?: Ref<FlashListRef<Item>>
}

/** A screen's list, with its loading, empty, error and offline states, paging and pull to refresh. */
export function PagedList<Item>({
	query,
	renderItem,
	variant = 'cards',
	header,
	footer,
	empty,
	skeleton = variant === 'cards' ? <CardsSkeleton /> : <RowsSkeleton />,
	...listProps
}: PagedListProps<Item>): ReactElement {
	const bottomInset = useBodyBottomInset()
	const refreshControl = useRefreshControl(() => query.refresh())
	const isDeviceOffline = useIsOffline()
	const { items, error } = query
	const hasItems = items.length > 0
	const hasTopGap = variant === 'cards' || (!hasItems && !query.isLoading)

	// A filtered page can be empty while later pages are not, and an empty list cannot be scrolled.
	const isLoadedEmpty = !hasItems && !error && !query.isLoading
	const loadNextPage = useEffectEvent(() => query.loadMore())
	useEffect(() => {
		if (isLoadedEmpty) loadNextPage()
	}, [isLoadedEmpty, query.updatedAt])

	function renderPlaceholder(): ReactNode {
		if (error) return <ErrorState error={error} onRetry={() => query.refresh()} />
		return query.isLoading || query.isLoadingMore ? skeleton : empty
	}

	function renderListEnd(): ReactNode {
		if (query.isLoading || query.isLoadingMore) return <Spinner className='py-4' />
		if (error && !isDeviceOffline)
			return (
				<RetryNotice
					error={error}
					onRetry={() => query.refresh().then(() => query.loadMore())}
					className='mt-2'
				/>
			)
		return footer
	}

	return (
		<View className='flex-1'>
			{(isDeviceOffline || isConnectionError(error)) && (
				<OfflineBanner savedAt={hasItems ? query.updatedAt : null} />
			)}
			<FlashList
				{...listProps}
				data={items}
				renderItem={({ item, index }) => (
					<View className={ITEM_CLASSES[variant]}>{renderItem(item, index)}</View>
				)}
				ListHeaderComponent={
					header ? (
						<View className='gap-3 px-4 pb-3 pt-3.5'>{header}</View>
					) : (
						<View className={hasTopGap ? 'h-3.5' : 'h-0'} />
					)
				}
				ListFooterComponent={
					<View className='px-4 pb-4'>
						{hasItems ? renderListEnd() : renderPlaceholder()}
					</View>
				}
				onEndReached={() => {
					if (hasItems && !error) query.loadMore()
				}}
				onEndReachedThreshold={0.5}
				refreshControl={refreshControl}
				CellRendererComponent={ListCell}
				maintainVisibleContentPosition={SCROLL_ANCHORING}
				keyboardShouldPersistTaps='handled'
				onScrollBeginDrag={() => Keyboard.dismiss()}
				contentContainerStyle={{ paddingBottom: bottomInset }}
			/>
		</View>
	)
}
