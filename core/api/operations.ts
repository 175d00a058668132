import type { z } from 'zod'

import { accountContract } from '../account/account.contract'
import { adsContract } from '../ads/ads.contract'
import { calendarContract } from '../calendar/calendar.contract'
import { communityContract } from '../community/community.contract'
import { credentialsContract } from '../credentials/credentials.contract'
import { deletionContract } from '../deletion/deletion.contract'
import { evaluationsContract } from '../evaluations/evaluations.contract'
import { jobsContract } from '../jobs/jobs.contract'
import { mediaContract } from '../media/media.contract'
import { membersContract } from '../members/members.contract'
import { messagingContract } from '../messaging/messaging.contract'
import { moderationContract } from '../moderation/moderation.contract'
import { newsContract } from '../news/news.contract'
import { settingsContract } from '../settings/settings.contract'
import { surveysContract } from '../surveys/surveys.contract'

/** Operations share callables, since each callable has its own instances and cold starts. */
export const CALLABLE_CONTRACTS = {
	handleAccountRequest: {
		...accountContract,
		...credentialsContract,
		...mediaContract,
		...settingsContract,
		...deletionContract
	},
	handleMessagingRequest: messagingContract,
	handleCommunityRequest: communityContract,
	handleJobsRequest: jobsContract,
	handleContentRequest: {
		...calendarContract,
		...newsContract,
		...adsContract,
		...evaluationsContract,
		...surveysContract
	},
	handleModerationRequest: { ...moderationContract, ...membersContract }
}

export const OPERATIONS = {
	...CALLABLE_CONTRACTS.handleAccountRequest,
	...CALLABLE_CONTRACTS.handleMessagingRequest,
	...CALLABLE_CONTRACTS.handleCommunityRequest,
	...CALLABLE_CONTRACTS.handleJobsRequest,
	...CALLABLE_CONTRACTS.handleContentRequest,
	...CALLABLE_CONTRACTS.handleModerationRequest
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
