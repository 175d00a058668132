import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'

import { toApiError } from '@core/api/api-error'

import { QueryView } from '@/components/layout'

interface ListSubjectViewProps<Data> {
	query: UseQueryResult<Data>
	skeleton?: ReactNode
	children(data: Data): ReactElement
}

/** Returns the query's data, cached or not, unless the server has said that the record is gone. */
export function getAvailableData<Data>({ data, error }: UseQueryResult<Data>): Data | undefined {
	return error && toApiError(error).code === 'not-found' ? undefined : data
}

/** A `QueryView` for a record that heads a `PagedList`, which shows the Offline banner itself. */
export function ListSubjectView<Data>(props: ListSubjectViewProps<Data>): ReactElement {
	const data = getAvailableData(props.query)
	return data === undefined ? <QueryView {...props} /> : props.children(data)
}
