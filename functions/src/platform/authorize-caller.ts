import { type Access, hasAccess } from '@core/account/access'
import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'

import type { RequestContext, ServerContext } from './context'
import { findRecord } from './documents'

/** The claims of a verified ID token. */
export interface CallerToken {
	uid: string
	sessionNumber?: number
	verified?: boolean
}

/** A revoked token stays valid for up to an hour, so every request also checks the user's record. */
export async function authorizeCaller(
	context: ServerContext,
	token: CallerToken | undefined,
	access: Access
): Promise<RequestContext> {
	if (token?.sessionNumber === undefined) {
		throw new ApiError('unauthenticated', 'The request has no token with a sessionNumber claim')
	}
	const { uid, sessionNumber } = token

	const caller = await findRecord<User>(context.firestore.doc(`users/${uid}`))
	if (!caller) throw new ApiError('session-revoked', `No user exists with id=${uid}`)
	if (sessionNumber < caller.minSessionNumber) {
		throw new ApiError(
			sessionNumber < caller.deviceSessionNumber ? 'device-replaced' : 'session-revoked',
			`sessionNumber is ${sessionNumber}; the minimum is ${caller.minSessionNumber}`
		)
	}
	if (!hasAccess(access, caller, token.verified === true)) {
		throw new ApiError('permission-denied', `The operation requires access=${access}`)
	}
	return { ...context, caller, sessionNumber }
}
