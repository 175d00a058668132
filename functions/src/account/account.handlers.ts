import type { accountContract } from '@core/account/account.contract'
import type { ApiInput } from '@core/api/operations'

import type { RequestContext } from '../platform/context'
import type { DomainHandlers } from '../platform/domain-request'
import { registerDevice } from './register-device'

/** `authorizeCaller` has already made the whole check. */
function checkSession(): Promise<void> {
	return Promise.resolve()
}

async function setLanguage(
	{ caller, firestore }: RequestContext,
	{ language }: ApiInput<'setLanguage'>
): Promise<void> {
	await firestore.doc(`users/${caller.id}`).update({ language })
}

export const accountHandlers: DomainHandlers<typeof accountContract> = {
	checkSession,
	registerDevice,
	setLanguage
}
