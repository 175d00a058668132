import type { User } from '@core/account/user'
import type { PushPayload } from '@core/notifications/notification'

import type { ServerContext } from '../platform/context'
import { sendPush } from './send-push'
import { type LocalizedMail, sendUserMail } from './send-user-mail'

export type PushAndMail = Omit<PushPayload, 'createdAt'> & { mail: LocalizedMail }

export async function sendPushAndMail(
	context: ServerContext,
	user: User,
	{ mail, ...push }: PushAndMail
): Promise<void> {
	await Promise.all([
		sendPush(context, [user.id], { ...push, createdAt: context.getTime() }),
		sendUserMail(context, user, mail)
	])
}
