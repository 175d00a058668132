import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { ErrorState } from './ErrorState'

interface QueryViewProps<Data> {
	query: UseQueryResult<Data>
	skeleton: ReactNode
	children(data: Data): ReactNode
}

/** The loading and error states of one record. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
	if (query.data !== undefined) return children(query.data)
	return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton
}
