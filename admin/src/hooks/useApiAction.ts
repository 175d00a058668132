import { useQueryClient } from '@tanstack/react-query'
import { toast } from 'sonner'

import type { ApiOutput, ApiRequest, OperationName } from '@core/api/operations'

import { useConsoleServices } from './useConsoleServices'

type RunAction = <Name extends OperationName>(
	operation: Name,
	input: ApiRequest<Name>,
	successMessage?: string
) => Promise<ApiOutput<Name>>

/** Returns a function that performs a write and then refreshes everything on the page. */
export function useApiAction(): RunAction {
	const { callApi } = useConsoleServices()
	const queryClient = useQueryClient()

	return async (operation, input, successMessage) => {
		try {
			const output = await callApi(operation, input)
			if (successMessage) toast.success(successMessage)
			return output
		} finally {
			// Also after a refusal, which often means that another moderator changed the record.
			void queryClient.invalidateQueries()
		}
	}
}
