import type { CallableRequest } from 'firebase-functions/https'
import { onSchedule } from 'firebase-functions/scheduler'

import { requestCodeSchema, verifyCodeSchema } from '@core/account/sign-in.schema'
import { CALLABLE_CONTRACTS } from '@core/api/operations'
import { parseInput } from '@core/api/parse-input'
import { FUNCTIONS_REGION } from '@core/api/region'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import { createMessagingTriggers } from './messaging/messaging.triggers'
import { OPERATION_HANDLERS } from './operation-handlers'
import { createCallable, createDomainCallable } from './platform/callable'
import type { ServerContext } from './platform/context'
import { SCHEDULED_JOBS } from './scheduled-jobs'
import { requestCode } from './sign-in/request-code'
import { verifyCode } from './sign-in/verify-code'

const SCHEDULE_OPTIONS = {
	region: FUNCTIONS_REGION,
	timeZone: SEOUL_TIME_ZONE,
	timeoutSeconds: 540
}

/** A client can prepend to X-Forwarded-For. Google's front end appends the last entry. */
function getIpAddress({ rawRequest }: CallableRequest<unknown>): string {
	return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown'
}

/** Returns every Cloud Function by name. `getContext` runs per request, once secrets are readable. */
export function createFunctions(getContext: () => ServerContext): Record<string, unknown> {
	const domainCallables = Object.entries(CALLABLE_CONTRACTS).map(([name, contract]) => [
		name,
		createDomainCallable(getContext, { contract, handlers: OPERATION_HANDLERS })
	])
	const scheduledFunctions = Object.entries(SCHEDULED_JOBS).map(
		([name, { schedule, runJob }]) => [
			name,
			onSchedule({ ...SCHEDULE_OPTIONS, schedule }, () => runJob(getContext()))
		]
	)

	return {
		requestCode: createCallable(request =>
			requestCode(
				getContext(),
				parseInput(requestCodeSchema, request.data),
				getIpAddress(request)
			)
		),
		verifyCode: createCallable(request =>
			verifyCode(getContext(), parseInput(verifyCodeSchema, request.data))
		),
		...Object.fromEntries(domainCallables),
		...Object.fromEntries(scheduledFunctions),
		...createMessagingTriggers(getContext)
	}
}
