import type { RequestCodeInput, VerifyCodeInput, VerifyCodeOutput } from '../account/sign-in.schema'
import { toApiError } from './api-error'
import { type ApiOutput, type ApiRequest, type OperationName, getCallableName } from './operations'

export type CallApi = <Name extends OperationName>(
	operation: Name,
	input: ApiRequest<Name>
) => Promise<ApiOutput<Name>>

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
	callApi: CallApi
	requestCode(input: RequestCodeInput): Promise<void>
	verifyCode(input: VerifyCodeInput): Promise<VerifyCodeOutput>
}

export function createApiClient(
	invokeCallable: (callableName: string, data: unknown) => Promise<{ data: unknown }>
): ApiClient {
	async function sendRequest<Output>(callableName: string, data: unknown): Promise<Output> {
		try {
			const response = await invokeCallable(callableName, data)
			return response.data as Output
		} catch (error) {
			throw toApiError(error)
		}
	}

	return {
		callApi: (operation, input) =>
			sendRequest(getCallableName(operation), { operation, input }),
		requestCode: input => sendRequest('requestCode', input),
		verifyCode: input => sendRequest('verifyCode', input)
	}
}
