import type { User } from '@core/account/user'
import type { PushPayload } from '@core/notifications/notification'

import { sendPush } from '../notifications/send-push'
import { type LocalizedMail, sendUserMail } from '../notifications/send-user-mail'
import type { ServerContext } from '../platform/context'
import { findRecord } from '../platform/documents'

/** Sends a push and an e-mail, unless the account is deleted or about to be. */
export async function notifyUser(
	context: ServerContext,
	userId: string,
	{ mail, ...push }: Omit<PushPayload, 'createdAt'> & { mail: LocalizedMail }
): Promise<void> {
	const user = await findRecord<User>(context.firestore.doc(`users/${userId}`))
	if (!user || user.accountStatus === 'deleting') return

	await Promise.all([
		sendPush(context, [userId], { ...push, createdAt: context.getTime() }),
		sendUserMail(context, user, mail)
	])
}
