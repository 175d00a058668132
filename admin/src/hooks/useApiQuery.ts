import { type UseQueryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query'

import type { ApiOutput, ApiRequest, OperationName } from '@core/api/operations'

import { useConsoleServices } from './useConsoleServices'

export function useApiQuery<Name extends OperationName>(
	operation: Name,
	input: ApiRequest<Name>,
	options?: Omit<UseQueryOptions<ApiOutput<Name>>, 'queryKey' | 'queryFn'>
): UseQueryResult<ApiOutput<Name>> {
	const { callApi } = useConsoleServices()
	return useQuery({
		...options,
		queryKey: [operation, input],
		queryFn: () => callApi(operation, input)
	})
}
