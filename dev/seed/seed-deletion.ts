import { DAY_MS } from '@core/time/durations'

import { findOrCreateUser } from '@functions/account/find-or-create-user'
import { requestDeletion } from '@functions/deletion/own-deletion-request'
import type { ServerContext } from '@functions/platform/context'

import { buildRequestContext } from '../request-context'

export async function seedDeletion(context: ServerContext): Promise<void> {
	const caller = await findOrCreateUser(context, { email: 'leaving@example.com', language: 'en' })
	const requestedAt = context.getTime() - 2 * DAY_MS
	await requestDeletion(buildRequestContext(context, caller, requestedAt), {
		shouldEraseContent: false
	})
}
