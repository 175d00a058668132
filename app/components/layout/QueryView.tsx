import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { isConnectionError, toApiError } from '@core/api/api-error'

import { CardsSkeleton, EmptyState, ErrorState, OfflineBanner } from '@/components/ui'
import { useIsOffline } from '@/hooks/useIsOffline'

import { RetryNotice } from './RetryNotice'
import { ScrollBody } from './ScrollBody'

/** The part of a react-query result that the view reads. */
interface QueryState<Data> {
	data: Data | null | undefined
	error: unknown
	dataUpdatedAt: number
	refetch: () => unknown
}

interface QueryViewProps<Data> {
	query: QueryState<Data>
	/** Drawn inside the gutter, as is `notFound`. */
	skeleton?: ReactNode
	/** Shown when the data is `null` or the error is `not-found`. */
	notFound?: ReactNode
	/** Returns the screen's body, and its footer if it has one. */
	children: (data: Data) => ReactNode
}

/** The loading, error, not-found, offline and content states of one query, for directly below the header. */
export function QueryView<Data>({
	query,
	skeleton = <CardsSkeleton count={3} />,
	notFound,
	children
}: QueryViewProps<Data>): ReactElement {
	const { t } = useTranslation()
	const { data, error } = query
	const isOffline = useIsOffline() || isConnectionError(error)
	const hasError = !!error

	if (data === null || (hasError && toApiError(error).code === 'not-found')) {
		return (
			<ScrollBody>
				{notFound ?? (
					<EmptyState
						icon={SearchX}
						tone='neutral'
						title={t('notFound.title')}
						message={t('notFound.message')}
					/>
				)}
			</ScrollBody>
		)
	}

	if (data === undefined) {
		return (
			<ScrollBody>
				{hasError ? (
					<ErrorState error={error} onRetry={() => void query.refetch()} />
				) : (
					skeleton
				)}
			</ScrollBody>
		)
	}

	return (
		<>
			{isOffline && <OfflineBanner savedAt={query.dataUpdatedAt} />}
			{hasError && !isOffline && (
				<RetryNotice error={error} onRetry={() => query.refetch()} className='mx-4 mt-3' />
			)}
			{children(data)}
		</>
	)
}
