import type { User } from '@core/account/user'

import { type PushAndMail, sendPushAndMail } from '../notifications/send-push-and-mail'
import type { ServerContext } from '../platform/context'
import { findRecord } from '../platform/documents'

/** Sends a push and an e-mail, unless the account is deleted or about to be. */
export async function notifyUser(
	context: ServerContext,
	userId: string,
	notification: PushAndMail
): Promise<void> {
	const user = await findRecord<User>(context.firestore.doc(`users/${userId}`))
	if (!user || user.accountStatus === 'deleting') return

	await sendPushAndMail(context, user, notification)
}
