import { z } from 'zod'

import { ApiError } from '@core/api/api-error'
import type { DomainContract } from '@core/api/contract'
import { parseInput } from '@core/api/parse-input'

import { type CallerToken, authorizeCaller } from './authorize-caller'
import type { RequestContext, ServerContext } from './context'
import { consumeRateLimit } from './rate-limit'

type Handler<Input, Output> = (context: RequestContext, input: Input) => Promise<Output>

export type DomainHandlers<Contract extends DomainContract> = {
	[Name in keyof Contract]: Handler<
		z.output<Contract[Name]['input']>,
		z.output<Contract[Name]['output']>
	>
}

export interface Domain<Contract extends DomainContract> {
	contract: Contract
	handlers: NoInfer<DomainHandlers<Contract>>
}

const domainRequestSchema = z.object({
	operation: z.string().max(100),
	input: z.unknown().optional()
})

/** Authenticates, authorises, validates and rate-limits a request, then runs its handler. */
export async function handleDomainRequest<Contract extends DomainContract>(
	context: ServerContext,
	domain: Domain<Contract>,
	request: { data: unknown; token: CallerToken | undefined }
): Promise<unknown> {
	const { operation, input: rawInput } = parseInput(domainRequestSchema, request.data)
	const contract = Object.hasOwn(domain.contract, operation)
		? domain.contract[operation]
		: undefined
	if (!contract) throw new ApiError('invalid-input', `operation=${operation} is unknown`)

	const requestContext = await authorizeCaller(context, request.token, contract.access)
	const input = parseInput(contract.input, rawInput) as Record<string, unknown>
	if (contract.rateLimit) {
		await consumeRateLimit(context, {
			limitName: contract.rateLimit.name,
			subject: requestContext.caller.id,
			requestId: String(input[contract.rateLimit.idField])
		})
	}

	const runHandler = domain.handlers[operation] as Handler<unknown, unknown>
	return runHandler(requestContext, input)
}
