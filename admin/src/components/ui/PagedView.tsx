import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useErrorMessage } from '@core/hooks/useErrorMessage'
import type { PagedQuery } from '@core/hooks/usePagedQuery'

import { Button } from './Button'
import { ErrorState } from './ErrorState'
import { Notice } from './Notice'
import { Skeleton } from './Skeleton'

/** Requests the next page when it scrolls into view. */
function NextPageLoader({ query }: { query: PagedQuery<unknown> }): ReactElement {
	const sentinelRef = useRef<HTMLDivElement>(null)
	const loadMore = useEffectEvent(query.loadMore)

	// A new observer reports at once, so a page too short to scroll requests another.
	useEffect(() => {
		const observer = new IntersectionObserver(entries => {
			if (entries.some(entry => entry.isIntersecting)) loadMore()
		})
		if (sentinelRef.current) observer.observe(sentinelRef.current)
		return () => observer.disconnect()
	}, [query.updatedAt])

	return (
		<div ref={sentinelRef} className='pt-2.5'>
			{query.isLoadingMore && <Skeleton className='h-14 rounded-card' />}
		</div>
	)
}

interface PagedViewProps<Item> {
	query: PagedQuery<Item>
	skeleton: ReactNode
	empty: ReactNode
	children(items: Item[]): ReactNode
}

/** The loading, empty and error states of a list, and its cursor paging. */
export function PagedView<Item>({
	query,
	skeleton,
	empty,
	children
}: PagedViewProps<Item>): ReactNode {
	const { t } = useTranslation()
	const getErrorMessage = useErrorMessage()
	if (query.isLoading) return skeleton
	if (query.items.length === 0) {
		return query.error ? <ErrorState error={query.error} onRetry={query.refresh} /> : empty
	}

	return (
		<div>
			{children(query.items)}
			{query.error ? (
				<Notice
					tone='warning'
					message={getErrorMessage(query.error)}
					action={
						<Button
							size='sm'
							variant='secondary'
							label={t('retry')}
							onClick={query.refresh}
						/>
					}
					className='mt-2.5'
				/>
			) : (
				<NextPageLoader query={query} />
			)}
		</div>
	)
}
