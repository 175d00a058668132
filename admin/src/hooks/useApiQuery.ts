import {
	type QueryKey,
	type UseQueryOptions,
	type UseQueryResult,
	useQuery
} from '@tanstack/react-query'

import type { CallApi } from '@core/api/api-client'
import type { ApiOutput, ApiRequest, OperationName } from '@core/api/operations'

import { useConsoleServices } from './useConsoleServices'

export function getApiQueryOptions<Name extends OperationName>(
	callApi: CallApi,
	operation: Name,
	input: ApiRequest<Name>
): { queryKey: QueryKey; queryFn(): Promise<ApiOutput<Name>> } {
	return { queryKey: [operation, input], queryFn: () => callApi(operation, input) }
}

export function useApiQuery<Name extends OperationName>(
	operation: Name,
	input: ApiRequest<Name>,
	options?: Omit<UseQueryOptions<ApiOutput<Name>>, 'queryKey' | 'queryFn'>
): UseQueryResult<ApiOutput<Name>> {
	const { callApi } = useConsoleServices()
	return useQuery({ ...options, ...getApiQueryOptions(callApi, operation, input) })
}
