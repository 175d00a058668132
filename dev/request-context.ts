import type { User } from '@core/account/user'

import type { RequestContext, ServerContext } from '@functions/platform/context'
import { getRecord } from '@functions/platform/documents'

export function getUser({ firestore }: ServerContext, userId: string): Promise<User> {
	return getRecord<User>(firestore.doc(`users/${userId}`))
}

/** For calling a handler directly, with no access check or rate limit. `time` fixes the clock. */
export function buildRequestContext(
	context: ServerContext,
	caller: User,
	time?: number
): RequestContext {
	const getTime = time === undefined ? context.getTime : () => time
	return { ...context, caller, sessionNumber: caller.lastSessionNumber, getTime }
}

export async function loadRequestContext(
	context: ServerContext,
	userId: string,
	time?: number
): Promise<RequestContext> {
	return buildRequestContext(context, await getUser(context, userId), time)
}
