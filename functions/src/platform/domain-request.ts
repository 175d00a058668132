import { z } from 'zod'

import { ApiError } from '@core/api/api-error'
import type { DomainContract, OperationContract } from '@core/api/contract'
import { parseInput } from '@core/api/parse-input'

import { type CallerToken, authorizeCaller } from './authorize-caller'
import type { ReadContext, RequestContext, ServerContext } from './context'
import { consumeRateLimit } from './rate-limit'

type Handler<Operation extends OperationContract> = (
	context: Operation extends { isEagerRead: true } ? ReadContext : RequestContext,
	input: z.output<Operation['input']>
) => Promise<z.output<Operation['output']>>

type UntypedHandler = (context: ReadContext, input: unknown) => Promise<unknown>

export type DomainHandlers<Contract extends DomainContract> = {
	[Name in keyof Contract]: Handler<Contract[Name]>
}

export interface Domain<Contract extends DomainContract> {
	contract: Contract
	handlers: NoInfer<DomainHandlers<Contract>>
}

const domainRequestSchema = z.object({
	operation: z.string().max(100),
	input: z.unknown().optional()
})

async function runOperation(
	context: ReadContext,
	contract: OperationContract,
	runHandler: UntypedHandler,
	rawInput: unknown
): Promise<unknown> {
	const input = parseInput(contract.input, rawInput) as Record<string, unknown>
	if (contract.rateLimit) {
		await consumeRateLimit(context, {
			limitName: contract.rateLimit.name,
			subject: context.caller.id,
			requestId: String(input[contract.rateLimit.idField])
		})
	}
	return runHandler(context, input)
}

/** Authenticates, authorises, validates and rate-limits a request, then runs its handler. */
export async function handleDomainRequest<Contract extends DomainContract>(
	context: ServerContext,
	domain: Domain<Contract>,
	request: { data: unknown; token: CallerToken | undefined }
): Promise<unknown> {
	const { operation, input } = parseInput(domainRequestSchema, request.data)
	const contract = Object.hasOwn(domain.contract, operation)
		? domain.contract[operation]
		: undefined
	if (!contract) throw new ApiError('invalid-input', `operation=${operation} is unknown`)

	const handler = domain.handlers[operation] as UntypedHandler
	const { token } = request

	if (contract.isEagerRead && token?.verified === true) {
		const authorization = authorizeCaller(context, token, contract.access)
		const result = runOperation(
			{ ...context, caller: { id: token.uid } },
			contract,
			handler,
			input
		)
		// A refusal takes precedence, and its timing does not depend on the read.
		result.catch(() => undefined)
		await authorization
		return result
	}
	return runOperation(
		await authorizeCaller(context, token, contract.access),
		contract,
		handler,
		input
	)
}
