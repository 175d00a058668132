import type { User } from '@core/account/user'

import type { RequestContext, ServerContext } from '@functions/platform/context'
import { getRecord } from '@functions/platform/documents'

import { SEED_ACCOUNTS } from './seed-accounts'

export async function createModeratorContext(context: ServerContext): Promise<RequestContext> {
	const reference = context.firestore.doc(`users/${SEED_ACCOUNTS.moderator.id}`)
	return { ...context, caller: await getRecord<User>(reference), sessionNumber: 0 }
}
