import type { z } from 'zod'

import { accountContract } from '../account/account.contract'
import { credentialsContract } from '../credentials/credentials.contract'
import { mediaContract } from '../media/media.contract'
import { messagingContract } from '../messaging/messaging.contract'

/** Operations share callables, since each callable has its own instances and cold starts. */
export const CALLABLE_CONTRACTS = {
	handleAccountRequest: { ...accountContract, ...credentialsContract, ...mediaContract },
	handleMessagingRequest: messagingContract
}

export const OPERATIONS = {
	...CALLABLE_CONTRACTS.handleAccountRequest,
	...CALLABLE_CONTRACTS.handleMessagingRequest
}

type Operations = typeof OPERATIONS

export type OperationName = keyof Operations
/** What a client passes. */
export type ApiRequest<Name extends OperationName> = z.input<Operations[Name]['input']>
/** What a handler receives, validated and normalised. */
export type ApiInput<Name extends OperationName> = z.output<Operations[Name]['input']>
export type ApiOutput<Name extends OperationName> = z.output<Operations[Name]['output']>

export function getCallableName(operation: OperationName): string {
	const entry = Object.entries(CALLABLE_CONTRACTS).find(([, contract]) => operation in contract)
	if (!entry) throw new Error(`No callable serves operation=${operation}`)
	return entry[0]
}
