import type { CallApi } from '@core/api/api-client'
import { OPERATIONS } from '@core/api/operations'

import { OPERATION_HANDLERS } from '@functions/operation-handlers'
import type { CallerToken } from '@functions/platform/authorize-caller'
import type { ServerContext } from '@functions/platform/context'
import { handleDomainRequest } from '@functions/platform/domain-request'

/** The callable protocol is JSON, with `undefined` sent as null. */
function copyThroughJson(value: unknown) {
	return JSON.parse(JSON.stringify(value, (_, member) => member ?? null))
}

/** Runs operations in this process, through the checks that the deployed callables make. */
export function createApiCaller(context: ServerContext, token: CallerToken | undefined): CallApi {
	return async (operation, input) => {
		const domain = { contract: OPERATIONS, handlers: OPERATION_HANDLERS }
		const data = copyThroughJson({ operation, input })
		return copyThroughJson(await handleDomainRequest(context, domain, { data, token }))
	}
}
