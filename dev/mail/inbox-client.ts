import { getLoopbackUrl } from '../ports'
import type { InboxMessage } from './inbox-message'

/** Lists the mail that the dev inbox holds for `recipient`, newest first. */
export async function listInboxMessages(recipient: string): Promise<InboxMessage[]> {
	const query = `recipient=${encodeURIComponent(recipient)}`
	const response = await fetch(`${getLoopbackUrl('inbox')}/messages?${query}`)
	return (await response.json()) as InboxMessage[]
}

/** `requestCode` resolves after the mail is accepted, so a caller that awaited it need not poll. */
export async function getLatestSignInCode(recipient: string): Promise<string> {
	const messages = await listInboxMessages(recipient)
	const code = messages.find(message => message.code !== null)?.code
	if (!code) throw new Error(`The dev inbox has no sign-in code for recipient "${recipient}"`)
	return code
}
