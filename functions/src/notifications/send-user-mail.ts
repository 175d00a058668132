import type { User } from '@core/account/user'
import type { Language } from '@core/i18n/define-strings'

import type { Mail, ServerContext } from '../platform/context'

export type LocalizedMail = Record<Language, Omit<Mail, 'to'>>

/** Reports a change that is already committed, so a delivery failure is logged and not thrown. */
export async function sendUserMail(
	context: ServerContext,
	user: Pick<User, 'id' | 'email' | 'language'>,
	mail: LocalizedMail
): Promise<void> {
	try {
		await context.mailer.sendMail({ to: user.email, ...mail[user.language] })
	} catch (error) {
		console.error(`Mail delivery failed for userId=${user.id}`, error)
	}
}
